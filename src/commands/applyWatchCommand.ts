import type { Writer } from '../database/database';
import { listSessionsInRange } from '../database/sessionsInRange';
import type { StoredWatchCommand } from '../database/watchCommands';
import type { AppContext } from '../services/services';
import { applyClockIn } from './clockIn';
import { applyClockOut } from './clockOut';
import { applyEndBreak } from './endBreak';
import { applyStartBreak } from './startBreak';

/** A step of `receiveWatchCommands`. Returns false, and writes nothing, if the clock refuses `command`. */
export async function applyWatchCommand(
  context: AppContext,
  writer: Writer,
  { action, tappedAt }: StoredWatchCommand,
): Promise<boolean> {
  switch (action) {
    case 'clockIn': {
      // A session that ran from `tappedAt` until now would count the later sessions' time again.
      const laterSessions = await listSessionsInRange(writer, {
        startAt: tappedAt,
        endAt: writer.now,
      });
      return (
        laterSessions.length === 0 && (await applyClockIn(context, writer, tappedAt)).isApplied
      );
    }
    case 'startBreak':
      return (await applyStartBreak(context, writer, tappedAt)).isApplied;
    case 'endBreak':
      return (await applyEndBreak(writer, tappedAt)).isApplied;
    case 'clockOut':
      return (await applyClockOut(writer, tappedAt)).isApplied;
  }
}
