import { useMemo } from 'react';
import type { WeekTotals } from '../../domain/pay/insights';
import { DAYS_PER_WEEK } from '../../domain/time/units';
import { useTheme } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import type { WeeklyChartInput } from './charts/chartOptions';

/** Above this many weeks, a phone has room to name only every second month. */
const MAX_WEEKS_WITH_EVERY_MONTH = 26;

/** Labels each week that contains the first day of a month with that month. */
export function useWeeklyChartInput(weeks: readonly WeekTotals[]): WeeklyChartInput {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  return useMemo(() => {
    const monthStep = weeks.length > MAX_WEEKS_WITH_EVERY_MONTH ? 2 : 1;
    const axisLabels = weeks.map(({ range: { toDate } }, index) => {
      // The first week may begin a little after its month, and still has room for a label.
      const startsMonth = Number(toDate.slice(8)) <= (index === 0 ? 2 : 1) * DAYS_PER_WEEK;
      const monthIndex = Number(toDate.slice(5, 7)) - 1;
      return startsMonth && monthIndex % monthStep === 0 ? formatDate(toDate, 'monthShort') : '';
    });
    return { weeks, axisLabels, colors };
  }, [weeks, colors, formatDate]);
}
