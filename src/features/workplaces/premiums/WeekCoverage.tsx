import { View, type DimensionValue } from 'react-native';
import { sumBy } from '../../../domain/collections';
import type { Premium } from '../../../domain/records/premium';
import { MINUTES_PER_DAY } from '../../../domain/time/units';
import { listCoveredIntervals } from '../../../domain/workplaces/premiumCoverage';
import { formatHours } from '../../../i18n/durations';
import { t } from '../../../i18n/translate';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/theme';
import { useFormatter } from '../../../ui/useFormatter';
import { useWeekdays } from '../useWeekdays';

const AXIS_TIMES = ['00:00', '06:00', '12:00', '18:00'];

function toDayPercent(minutes: number): DimensionValue {
  return `${(100 * minutes) / MINUTES_PER_DAY}%`;
}

/** One bar for each weekday, filled where `premium` applies. */
export function WeekCoverage({ premium }: { premium: Premium }) {
  const styles = useStyles();
  const { formatWeekday, formatLocalTime } = useFormatter();
  // The engine reads a window with no weekdays as daily, but here it means that none is chosen yet.
  const isEmpty = premium.weekdays?.length === 0;
  const days = useWeekdays().map((weekday) => ({
    weekday,
    intervals: isEmpty ? [] : listCoveredIntervals(premium, weekday),
  }));
  const coveredMin = sumBy(
    days.flatMap(({ intervals }) => intervals),
    ({ startMin, endMin }) => endMin - startMin,
  );
  const summary = t('workplaces.premiums.coverage', {
    hours: formatHours(coveredMin).replace(':00', ''),
  });

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Text variant="caption" weight="medium" color="textSecondary" style={styles.summary}>
        {summary}
      </Text>
      {days.map(({ weekday, intervals }) => (
        <View key={weekday} style={styles.row}>
          <Text variant="micro" color="textSecondary" numberOfLines={1} style={styles.label}>
            {formatWeekday(weekday)}
          </Text>
          <View style={styles.track}>
            {intervals.map(({ startMin, endMin }) => (
              <View
                key={startMin}
                style={[
                  styles.interval,
                  { left: toDayPercent(startMin), width: toDayPercent(endMin - startMin) },
                ]}
              />
            ))}
            {AXIS_TIMES.map((time, index) => (
              <View key={time} style={[styles.quarter, index > 0 && styles.gridLine]} />
            ))}
          </View>
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.label} />
        {AXIS_TIMES.map((time) => (
          <Text key={time} variant="micro" color="textSecondary" style={styles.quarter}>
            {formatLocalTime(time).replace(':00\u00A0', '\u00A0')}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { gap: SPACING.xs },
  summary: { marginBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { width: 36 },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 14,
    borderRadius: SPACING.xs,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
  interval: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.primary },
  quarter: { flex: 1 },
  gridLine: { borderLeftWidth: 1, borderLeftColor: colors.surface },
}));
