import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupBy, sumBy } from '../../domain/collections';
import type { CurrencyPay } from '../../domain/pay/totalPay';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { getPayColor } from '../payExplanation/payColors';
import { PayLineRow } from '../payExplanation/PayLineRow';
import { ProportionBar } from './ProportionBar';

/** An average overtime rate gives each period its own line, so a long range has many. */
const COLLAPSED_LINE_COUNT = 7;

/** The characters of `display` text that fit a 320-point screen, and a 390-point one. */
const MAX_DISPLAY_LENGTH = { narrow: 9, regular: 11 };

/** One currency's gross and its hours × rate lines. */
export function GrossBreakdown({ currency, gross, lines }: Omit<CurrencyPay, 'grossByWorkplace'>) {
  const theme = useTheme();
  const { isNarrow, isLargeText } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const amount = useFormatter().formatMoney(gross, currency);
  const isLong = amount.length > MAX_DISPLAY_LENGTH[isNarrow || isLargeText ? 'narrow' : 'regular'];
  const parts = [...groupBy(lines, (line) => getPayColor(line, lines, theme))].map(
    ([color, items]) => ({
      color,
      weight: sumBy(items, (line) => Number(line.amount)),
    }),
  );

  return (
    <View style={styles.breakdown}>
      <View
        accessible
        role="group"
        aria-label={t('common.labelWithValue', { label: t('report.grossLabel'), value: amount })}
      >
        <Text variant={isLong ? 'title' : 'display'}>{amount}</Text>
      </View>
      {lines.length > 0 && <ProportionBar parts={parts} />}
      {(isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT)).map((line, index) => (
        <PayLineRow
          key={index}
          line={line}
          currency={currency}
          color={getPayColor(line, lines, theme)}
        />
      ))}
      {lines.length > COLLAPSED_LINE_COUNT && (
        <Button
          variant="neutral"
          size="small"
          label={
            isExpanded
              ? t('report.showFewerLines')
              : t('report.showAllLines', { count: lines.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ breakdown: { gap: SPACING.md - 2 } });
