import { endSupersededSessions, readClockState } from '../database/clockState';
import type { Writer } from '../database/database';
import { saveEntities } from '../database/entities';
import type { Session } from '../domain/records/session';
import { getLatestPunchAt, type ClockResult } from '../domain/session/clockState';
import type { Instant } from '../domain/time/instant';

/**
 * A step of the commands that change the active session. `tappedAt` is the time of a delayed tap,
 * such as a watch's, which is refused if it precedes the latest punch. A tap without it always
 * applies, even after the device's clock was set back.
 */
export async function applyPunch(
  writer: Writer,
  tappedAt: Instant | undefined,
  punch: (session: Session, punchAt: Instant) => ClockResult,
): Promise<ClockResult> {
  const { activeSession } = await readClockState(writer);
  if (!activeSession) return { isApplied: false, code: 'notClockedIn' };
  const latestPunchAt = getLatestPunchAt(activeSession);
  const punchAt = tappedAt ?? Math.max(writer.now, latestPunchAt);
  if (punchAt < latestPunchAt) return { isApplied: false, code: 'outOfOrder' };

  const result = punch(activeSession, punchAt);
  if (result.isApplied) {
    await endSupersededSessions(writer);
    await saveEntities(writer, 'Session', [result.session]);
  }
  return result;
}
