import { StyleSheet, View } from 'react-native';
import type { PayLine } from '../../domain/pay/totalPay';
import { formatHoursAtRate, getPayLineLabel } from '../../i18n/payLines';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { useFormatter } from '../../ui/useFormatter';

interface PayLineRowProps {
  line: PayLine;
  currency: string;
  /** The drawn colour of the line's dot. */
  color: string;
}

const DOT_SIZE = 8;

/** `● Base  32:00 × $40.00    $1,280.00` */
export function PayLineRow({ line, currency, color }: PayLineRowProps) {
  const formatter = useFormatter();
  const { isLargeText, isNarrow } = useLayout();
  const label = getPayLineLabel(line);
  const terms = formatHoursAtRate(line, currency, formatter);
  const amount = formatter.formatMoney(line.amount, currency);
  const amountText = <Text weight="semibold">{amount}</Text>;
  return (
    <View accessible role="group" aria-label={[label, terms, amount].join(', ')} style={styles.row}>
      <View style={[styles.dot, { backgroundColor: color }, isLargeText && styles.largeTextDot]} />
      <View style={[styles.texts, !isLargeText && !isNarrow && styles.inlineTexts]}>
        <Text style={styles.label}>{label}</Text>
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {terms}
        </Text>
        {isLargeText && amountText}
      </View>
      {!isLargeText && amountText}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginTop: 6, borderRadius: RADIUS.full },
  largeTextDot: { marginTop: 14 },
  texts: { flex: 1 },
  inlineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  label: { maxWidth: '100%' },
});
