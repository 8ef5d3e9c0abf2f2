import { sumBy } from '../collections';
import {
  addDays,
  getWeekRange,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../time/localDate';
import { DAYS_PER_WEEK } from '../time/units';
import type { Report } from './report';

export interface WeekTotals {
  range: DateRange;
  paidMin: number;
  overtimeMin: number;
}

export interface Insights extends Pick<Report, 'range' | 'pay' | 'missingRateWorkplaceIds'> {
  /** Oldest first, weeks without work included. */
  weeks: WeekTotals[];
  averagePaidMin: number;
  overtimeMin: number;
}

/** `weekCount` whole weeks, of which the last contains `date`. */
export function getTrailingWeeksRange(
  date: LocalDate,
  weekStart: Weekday,
  weekCount: number,
): DateRange {
  const { toDate } = getWeekRange(date, weekStart);
  return { fromDate: addDays(toDate, 1 - weekCount * DAYS_PER_WEEK), toDate };
}

/**
 * Leaves out the weeks before the first one with work, and the week of `today` unless it is that
 * first one: both would lower the average without the user having worked less.
 */
function getAveragePaidMin(weeks: readonly WeekTotals[], today: LocalDate): number {
  const firstIndex = weeks.findIndex(({ paidMin }) => paidMin > 0);
  if (firstIndex === -1) return 0;
  const countedWeeks = weeks
    .slice(firstIndex)
    .filter(({ range }, index) => index === 0 || range.toDate < today);
  return Math.round(sumBy(countedWeeks, ({ paidMin }) => paidMin) / countedWeeks.length);
}

/** Groups the days of `report`, whose range must be whole weeks. It prices nothing itself. */
export function summarizeReport(report: Report, today: LocalDate): Insights {
  const { range, pay, missingRateWorkplaceIds, paidMinByDay, overtimeMinByDay } = report;
  const weeks = Array.from({ length: paidMinByDay.length / DAYS_PER_WEEK }, (_, weekIndex) => {
    const dayIndex = weekIndex * DAYS_PER_WEEK;
    const sumWeek = (minutesByDay: number[]) =>
      sumBy(minutesByDay.slice(dayIndex, dayIndex + DAYS_PER_WEEK), (minutes) => minutes);
    const fromDate = addDays(range.fromDate, dayIndex);
    return {
      range: { fromDate, toDate: addDays(fromDate, DAYS_PER_WEEK - 1) },
      paidMin: sumWeek(paidMinByDay),
      overtimeMin: sumWeek(overtimeMinByDay),
    };
  });
  return {
    range,
    pay,
    missingRateWorkplaceIds,
    weeks,
    averagePaidMin: getAveragePaidMin(weeks, today),
    overtimeMin: report.totals.overtimeMin,
  };
}
