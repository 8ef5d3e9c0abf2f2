import { summarizeReport, type Insights } from '../domain/pay/insights';
import type { DateRange } from '../domain/time/localDate';
import { toLocalDate } from '../domain/time/zonedTime';
import type { AppContext } from '../services/services';
import { getReport } from './getReport';

/** One report over `range`, which must be whole weeks, grouped by week. */
export async function getInsights(context: AppContext, range: DateRange): Promise<Insights> {
  const today = toLocalDate(context.time.getNow(), context.time.getTimezone());
  return summarizeReport(await getReport(context, { range }), today);
}
