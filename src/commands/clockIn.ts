import { findClockInShift, readClockState } from '../database/clockState';
import type { Writer } from '../database/database';
import { saveEntities } from '../database/entities';
import { listSavedSessions } from '../database/sessions';
import type { Session } from '../domain/records/session';
import type { ClockResult } from '../domain/session/clockState';
import { SESSION_DEFAULTS } from '../domain/session/sessionDraft';
import { doRangesOverlap, type Instant } from '../domain/time/instant';
import { MS_PER_MINUTE } from '../domain/time/units';
import type { AppContext } from '../services/services';
import { ensureWorkplace } from './ensureWorkplace';

/** The session that a Clock In at `punchAt` starts, with its shift and workplace. It is not stored. */
export async function createRunningSession(
  context: AppContext,
  writer: Writer,
  punchAt: Instant,
): Promise<Session> {
  const timezone = context.time.getTimezone();
  const shift = await findClockInShift(writer, punchAt, timezone);
  return {
    ...SESSION_DEFAULTS,
    id: context.createId(),
    shiftId: shift?.id ?? null,
    workplaceId: shift?.workplaceId ?? (await ensureWorkplace(context, writer)),
    startAt: punchAt,
    endAt: null,
    timezone,
    state: 'running',
    source: 'clock',
    clockInAt: punchAt,
  };
}

/** `tappedAt` is the time of a delayed tap, which is refused inside a finished session. */
export async function applyClockIn(
  context: AppContext,
  writer: Writer,
  tappedAt?: Instant,
): Promise<ClockResult> {
  const { activeSession, reviewSessions } = await readClockState(writer);
  if (activeSession) return { isApplied: false, code: 'alreadyClockedIn' };

  if (tappedAt !== undefined) {
    const tapMinute = { startAt: tappedAt, endAt: tappedAt + MS_PER_MINUTE };
    const sessions = [...reviewSessions, ...(await listSavedSessions(writer, tapMinute))];
    const isInsideSession = sessions.some(
      ({ startAt, endAt }) => endAt !== null && doRangesOverlap({ startAt, endAt }, tapMinute),
    );
    if (isInsideSession) return { isApplied: false, code: 'outOfOrder' };
  }

  const session = await createRunningSession(context, writer, tappedAt ?? writer.now);
  await saveEntities(writer, 'Session', [session]);
  return { isApplied: true, session };
}

export function clockIn(context: AppContext, tappedAt?: Instant): Promise<ClockResult> {
  return context.database.write((writer) => applyClockIn(context, writer, tappedAt));
}
