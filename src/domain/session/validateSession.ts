import type { EndedSession } from '../pay/payInput';
import { LIMITS } from '../records/limits';
import { doRangesOverlap, getDurationMin, toEpochMinute, type InstantRange } from '../time/instant';
import type { EndedBreak, SessionTimes } from './sessionDraft';

export type RangeErrorCode = 'endNotAfterStart' | 'tooLong';
export type BreakErrorCode = 'breakEndNotAfterStart' | 'breakOutsideSession' | 'breaksOverlap';

/** Compares whole minutes, as the user sees them. */
export function isRangeInside(inner: InstantRange, outer: InstantRange): boolean {
  return (
    toEpochMinute(inner.startAt) >= toEpochMinute(outer.startAt) &&
    toEpochMinute(inner.endAt) <= toEpochMinute(outer.endAt)
  );
}

export function validateRange(range: InstantRange): RangeErrorCode | null {
  const durationMin = getDurationMin(range);
  if (durationMin <= 0) return 'endNotAfterStart';
  return durationMin > LIMITS.sessionMin ? 'tooLong' : null;
}

export function validateBreak(item: EndedBreak, session: SessionTimes): BreakErrorCode | null {
  if (getDurationMin(item) <= 0) return 'breakEndNotAfterStart';
  if (!isRangeInside(item, session)) return 'breakOutsideSession';
  const hasOverlap = session.breaks.some(
    (other) => other.id !== item.id && getDurationMin(other) > 0 && doRangesOverlap(other, item),
  );
  return hasOverlap ? 'breaksOverlap' : null;
}

export function validateBreaks(session: SessionTimes): BreakErrorCode | null {
  return session.breaks.map((item) => validateBreak(item, session)).find(Boolean) ?? null;
}

/** The members of `sessions` that share a minute with `session`, at any workplace. */
export function listOverlappingSessions(
  session: InstantRange & { id: string },
  sessions: readonly EndedSession[],
): EndedSession[] {
  return sessions.filter((other) => other.id !== session.id && doRangesOverlap(other, session));
}

/**
 * The pairs that overlap at one workplace, which only a sync or a restore can store. `sessions`
 * are oldest first, and each is the later member of at most one pair.
 */
export function findOverlappingPairs(sessions: readonly EndedSession[]) {
  const lastEndingByWorkplace = new Map<string, EndedSession>();
  return sessions.flatMap((later) => {
    const earlier = lastEndingByWorkplace.get(later.workplaceId);
    if (!earlier || later.endAt > earlier.endAt) {
      lastEndingByWorkplace.set(later.workplaceId, later);
    }
    return earlier && doRangesOverlap(earlier, later) ? [{ earlier, later }] : [];
  });
}
