import { StyleSheet, View } from 'react-native';
import { sumBy } from '../../../domain/collections';
import type { Premium } from '../../../domain/records/premium';
import { listCoveredIntervals } from '../../../domain/workplaces/premiumCoverage';
import { formatHours } from '../../../i18n/durations';
import { t } from '../../../i18n/translate';
import { DayAxis, DayTrack } from '../../../ui/DayTimeline';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/theme';
import { useFormatter } from '../../../ui/useFormatter';
import { useWeekdays } from '../useWeekdays';

const LABEL_WIDTH = 36;

/** One bar for each weekday, filled where `premium` applies. */
export function WeekCoverage({ premium }: { premium: Premium }) {
  const { colors } = useTheme();
  const { formatWeekday } = useFormatter();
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
            <DayTrack intervals={intervals} color={colors.primary} />
          </View>
        </View>
      ))}
      <View style={styles.axis}>
        <DayAxis />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  summary: { marginBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { width: LABEL_WIDTH },
  track: { flex: 1 },
  axis: { paddingLeft: LABEL_WIDTH },
});
