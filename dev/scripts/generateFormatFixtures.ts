import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { saveEntitySet } from '../../src/database/entities';
import { getBackupText } from '../../src/queries/getBackupText';
import { VERSION_1_ENTITIES } from '../../test/fixtures/version1/entities';
import { createNodeContext } from '../node/createNodeContext';
import { openNodeSqlDriver } from '../node/nodeSqlDriver';

// The fixtures of a released version are never regenerated.
const OUTPUT_DIRECTORY = 'test/fixtures/version1';

async function generateFormatFixtures(): Promise<void> {
  const databasePath = `${OUTPUT_DIRECTORY}/phone.db`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  rmSync(databasePath, { force: true });
  const driver = openNodeSqlDriver(databasePath);
  const context = await createNodeContext({
    now: Date.parse('2027-01-25T08:00Z'),
    timezone: 'UTC',
    driver,
  });
  await context.database.write((writer) => saveEntitySet(writer, VERSION_1_ENTITIES));
  writeFileSync(`${OUTPUT_DIRECTORY}/backup.json`, await getBackupText(context));
  rmSync(`${databasePath}-journal`);
}

void generateFormatFixtures();
