import { fromEpochDay, toEpochDay, type DateRange } from '../time/localDate';
import { DAYS_PER_WEEK } from '../time/units';
import { MAX_LINK_DAYS } from './countSessions';
import type { PayInput } from './payInput';
import { compileWorkplaceRules, getPeriodStartDay } from './workplaceRules';

/**
 * Two sessions that share a workday start up to `MAX_LINK_DAYS` on either side of it, and one day
 * each covers a session's length and its UTC offset.
 */
const MARGIN_DAYS = 2 * MAX_LINK_DAYS + 2;

/**
 * The UTC dates whose records can affect the pay of `range`: the overtime periods that intersect
 * it, with a margin.
 */
export function getPayWindow(
  range: DateRange,
  input: Pick<PayInput, 'weekStart' | 'workplaces' | 'payPolicies'>,
): DateRange {
  const fromDay = toEpochDay(range.fromDate);
  const toDay = toEpochDay(range.toDate);
  let firstDay = fromDay;
  let lastDay = toDay;
  for (const { id } of input.workplaces) {
    const rules = compileWorkplaceRules(id, input);
    // Before `workdayStartTime`, a minute of `fromDay` belongs to the previous date's period.
    const periodStartDay = getPeriodStartDay(rules, fromDay - (rules.workdayStartMin ? 1 : 0));
    // A seventh workday can run into the next period, and depends on the six before it.
    firstDay = Math.min(firstDay, periodStartDay - (rules.hasSeventhDayTier ? DAYS_PER_WEEK : 0));
    lastDay = Math.max(lastDay, getPeriodStartDay(rules, toDay) + rules.periodDays - 1);
  }
  return {
    fromDate: fromEpochDay(firstDay - MARGIN_DAYS),
    toDate: fromEpochDay(lastDay + MARGIN_DAYS),
  };
}
