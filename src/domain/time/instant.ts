import { MS_PER_MINUTE } from './units';

/** Milliseconds since 1970-01-01T00:00Z. */
export type Instant = number;

/** Includes `startAt` and excludes `endAt`. */
export interface InstantRange {
  startAt: Instant;
  endAt: Instant;
}

/** Whole minutes since 1970-01-01T00:00Z; seconds are dropped. */
export function toEpochMinute(instant: Instant): number {
  return Math.floor(instant / MS_PER_MINUTE);
}

export function truncateToMinute(instant: Instant): Instant {
  return toEpochMinute(instant) * MS_PER_MINUTE;
}

/** Seconds are dropped from both ends first, so the result equals the displayed times' difference. */
export function getDurationMin({ startAt, endAt }: InstantRange): number {
  return toEpochMinute(endAt) - toEpochMinute(startAt);
}

/** Compares whole minutes: ranges that only touch, or share only seconds, do not overlap. */
export function doRangesOverlap(first: InstantRange, second: InstantRange): boolean {
  return (
    toEpochMinute(first.startAt) < toEpochMinute(second.endAt) &&
    toEpochMinute(second.startAt) < toEpochMinute(first.endAt)
  );
}
