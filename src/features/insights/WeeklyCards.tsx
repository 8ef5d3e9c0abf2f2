import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Insights, WeekTotals } from '../../domain/pay/insights';
import type { DateRange } from '../../domain/time/localDate';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { useToday } from '../../state/useNow';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { ChartHeading, MAX_CAPTION_SCALE } from './ChartHeading';
import { Chart } from './charts/Chart';
import { createHoursOption, createOvertimeOption, type ChartOption } from './charts/chartOptions';
import { WeekSelector } from './charts/WeekSelector';
import { useWeeklyChartInput } from './useWeeklyChartInput';

interface WeeklyCardProps {
  insights: Insights;
  chartHeight: number;
}

function useRangeFormatter() {
  const today = useToday();
  const { formatDateRange } = useFormatter();
  return (range: DateRange) => formatDateRange(range, today);
}

function findPeakWeek(weeks: WeekTotals[], field: 'paidMin' | 'overtimeMin'): WeekTotals {
  return weeks.reduce((peak, week) => (week[field] > peak[field] ? week : peak));
}

interface WeeklyChartProps {
  weeks: WeekTotals[];
  field: 'paidMin' | 'overtimeMin';
  title: string;
  /** Shown with `caption` while no week is selected. */
  figureMin: number;
  caption: string;
  summary: string;
  option: ChartOption;
  height: number;
}

/** A heading and a chart. While a week is selected, the heading shows that week's `field`. */
function WeeklyChart({ weeks, field, title, figureMin, caption, ...chart }: WeeklyChartProps) {
  const formatRange = useRangeFormatter();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedWeek = selectedIndex === null ? undefined : weeks[selectedIndex];
  return (
    <>
      <ChartHeading
        title={title}
        figure={formatHours(selectedWeek?.[field] ?? figureMin)}
        caption={selectedWeek ? formatRange(selectedWeek.range) : caption}
      />
      <Chart
        {...chart}
        renderOverlay={(width) => (
          <WeekSelector
            chartWidth={width}
            weekCount={weeks.length}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
        )}
      />
    </>
  );
}

export function HoursCard({ insights, chartHeight }: WeeklyCardProps) {
  const { weeks, range, averagePaidMin } = insights;
  const { colors } = useTheme();
  const formatRange = useRangeFormatter();
  const input = useWeeklyChartInput(weeks);
  const option = useMemo(() => createHoursOption(input), [input]);
  const peakWeek = findPeakWeek(weeks, 'paidMin');
  const legend = [
    { label: t('common.figures.regular'), color: colors.primary },
    { label: t('common.figures.overtime'), color: colors.statusOvertime },
  ];
  return (
    <Card>
      <WeeklyChart
        key={`${range.fromDate}/${range.toDate}`}
        weeks={weeks}
        field="paidMin"
        title={t('insights.hours.title')}
        figureMin={averagePaidMin}
        caption={t('insights.hours.average')}
        summary={t('insights.hours.summary', {
          range: formatRange(range),
          average: formatHours(averagePaidMin),
          week: formatRange(peakWeek.range),
          hours: formatHours(peakWeek.paidMin),
        })}
        option={option}
        height={chartHeight}
      />
      <View aria-hidden style={styles.legend}>
        {legend.map(({ label, color }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.legendDot, { backgroundColor: color }]} />
            <Text variant="caption" maxScale={MAX_CAPTION_SCALE} color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function OvertimeCard({ insights, chartHeight }: WeeklyCardProps) {
  const { weeks, range, overtimeMin } = insights;
  const formatRange = useRangeFormatter();
  const input = useWeeklyChartInput(weeks);
  const option = useMemo(() => createOvertimeOption(input), [input]);
  const peakWeek = findPeakWeek(weeks, 'overtimeMin');
  const title = t('insights.overtime.title');
  const caption = t('insights.overtime.total', { count: weeks.length });
  if (overtimeMin === 0) {
    return (
      <Card>
        <ChartHeading title={title} figure={t('insights.overtime.none')} caption={caption} />
      </Card>
    );
  }
  return (
    <Card>
      <WeeklyChart
        key={`${range.fromDate}/${range.toDate}`}
        weeks={weeks}
        field="overtimeMin"
        title={title}
        figureMin={overtimeMin}
        caption={caption}
        summary={t('insights.overtime.summary', {
          total: formatHours(overtimeMin),
          count: weeks.filter((week) => week.overtimeMin > 0).length,
          week: formatRange(peakWeek.range),
          hours: formatHours(peakWeek.overtimeMin),
        })}
        option={option}
        height={chartHeight}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, marginTop: -SPACING.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendDot: { width: 10, height: 10, borderRadius: RADIUS.full },
});
