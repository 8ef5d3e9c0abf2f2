import type { Workplace } from '../records/workplace';
import { getDaysBetween } from '../time/localDate';
import { getPayPeriodRange, getPayPeriodRule, type PayPeriodRule } from '../time/payPeriod';
import { DAYS_PER_WEEK } from '../time/units';

/**
 * The workplace's pay period, moved to start with its overtime period. Null when it already does,
 * or when either is not a whole number of weeks, so that the two cannot stay aligned.
 */
export function alignPayPeriod(
  workplace: Workplace,
  settings: PayPeriodRule,
): PayPeriodRule | null {
  const { otPeriodDays, otPeriodAnchor } = workplace;
  const rule = getPayPeriodRule(settings, workplace);
  const isMonthBased = rule.payPeriod === 'monthly' || rule.payPeriod === 'semiMonthly';
  if (otPeriodAnchor === null || isMonthBased || otPeriodDays % DAYS_PER_WEEK !== 0) return null;
  const { fromDate } = getPayPeriodRange(otPeriodAnchor, rule);
  const isAligned = getDaysBetween(fromDate, otPeriodAnchor) % otPeriodDays === 0;
  return isAligned ? null : { ...rule, payPeriodAnchor: otPeriodAnchor };
}
