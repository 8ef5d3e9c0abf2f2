import { addDays, getDaysBetween, getModulo, type DateRange, type LocalDate } from './localDate';

/** The period of `dayCount` days that contains `date`. One period starts on `anchorDate`. */
export function getFixedLengthPeriod(
  date: LocalDate,
  anchorDate: LocalDate,
  dayCount: number,
): DateRange {
  const fromDate = addDays(date, -getModulo(getDaysBetween(anchorDate, date), dayCount));
  return { fromDate, toDate: addDays(fromDate, dayCount - 1) };
}
