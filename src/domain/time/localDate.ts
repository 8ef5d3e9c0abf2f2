import { DateTime } from 'luxon';
import { DAYS_PER_WEEK, MS_PER_DAY } from './units';

/** A calendar date without a time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type LocalDate = string;

/** ISO weekday: 1 is Monday and 7 is Sunday. */
export type Weekday = number;

/** Both dates are inclusive. */
export interface DateRange {
  fromDate: LocalDate;
  toDate: LocalDate;
}

/** 1970-01-01, epoch day 0, was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** Days since 1970-01-01. ECMAScript parses a date-only ISO string as UTC midnight. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

/** The remainder of `dividend / divisor`, in `[0, divisor)` for a negative `dividend` too. */
export function getModulo(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

export function getEpochDayWeekday(epochDay: number): Weekday {
  return getModulo(epochDay + EPOCH_WEEKDAY - 1, DAYS_PER_WEEK) + 1;
}

export function getWeekday(date: LocalDate): Weekday {
  return getEpochDayWeekday(toEpochDay(date));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Negative when `toDate` precedes `fromDate`. */
export function getDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return toEpochDay(toDate) - toEpochDay(fromDate);
}

/** A day that the target month lacks becomes that month's last day. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  // An explicit locale keeps luxon from constructing an Intl formatter to detect the system's.
  const start = DateTime.fromMillis(Date.parse(date), { zone: 'utc', locale: 'en-US' });
  return fromEpochDay(start.plus({ months: monthCount }).toMillis() / MS_PER_DAY);
}

export function listDates({ fromDate, toDate }: DateRange): LocalDate[] {
  const length = getDaysBetween(fromDate, toDate) + 1;
  return Array.from({ length }, (_, index) => addDays(fromDate, index));
}

export function isDateInRange(date: LocalDate, { fromDate, toDate }: DateRange): boolean {
  return fromDate <= date && date <= toDate;
}

export function getWeekRange(date: LocalDate, weekStart: Weekday): DateRange {
  const fromDate = addDays(date, -getModulo(getWeekday(date) - weekStart, DAYS_PER_WEEK));
  return { fromDate, toDate: addDays(fromDate, DAYS_PER_WEEK - 1) };
}

export function getMonthRange(date: LocalDate): DateRange {
  const fromDate = `${date.slice(0, 8)}01`;
  return { fromDate, toDate: addDays(addMonths(fromDate, 1), -1) };
}
