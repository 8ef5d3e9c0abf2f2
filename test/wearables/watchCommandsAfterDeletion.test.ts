import { deleteAllData } from '../../src/commands/deleteAllData';
import { updateWatchCommandStatus } from '../../src/commands/updateWatchCommandStatus';
import { findWatchCommand } from '../../src/database/watchCommands';
import type { WatchCommand } from '../../src/domain/wearables/watchCommand';
import { getSnapshot } from '../../src/queries/getSnapshot';
import { getUnappliedPunches } from '../../src/queries/getUnappliedPunches';
import { parseInstant } from '../builders/entities';
import { buildWatchCommand } from '../builders/watchCommands';
import { createTestContext, readEntities } from '../support/createTestContext';
import { deliverCommands } from './deliverCommands';

/** The phone receives `command`, and the user deletes all data at 18:00. */
async function createContextAfterDeletion(command: WatchCommand) {
  const context = await createTestContext({ now: '2027-01-19 18:00' });
  await deliverCommands(context, command);
  await deleteAllData(context, 'device');
  return context;
}

const clockInCommand = buildWatchCommand('clockIn', '07:00');

test('a deleted punch does not return when the watch resends it', async () => {
  const context = await createContextAfterDeletion(clockInCommand);
  await deliverCommands(context, clockInCommand);
  expect(await readEntities(context, 'Session')).toEqual([]);
  expect((await getUnappliedPunches(context)).totalCount).toBe(0);
});

test('a deleted punch stays acknowledged, so that the watch forgets it', async () => {
  const context = await createContextAfterDeletion(clockInCommand);
  expect((await getSnapshot(context)).watch.acknowledgedCommandIds).toEqual([clockInCommand.id]);
});

test('only the id of a deleted punch is kept', async () => {
  const command = buildWatchCommand('clockOut', '15:00', { previousId: clockInCommand.id });
  const { database } = await createContextAfterDeletion(command);
  expect(await database.read((reader) => findWatchCommand(reader, command.id))).toEqual({
    id: command.id,
    status: 'erased',
    action: 'clockIn',
    tappedAt: 0,
    previousId: null,
    updatedAt: 0,
  });
});

test('a punch that first arrives after the deletion is applied, even if it was tapped before', async () => {
  const context = await createContextAfterDeletion(clockInCommand);
  await deliverCommands(context, buildWatchCommand('clockIn', '17:00'));
  expect(await readEntities(context, 'Session')).toMatchObject([
    { startAt: parseInstant('2027-01-19 17:00') },
  ]);
});

test('a new Clock Out whose Clock In was deleted is listed for the user', async () => {
  const context = await createContextAfterDeletion(clockInCommand);
  const command = buildWatchCommand('clockOut', '15:00', { previousId: clockInCommand.id });
  await deliverCommands(context, clockInCommand, command);
  expect((await getUnappliedPunches(context)).punches).toMatchObject([
    { id: command.id, status: 'rejected' },
  ]);
});

test('undoing an earlier dismissal does not list a deleted punch', async () => {
  const command = buildWatchCommand('clockOut', '15:00');
  const context = await createContextAfterDeletion(command);
  await updateWatchCommandStatus(context, { id: command.id, status: 'rejected' });
  expect((await getUnappliedPunches(context)).totalCount).toBe(0);
});
