import * as fc from 'fast-check';
import {
  buildSession,
  buildSettings,
  buildWorkplace,
  parseInstant,
} from '../../test/builders/entities';
import { createPayCase } from '../../test/pay/payArbitraries';
import { readLiveRecords, restoreText } from '../../test/support/backups';
import { createTestContext, readEntities } from '../../test/support/createTestContext';
import { deleteEntities } from '../database/entities';
import { getBackupText } from '../queries/getBackupText';
import { getReport } from '../queries/getReport';

async function createBackupText(entities, now = '2027-01-19 09:00') {
  return getBackupText(await createTestContext({ entities, now }));
}

test('backup and restore on an empty database give identical records and reports', async () => {
  const notes = fc.string({ unit: 'grapheme', maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(
      createPayCase('Europe/Berlin', '2027-03-28'),
      notes,
      async ({ input, range }, note) => {
        const source = await createTestContext({
          entities: {
            Settings: [buildSettings({ weekStart: input.weekStart })],
            Workplace: input.workplaces,
            PayPolicy: input.payPolicies,
            Shift: input.shifts,
            Session: input.sessions.map((session) => ({ ...session, note })),
            Leave: input.leaves,
          },
        });
        const target = await createTestContext({ now: '2028-06-01 12:00', timezone: 'Asia/Tokyo' });

        await restoreText(target, await getBackupText(source));

        expect(await readLiveRecords(target)).toEqual(await readLiveRecords(source));
        expect(await getReport(target, { range })).toEqual(await getReport(source, { range }));
      },
    ),
    { seed: 7, numRuns: 40 },
  );
});

test('200 sessions restore on a new install', async () => {
  const text = await createBackupText({
    Session: Array.from({ length: 200 }, () => buildSession()),
  });
  const context = await createTestContext();

  await restoreText(context, text);

  expect(await readEntities(context, 'Session')).toHaveLength(200);
});

test('a running session restores', async () => {
  const session = buildSession({ state: 'running', endAt: null });
  const context = await createTestContext();

  await restoreText(context, await createBackupText({ Session: [session] }));

  expect(await readEntities(context, 'Session')).toEqual([session]);
});

test.each([
  ['2027-01-18 09:00', 'On the device'],
  ['2027-01-20 09:00', 'In the backup'],
])(
  'against a local edit of 2027-01-19, a record of %s leaves "%s"',
  async (backupTime, expectedName) => {
    const text = await createBackupText(
      { Workplace: [buildWorkplace({ name: 'In the backup' })] },
      backupTime,
    );
    const context = await createTestContext({
      entities: { Workplace: [buildWorkplace({ name: 'On the device' })] },
    });

    await restoreText(context, text);

    expect(await readEntities(context, 'Workplace')).toMatchObject([{ name: expectedName }]);
  },
);

test('a deleted record returns stamped after its tombstone', async () => {
  const session = buildSession();
  const text = await createBackupText({ Session: [session] }, '2027-01-01 09:00');
  const context = await createTestContext({
    now: '2027-01-19 09:00',
    entities: { Session: [session] },
  });
  await context.database.write((writer) => deleteEntities(writer, 'Session', [session.id]));
  context.time.setNow(parseInstant('2027-01-20 09:00'));

  await restoreText(context, text);

  expect(await readLiveRecords(context)).toMatchObject([
    { id: session.id, updatedAt: parseInstant('2027-01-20 09:00') },
  ]);
});

test('a record that the backup lacks stays', async () => {
  const context = await createTestContext({ entities: { Session: [buildSession()] } });

  await restoreText(context, await createBackupText({ Workplace: [buildWorkplace()] }));

  expect(await readEntities(context, 'Session')).toHaveLength(1);
});

test('untouched settings yield to those of an old backup', async () => {
  const text = await createBackupText(
    { Settings: [buildSettings({ weekStart: 7 })] },
    '2020-01-01 09:00',
  );
  const context = await createTestContext();

  await restoreText(context, text);

  expect(await readEntities(context, 'Settings')).toMatchObject([{ weekStart: 7 }]);
});
