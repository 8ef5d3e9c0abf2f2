import { StyleSheet, View } from 'react-native';
import type { PayInterval } from '../../domain/pay/estimateSession';
import type { OvertimeTier } from '../../domain/records/payPolicy';
import { getDurationMin } from '../../domain/time/instant';
import { DAYS_PER_WEEK } from '../../domain/time/units';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { useFormatter } from '../../ui/useFormatter';

function describeThreshold({ scope, thresholdMin }: OvertimeTier, periodDays: number): string {
  const values = { hours: formatHours(thresholdMin), dayCount: periodDays };
  if (scope === 'seventhDay' && thresholdMin === 0)
    return t('report.explanation.reasons.wholeSeventhDay');
  if (scope === 'period' && periodDays > DAYS_PER_WEEK)
    return t('report.explanation.reasons.longPeriod', values);
  return t(`report.explanation.reasons.${scope}`, values);
}

function describeRate({ rate, premiumNames }: PayInterval): string {
  if (rate === null) return t('report.explanation.unpaidBreak');
  if (premiumNames.length === 0) return t('report.explanation.baseRate');
  return t('report.explanation.withPremiums', { names: premiumNames.join(' + ') });
}

interface PayIntervalRowProps {
  interval: PayInterval;
  /** Null hides the rate. */
  currency: string | null;
  /** The length of the workplace's overtime period. */
  periodDays: number;
  color: string;
}

/** Which hours earned which rate, and why they were overtime. */
export function PayIntervalRow({ interval, currency, periodDays, color }: PayIntervalRowProps) {
  const { formatTime, formatRate, formatDecimal } = useFormatter();
  const { isLargeText } = useLayout();
  const { startAt, endAt, rate, overtimeTier } = interval;
  const times = `${formatTime(startAt)} – ${formatTime(endAt)}`;
  const hours = formatHours(getDurationMin(interval));
  const hourlyRate =
    rate && currency && t('report.explanation.hourlyRate', { rate: formatRate(rate, currency) });
  const overtime =
    overtimeTier &&
    t('report.explanation.overtime', {
      multiplier: formatDecimal(overtimeTier.multiplier),
      reason: describeThreshold(overtimeTier, periodDays),
    });
  const label = [times, hours, describeRate(interval), overtime, hourlyRate]
    .filter(Boolean)
    .join(', ');

  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: color }]} />
      <View style={styles.body}>
        <View style={!isLargeText && styles.line}>
          <Text weight="medium" style={styles.description}>
            {times}
          </Text>
          {hourlyRate && <Text weight="semibold">{hourlyRate}</Text>}
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="textSecondary" style={styles.description}>
            {describeRate(interval)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {hours}
          </Text>
        </View>
        {overtime && (
          <Text variant="caption" weight="medium" color="statusOvertime">
            {overtime}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  stripe: { width: 4, borderRadius: RADIUS.full },
  body: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  description: { flexShrink: 1 },
});
