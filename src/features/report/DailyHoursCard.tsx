import { View } from 'react-native';
import type { Report } from '../../domain/pay/report';
import { listDates } from '../../domain/time/localDate';
import { DAYS_PER_WEEK } from '../../domain/time/units';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';

const MAX_DAY_COUNT = 31;
/** Above this many days, only every seventh has room for a label. */
const MAX_LABELLED_DAY_COUNT = 16;
const BAR_HEIGHT = 120;
const BAR_RADIUS = 6;

/** One bar for each date, with its overtime on top. It renders nothing for a long or empty range. */
export function DailyHoursCard({ report }: { report: Report }) {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const { range, totals, paidMinByDay, overtimeMinByDay } = report;
  const dayCount = paidMinByDay.length;
  if (totals.paidMin === 0 || dayCount === 1 || dayCount > MAX_DAY_COUNT) return null;

  const isWeek = dayCount <= DAYS_PER_WEEK;
  const heightPerMinute = BAR_HEIGHT / Math.max(...paidMinByDay);
  const days = listDates(range).map((date, index) => ({
    date,
    hasLabel: dayCount <= MAX_LABELLED_DAY_COUNT || index % DAYS_PER_WEEK === 0,
    paidMin: paidMinByDay[index] ?? 0,
    overtimeMin: overtimeMinByDay[index] ?? 0,
  }));
  const summary = days
    .filter(({ paidMin }) => paidMin > 0)
    .map(({ date, paidMin }) => `${formatDate(date, 'long')} ${formatHours(paidMin)}`);

  return (
    <Card>
      <Text variant="caption" color="textSecondary">
        {t('report.dailyHours')}
      </Text>
      <View accessible role="img" aria-label={summary.join('; ')} style={styles.chart}>
        {days.map(({ date, hasLabel, paidMin, overtimeMin }) => (
          <View key={date} style={styles.day}>
            {isWeek && paidMin > 0 && <Text variant="micro">{formatHours(paidMin)}</Text>}
            <View style={[styles.bar, paidMin === 0 && styles.emptyBar]}>
              <View style={[styles.overtime, { height: overtimeMin * heightPerMinute }]} />
              <View
                style={[styles.regular, { height: (paidMin - overtimeMin) * heightPerMinute }]}
              />
            </View>
            <Text variant="micro" color="textSecondary" align="center" style={styles.label}>
              {hasLabel && (isWeek ? formatDate(date, 'weekdayShort') : Number(date.slice(8)))}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  day: { flex: 1, minWidth: 0, alignItems: 'center', gap: SPACING.xs },
  bar: { width: '100%', maxWidth: 32, borderRadius: BAR_RADIUS, overflow: 'hidden' },
  // A month's columns are narrower than their labels, and most labels are empty.
  label: { width: 36, height: 16 },
  emptyBar: { height: 4, backgroundColor: colors.surfaceVariant },
  regular: { backgroundColor: colors.primary },
  overtime: { backgroundColor: colors.statusOvertime },
}));
