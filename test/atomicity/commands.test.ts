import { readdirSync, readFileSync } from 'node:fs';
import { openNodeSqlDriver } from '../../dev/node/nodeSqlDriver';
import { createTestContext } from '../support/createTestContext';
import { COMMAND_CASES, NOW, ROSTER, type CommandCase } from './commandCases';

async function dumpTables(driver) {
  const tableNames = await driver.execute(
    "select name from sqlite_schema where type = 'table'",
    [],
  );
  return JSON.stringify(
    await Promise.all(tableNames.map(([name]) => driver.execute(`select * from "${name}"`, []))),
  );
}

/** Runs the command on a new database. The statement at `failureIndex` fails, if there is one. */
async function runCommand(name: string, commandCase: CommandCase, failureIndex = -1) {
  const { fileName = name, input, entities = ROSTER, prepare } = commandCase;
  const driver = openNodeSqlDriver();
  const failingDriver = { ...driver };
  const context = await createTestContext({ now: NOW, entities, driver: failingDriver });
  await prepare?.(context);
  const before = await dumpTables(driver);

  let statementCount = 0;
  failingDriver.execute = (sql, params) =>
    statementCount++ === failureIndex
      ? Promise.reject(new Error('disk I/O error'))
      : driver.execute(sql, params);
  const command = (await import(`../../src/commands/${fileName}`))[name];
  const [{ status }] = await Promise.allSettled([command(context, input)]);

  const isUnchanged = (await dumpTables(driver)) === before;
  return {
    statementCount,
    outcome: { status, isUnchanged, isInTransaction: await driver.isInTransaction() },
  };
}

test.each(Object.entries(COMMAND_CASES))(
  '%s changes nothing when any one of its statements fails',
  async (name, commandCase) => {
    const { statementCount, outcome } = await runCommand(name, commandCase);
    expect(outcome).toEqual({ status: 'fulfilled', isUnchanged: false, isInTransaction: false });

    for (let failureIndex = 0; failureIndex < statementCount; failureIndex += 1) {
      expect({
        failureIndex,
        ...(await runCommand(name, commandCase, failureIndex)).outcome,
      }).toEqual({
        failureIndex,
        status: 'rejected',
        isUnchanged: true,
        isInTransaction: false,
      });
    }
  },
);

test('every command file that changes records has a case', () => {
  const coveredFiles = Object.entries(COMMAND_CASES).map(
    ([name, { fileName = name }]) => `${fileName}.ts`,
  );
  const uncoveredFiles = readdirSync('src/commands')
    .filter((fileName) => !fileName.endsWith('.test.ts') && !coveredFiles.includes(fileName))
    .filter((fileName) =>
      readFileSync(`src/commands/${fileName}`, 'utf8').includes('database.write'),
    );

  // It commits before and after a server request by design, and changes no record in either.
  expect(uncoveredFiles).toEqual(['eraseServerCopy.ts']);
});
