import type { PayPeriodKind, Settings } from '../records/settings';
import type { Workplace } from '../records/workplace';
import { getFixedLengthPeriod } from './fixedLengthPeriod';
import {
  addDays,
  addMonths,
  getDaysBetween,
  getMonthRange,
  type DateRange,
  type LocalDate,
} from './localDate';

export type PayPeriodRule = Pick<Settings, 'payPeriod' | 'payPeriodAnchor'>;

const HALF_MONTH_DAYS = 15;

const PERIOD_DAYS = { weekly: 7, fortnightly: 14, fourWeekly: 28 } satisfies Partial<
  Record<PayPeriodKind, number>
>;

/** Each field that `workplace` sets replaces that of `settings`. */
export function getPayPeriodRule(settings: PayPeriodRule, workplace?: Workplace | null) {
  return {
    payPeriod: workplace?.payPeriod ?? settings.payPeriod,
    payPeriodAnchor: workplace?.payPeriodAnchor ?? settings.payPeriodAnchor,
  } satisfies PayPeriodRule;
}

/** A day of `startDays` that a month lacks becomes that month's last day. */
function getMonthBasedPeriod(date: LocalDate, startDays: number[]): DateRange {
  const startDates = [-1, 0, 1].flatMap((monthCount) => {
    const month = getMonthRange(addMonths(date, monthCount));
    const lastDayIndex = getDaysBetween(month.fromDate, month.toDate);
    return startDays.map((day) => addDays(month.fromDate, Math.min(day - 1, lastDayIndex)));
  });
  const fromDate = startDates.reduce((latest, start) => (start <= date ? start : latest));
  const nextDate = startDates.reduceRight((earliest, start) => (start > date ? start : earliest));
  return { fromDate, toDate: addDays(nextDate, -1) };
}

/**
 * The pay period that contains `date`. One period starts on `payPeriodAnchor`. Semi-monthly
 * periods start on two days of the month that are 15 apart, such as the 1st and the 16th.
 */
export function getPayPeriodRange(date: LocalDate, rule: PayPeriodRule): DateRange {
  const { payPeriod, payPeriodAnchor } = rule;
  const anchorDay = Number(payPeriodAnchor.slice(8));
  if (payPeriod === 'monthly') return getMonthBasedPeriod(date, [anchorDay]);
  if (payPeriod === 'semiMonthly') {
    const firstDay = anchorDay > HALF_MONTH_DAYS ? anchorDay - HALF_MONTH_DAYS : anchorDay;
    return getMonthBasedPeriod(date, [firstDay, firstDay + HALF_MONTH_DAYS]);
  }
  return getFixedLengthPeriod(date, payPeriodAnchor, PERIOD_DAYS[payPeriod]);
}
