import type { Writer } from '../database/database';
import { saveEntities } from '../database/entities';
import { listSessionsInRange } from '../database/sessionsInRange';
import {
  findWatchCommand,
  setWatchCommandStatus,
  type StoredWatchCommand,
} from '../database/watchCommands';
import { punchBreakEnd, punchBreakStart, punchClockOut } from '../domain/session/clockState';
import type { AppContext } from '../services/services';
import { createRunningSession } from './clockIn';

/** The rejected commands that lead from a Clock In to `command`, or none without such a Clock In. */
async function listRejectedPredecessors(
  writer: Writer,
  command: StoredWatchCommand,
): Promise<StoredWatchCommand[]> {
  const previous =
    command.previousId === null ? null : await findWatchCommand(writer, command.previousId);
  const isSameSession = previous?.status === 'rejected' && previous.action !== 'clockOut';
  if (!isSameSession || previous.tappedAt >= command.tappedAt) return [];
  if (previous.action === 'clockIn') return [previous];
  const earlierCommands = await listRejectedPredecessors(writer, previous);
  return earlierCommands.length > 0 ? [...earlierCommands, previous] : [];
}

/**
 * A step of `receiveWatchCommands`. A late Clock In is rejected while a later session exists, but
 * its Clock Out can show that the two do not overlap. Then this saves the watch's whole session for
 * review, and returns true.
 */
export async function recoverWatchSession(
  context: AppContext,
  writer: Writer,
  command: StoredWatchCommand,
): Promise<boolean> {
  if (command.action !== 'clockOut') return false;
  const [clockInCommand, ...breakCommands] = await listRejectedPredecessors(writer, command);
  if (!clockInCommand) return false;
  const range = { startAt: clockInCommand.tappedAt, endAt: command.tappedAt };
  if ((await listSessionsInRange(writer, range)).length > 0) return false;

  let session = await createRunningSession(context, writer, range.startAt);
  await setWatchCommandStatus(writer, clockInCommand.id, 'applied');
  for (const { id, action, tappedAt } of breakCommands) {
    const result =
      action === 'startBreak'
        ? punchBreakStart(session, tappedAt, context.createId())
        : punchBreakEnd(session, tappedAt);
    if (!result.isApplied) continue;
    session = result.session;
    await setWatchCommandStatus(writer, id, 'applied');
  }
  const result = punchClockOut(session, range.endAt);
  if (result.isApplied) await saveEntities(writer, 'Session', [result.session]);
  return result.isApplied;
}
