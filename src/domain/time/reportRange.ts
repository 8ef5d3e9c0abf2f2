import {
  addDays,
  addMonths,
  getDaysBetween,
  getMonthRange,
  type DateRange,
  type LocalDate,
} from './localDate';

export const MAX_REPORT_YEARS = 10;

const MONTHS_PER_YEAR = 12;

export function countDays({ fromDate, toDate }: DateRange): number {
  return getDaysBetween(fromDate, toDate) + 1;
}

export function getYearRange(date: LocalDate): DateRange {
  const year = date.slice(0, 4);
  return { fromDate: `${year}-01-01`, toDate: `${year}-12-31` };
}

export function isLongerThanYear({ fromDate, toDate }: DateRange): boolean {
  return toDate >= addMonths(fromDate, MONTHS_PER_YEAR);
}

export function isReportRangeTooLong({ fromDate, toDate }: DateRange): boolean {
  return toDate >= addMonths(fromDate, MAX_REPORT_YEARS * MONTHS_PER_YEAR);
}

function toMonthIndex(date: LocalDate): number {
  return Number(date.slice(0, 4)) * MONTHS_PER_YEAR + Number(date.slice(5, 7));
}

/** The next or previous range of equal length: in months when `range` is whole months, else in days. */
export function getAdjacentRange(range: DateRange, direction: 1 | -1): DateRange {
  const { fromDate, toDate } = range;
  if (fromDate === getMonthRange(fromDate).fromDate && toDate === getMonthRange(toDate).toDate) {
    const monthCount = direction * (toMonthIndex(toDate) - toMonthIndex(fromDate) + 1);
    return {
      fromDate: addMonths(fromDate, monthCount),
      toDate: getMonthRange(addMonths(toDate, monthCount)).toDate,
    };
  }
  const dayCount = direction * countDays(range);
  return { fromDate: addDays(fromDate, dayCount), toDate: addDays(toDate, dayCount) };
}
