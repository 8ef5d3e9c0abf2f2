import { findClockInShift, readClockState } from '../database/clockState';
import type { Writer } from '../database/database';
import { saveEntities } from '../database/entities';
import { listSavedSessions } from '../database/sessions';
import type { Session } from '../domain/records/session';
import type { ClockResult } from '../domain/session/clockState';
import { doRangesOverlap, type Instant } from '../domain/time/instant';
import { MS_PER_MINUTE } from '../domain/time/units';
import type { AppContext } from '../services/services';
import { ensureWorkplace } from './ensureWorkplace';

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

  const punchAt = tappedAt ?? writer.now;
  const timezone = context.time.getTimezone();
  const shift = await findClockInShift(writer, punchAt, timezone);
  const session: Session = {
    id: context.createId(),
    shiftId: shift?.id ?? null,
    workplaceId: shift?.workplaceId ?? (await ensureWorkplace(context, writer)),
    startAt: punchAt,
    endAt: null,
    timezone,
    state: 'running',
    source: 'clock',
    note: '',
    breaks: [],
    clockInAt: punchAt,
    clockOutAt: null,
    rateOverride: null,
  };
  await saveEntities(writer, 'Session', [session]);
  return { isApplied: true, session };
}

export function clockIn(context: AppContext, tappedAt?: Instant): Promise<ClockResult> {
  return context.database.write((writer) => applyClockIn(context, writer, tappedAt));
}
