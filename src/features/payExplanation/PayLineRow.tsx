import { StyleSheet, View } from 'react-native';
import type { PayLine } from '../../domain/pay/totalPay';
import { formatHoursAtRate, getPayLineLabel } from '../../i18n/payLines';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { TEXT_VARIANTS } from '../../ui/theme/typography';
import { useFormatter } from '../../ui/useFormatter';

interface PayLineRowProps {
  line: PayLine;
  currency: string;
  /** The drawn colour of the line's dot. */
  color: string;
}

const DOT_SIZE = 8;

/** Keeps a label and its amount on one line, and smaller than the total above them. */
export const MAX_LINE_SCALE = 1.6;

/** `● Base  32:00 × $40.00    $1,280.00`. With little room, the hours and rate go under the rest. */
export function PayLineRow({ line, currency, color }: PayLineRowProps) {
  const formatter = useFormatter();
  const { isLargeText, isNarrow, textScale } = useLayout();
  const isStacked = isLargeText || isNarrow;
  const lineHeight = TEXT_VARIANTS.body.lineHeight * Math.min(textScale, MAX_LINE_SCALE);
  const label = getPayLineLabel(line);
  const terms = formatHoursAtRate(line, currency, formatter);
  const amount = formatter.formatMoney(line.amount, currency);
  const termsText = (
    <Text variant="caption" color="textSecondary" maxScale={MAX_LINE_SCALE} style={styles.text}>
      {terms}
    </Text>
  );
  return (
    <View accessible role="group" aria-label={[label, terms, amount].join(', ')} style={styles.row}>
      <View
        style={[styles.dot, { backgroundColor: color, marginTop: (lineHeight - DOT_SIZE) / 2 }]}
      />
      <View style={styles.body}>
        <View style={[styles.row, isLargeText && styles.wrappingRow]}>
          <View style={[styles.inlineTexts, isLargeText ? styles.text : styles.body]}>
            <Text maxScale={MAX_LINE_SCALE} style={styles.text}>
              {label}
            </Text>
            {!isStacked && termsText}
          </View>
          <Text weight="semibold" maxScale={MAX_LINE_SCALE}>
            {amount}
          </Text>
        </View>
        {isStacked && termsText}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', columnGap: SPACING.sm },
  // The amount moves down before a long word of the label would break.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.full },
  body: { flex: 1 },
  inlineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  text: { maxWidth: '100%' },
});
