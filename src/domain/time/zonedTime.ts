import { toEpochMinute, truncateToMinute, type Instant, type InstantRange } from './instant';
import {
  addDays,
  fromEpochDay,
  getModulo,
  toEpochDay,
  type DateRange,
  type LocalDate,
} from './localDate';
import { fromMinuteOfDay, toMinuteOfDay, type LocalTime } from './localTime';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from './units';
import { getOffsetMin } from './zoneOffsets';

/** Minutes from 1970-01-01 00:00 to the wall-clock reading of `timezone` at `instant`. */
function toWallMinute(instant: Instant, timezone: string): number {
  const epochMinute = toEpochMinute(instant);
  return epochMinute + getOffsetMin(epochMinute, timezone);
}

export function toLocalDate(instant: Instant, timezone: string): LocalDate {
  return fromEpochDay(Math.floor(toWallMinute(instant, timezone) / MINUTES_PER_DAY));
}

export function toLocalTime(instant: Instant, timezone: string): LocalTime {
  return fromMinuteOfDay(getModulo(toWallMinute(instant, timezone), MINUTES_PER_DAY));
}

/**
 * A `time` that a clock change skips moves forward by the gap, and one that occurs twice resolves
 * to the first. luxon is not used here because its choice depends on the current date's offset.
 */
export function toInstant(date: LocalDate, time: LocalTime, timezone: string): Instant {
  const wallMinute = toEpochDay(date) * MINUTES_PER_DAY + toMinuteOfDay(time);
  const offsetBeforeMin = getOffsetMin(wallMinute - MINUTES_PER_DAY, timezone);
  const offsetAfterMin = getOffsetMin(wallMinute + MINUTES_PER_DAY, timezone);
  const offsetMin =
    [offsetBeforeMin, offsetAfterMin].find(
      (candidateMin) => getOffsetMin(wallMinute - candidateMin, timezone) === candidateMin,
    ) ?? offsetBeforeMin;
  return (wallMinute - offsetMin) * MS_PER_MINUTE;
}

/**
 * As `toInstant`, but an unchanged `storedInstant` keeps its seconds, and one in the second
 * occurrence of a repeated hour stays in that occurrence.
 */
export function toEditedInstant(
  date: LocalDate,
  time: LocalTime,
  timezone: string,
  storedInstant: Instant | null,
): Instant {
  const instant = toInstant(date, time, timezone);
  if (storedInstant === null) return instant;
  const storedDate = toLocalDate(storedInstant, timezone);
  const storedTime = toLocalTime(storedInstant, timezone);
  if (storedDate === date && storedTime === time) return storedInstant;

  // Zero unless `storedInstant` is a second occurrence.
  const repeatMs = truncateToMinute(storedInstant) - toInstant(storedDate, storedTime, timezone);
  return toLocalTime(instant + repeatMs, timezone) === time ? instant + repeatMs : instant;
}

/** The minutes by which the clocks of `timezone` move forward during `range`; negative for back. */
export function getClockChangeMin({ startAt, endAt }: InstantRange, timezone: string): number {
  return (
    getOffsetMin(toEpochMinute(endAt), timezone) - getOffsetMin(toEpochMinute(startAt), timezone)
  );
}

/** An `endTime` at or before `startTime` falls on the day after `date`. */
export function toShiftRange(
  date: LocalDate,
  startTime: LocalTime,
  endTime: LocalTime,
  timezone: string,
): InstantRange {
  const endDate = endTime <= startTime ? addDays(date, 1) : date;
  return {
    startAt: toInstant(date, startTime, timezone),
    endAt: toInstant(endDate, endTime, timezone),
  };
}

/** From the first instant of `fromDate` to the first instant after `toDate`. */
export function toInstantRange({ fromDate, toDate }: DateRange, timezone: string): InstantRange {
  return {
    startAt: toInstant(fromDate, '00:00', timezone),
    endAt: toInstant(addDays(toDate, 1), '00:00', timezone),
  };
}
