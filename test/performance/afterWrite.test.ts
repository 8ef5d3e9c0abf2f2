import { setImmediate } from 'node:timers/promises';
import { clockIn } from '../../src/commands/clockIn';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { publishSnapshotTask } from '../../src/tasks/publishSnapshot';
import { startTasks } from '../../src/tasks/startTasks';
import { buildShift } from '../builders/entities';
import { createTestContext } from '../support/createTestContext';
import { SYNC_ON } from '../sync/testDevice';

test('a change listener starts after the earlier one has finished', async () => {
  const context = await createTestContext();
  const events: string[] = [];
  context.database.subscribe(async () => {
    await setImmediate();
    events.push('screens refreshed');
  });
  context.database.subscribe(() => void events.push('tasks started'));

  await clockIn(context);

  expect(events).toEqual(['screens refreshed', 'tasks started']);
});

test('a sync that only pushes does not publish the snapshot again', async () => {
  const context = await createTestContext({
    deviceState: SYNC_ON,
    entities: { Shift: [buildShift()] },
  });
  const run = jest.fn(() => Promise.resolve());
  startTasks(context, [{ ...publishSnapshotTask, run }]);
  run.mockClear();

  await synchronizeRecords(context);

  expect(context.sync.account.listRecords()).toHaveLength(1);
  expect(run).not.toHaveBeenCalled();
});
