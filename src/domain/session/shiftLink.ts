import type { Session } from '../records/session';
import type { Shift } from '../records/shift';
import type { Instant } from '../time/instant';
import { getDaysBetween } from '../time/localDate';
import { MS_PER_HOUR } from '../time/units';
import { toLocalDate } from '../time/zonedTime';

const EARLY_CLOCK_IN_MS = 2 * MS_PER_HOUR;

interface ClockInCandidates {
  /** The shifts around the punch that are neither skipped nor replaced by leave. */
  shifts: readonly Shift[];
  linkedShiftIds: ReadonlySet<string | null>;
}

function findMinimum(shifts: Shift[], getValue: (shift: Shift) => number): Shift | undefined {
  return shifts.sort((a, b) => getValue(a) - getValue(b))[0];
}

/**
 * The shift in progress at `punchAt`; else the nearest shift without a session that is dated that
 * day or starts within 2 hours.
 */
export function selectClockInShift(
  { shifts, linkedShiftIds }: ClockInCandidates,
  punchAt: Instant,
  timezone: string,
): Shift | null {
  const isUnlinked = ({ id }: Shift) => !linkedShiftIds.has(id);
  const getElapsedMs = ({ startAt }: Shift) => punchAt - startAt;
  const getDistanceMs = ({ startAt, endAt }: Shift) => Math.max(startAt - punchAt, punchAt - endAt);
  const startsSoon = ({ startAt }: Shift) =>
    startAt > punchAt && startAt - punchAt <= EARLY_CLOCK_IN_MS;

  const date = toLocalDate(punchAt, timezone);
  const inProgress = shifts.filter(({ startAt, endAt }) => startAt <= punchAt && punchAt < endAt);
  const nearby = shifts.filter((shift) => shift.date === date || startsSoon(shift));
  return (
    findMinimum(inProgress.filter(isUnlinked), getElapsedMs) ??
    findMinimum(inProgress, getElapsedMs) ??
    findMinimum(nearby.filter(isUnlinked), getDistanceMs) ??
    null
  );
}

/** A link holds while `session` is at the workplace of `shift`, and within a day of its date. */
export function canLinkShift(
  session: Pick<Session, 'startAt'> & { workplaceId: string | null },
  shift: Shift,
): boolean {
  const dayCount = getDaysBetween(shift.date, toLocalDate(session.startAt, shift.timezone));
  return session.workplaceId === shift.workplaceId && Math.abs(dayCount) <= 1;
}
