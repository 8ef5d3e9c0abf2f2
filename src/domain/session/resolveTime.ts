import { truncateToMinute, type Instant, type InstantRange } from '../time/instant';
import { addDays } from '../time/localDate';
import type { LocalTime } from '../time/localTime';
import { toEditedInstant, toLocalDate } from '../time/zonedTime';

/**
 * The instant that `time` means for a field without a date, such as a break's start after
 * midnight: its occurrence closest to `range`, and of several inside it, to `storedAt`.
 */
export function resolveTimeInRange(
  time: LocalTime,
  range: InstantRange,
  storedAt: Instant,
  timezone: string,
): Instant {
  const anchorAt = Math.min(Math.max(storedAt, range.startAt), range.endAt);
  const anchorDate = toLocalDate(anchorAt, timezone);
  const getDistanceMs = (instant: Instant) =>
    Math.max(0, truncateToMinute(range.startAt) - instant, truncateToMinute(instant) - range.endAt);
  const compareInstants = (a: Instant, b: Instant) =>
    getDistanceMs(a) - getDistanceMs(b) || Math.abs(a - storedAt) - Math.abs(b - storedAt);
  return [-1, 0, 1]
    .map((dayCount) => toEditedInstant(addDays(anchorDate, dayCount), time, timezone, storedAt))
    .reduce((best, instant) => (compareInstants(instant, best) < 0 ? instant : best));
}
