import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SessionRow } from '../../domain/pay/report';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { useLayout } from '../../ui/layout/useLayout';
import { ROW_STYLE } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { useFormatter } from '../../ui/useFormatter';

interface EarningRowProps {
  leading: ReactNode;
  title: string;
  /** One line each, under `title`. */
  details: string[];
  pay: Pick<SessionRow, 'gross' | 'currency' | 'isRateMissing'>;
  paidMin: number;
  overtimeMin?: number;
  onPress: () => void;
}

const DETAIL_PROPS = { variant: 'caption', color: 'textSecondary' } as const;

/**
 * A session or a day of leave, with its pay and paid hours. The two are not one column, because
 * one as wide as the pay leaves a narrow phone too little room for 12-hour times.
 */
export function EarningRow({
  leading,
  title,
  details,
  pay,
  paidMin,
  overtimeMin = 0,
  onPress,
}: EarningRowProps) {
  const { formatMoney } = useFormatter();
  const { isLargeText } = useLayout();
  const hasAmount = !pay.isRateMissing || Number(pay.gross) > 0;
  const amount = hasAmount ? formatMoney(pay.gross, pay.currency) : null;
  const hours = formatHours(paidMin);
  const paidHours = t('report.paidHours', { hours });
  const overtime =
    overtimeMin > 0 && t('report.overtimeHours', { hours: formatHours(overtimeMin) });
  // In the order of the visible text, for voice control.
  const label = [title, amount ?? hours, ...details, overtime, hasAmount && paidHours]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={ROW_STYLE}>
      {leading}
      <View style={styles.body}>
        <View style={[styles.line, isLargeText && styles.wrappingLine]}>
          <Text weight="semibold" style={styles.text}>
            {title}
          </Text>
          <Text weight="semibold">{amount ?? hours}</Text>
        </View>
        <View style={!isLargeText && styles.line}>
          <View style={styles.text}>
            <Text {...DETAIL_PROPS}>{details.join('\n')}</Text>
            {overtime && (
              <Text variant="caption" weight="medium" color="statusOvertime">
                {overtime}
              </Text>
            )}
          </View>
          {hasAmount && <Text {...DETAIL_PROPS}>{isLargeText ? paidHours : hours}</Text>}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: SPACING.sm },
  wrappingLine: { flexWrap: 'wrap' },
  text: { flexShrink: 1 },
});
