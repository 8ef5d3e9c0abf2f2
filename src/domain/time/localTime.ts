import { MINUTES_PER_HOUR } from './units';

/** A wall-clock time without a date or time zone, as `HH:mm`. Such strings sort chronologically. */
export type LocalTime = string;

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** `minuteOfDay` is in `[0, 1440)`. */
export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  const hours = String(Math.floor(minuteOfDay / MINUTES_PER_HOUR));
  const minutes = String(minuteOfDay % MINUTES_PER_HOUR);
  return `${hours.padStart(2, '0')}:${minutes.padStart(2, '0')}`;
}
