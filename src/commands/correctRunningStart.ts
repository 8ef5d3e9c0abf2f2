import { endSupersededSessions, readClockState } from '../database/clockState';
import { saveEntities } from '../database/entities';
import { resolveTimeInRange } from '../domain/session/resolveTime';
import { toEpochMinute } from '../domain/time/instant';
import type { LocalTime } from '../domain/time/localTime';
import { MS_PER_HOUR } from '../domain/time/units';
import type { AppContext } from '../services/services';

export type StartCorrectionErrorCode = 'notClockedIn' | 'startInFuture' | 'startAfterBreak';

/** A time up to this long before the clock-in punch means the past, and any other a later start. */
const MAX_BACKDATE_MS = 16 * MS_PER_HOUR;

/** Moves the start of the active session to `time`, and keeps the original punch in `clockInAt`. */
export function correctRunningStart(
  context: AppContext,
  time: LocalTime,
): Promise<StartCorrectionErrorCode | null> {
  return context.database.write(async (writer) => {
    const { activeSession: session } = await readClockState(writer);
    if (!session) return 'notClockedIn';

    // Resolving from the punch lets a second correction reverse a mistyped first one.
    const punchAt = session.clockInAt ?? session.startAt;
    const range = { startAt: punchAt - MAX_BACKDATE_MS, endAt: writer.now };
    const startAt = resolveTimeInRange(time, range, punchAt, context.time.getTimezone());
    if (startAt > writer.now || startAt < range.startAt) return 'startInFuture';
    if (session.breaks.some((item) => toEpochMinute(item.startAt) < toEpochMinute(startAt))) {
      return 'startAfterBreak';
    }
    await endSupersededSessions(writer);
    await saveEntities(writer, 'Session', [{ ...session, startAt }]);
    return null;
  });
}
