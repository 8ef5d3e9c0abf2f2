import { LIMITS } from '../records/limits';
import {
  addDays,
  addMonths,
  getDaysBetween,
  getMonthRange,
  getWeekRange,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../time/localDate';
import { DAYS_PER_WEEK } from '../time/units';

export const CALENDAR_VIEWS = ['month', 'week'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

export const MONTHS_PER_YEAR = 12;

/** One year inside the limits of a record, so that every day of every page can hold a shift. */
export const FIRST_YEAR = Number(LIMITS.minDate.slice(0, 4)) + 1;
export const LAST_YEAR = Number(LIMITS.maxDate.slice(0, 4)) - 1;
const FIRST_DATE = `${FIRST_YEAR}-01-01`;

export interface CalendarPage {
  /** The month or the week, which the totals cover. */
  range: DateRange;
  /** `range` extended to whole weeks. */
  gridRange: DateRange;
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function isInCalendar(date: LocalDate): boolean {
  return getYear(date) >= FIRST_YEAR && getYear(date) <= LAST_YEAR;
}

/** Page 0 holds the first day of `FIRST_YEAR`. */
export function getPageIndex(view: CalendarView, date: LocalDate, weekStart: Weekday): number {
  if (view === 'month') {
    return (getYear(date) - FIRST_YEAR) * MONTHS_PER_YEAR + Number(date.slice(5, 7)) - 1;
  }
  const { fromDate } = getWeekRange(FIRST_DATE, weekStart);
  return Math.floor(getDaysBetween(fromDate, date) / DAYS_PER_WEEK);
}

export function getPageCount(view: CalendarView, weekStart: Weekday): number {
  return getPageIndex(view, `${LAST_YEAR}-12-31`, weekStart) + 1;
}

export function getPage(view: CalendarView, pageIndex: number, weekStart: Weekday): CalendarPage {
  const range =
    view === 'month'
      ? getMonthRange(addMonths(FIRST_DATE, pageIndex))
      : getWeekRange(addDays(FIRST_DATE, pageIndex * DAYS_PER_WEEK), weekStart);
  return {
    range,
    gridRange: {
      fromDate: getWeekRange(range.fromDate, weekStart).fromDate,
      toDate: getWeekRange(range.toDate, weekStart).toDate,
    },
  };
}
