import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupBy, sumBy } from '../../domain/collections';
import type { CurrencyPay } from '../../domain/pay/totalPay';
import { findById } from '../../domain/referenceData';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { getPayColor } from '../payExplanation/payColors';
import { MAX_LINE_SCALE } from '../payExplanation/PayLineRow';
import { PayLines } from '../payExplanation/PayLines';
import { ProportionBar } from './ProportionBar';

/** An average overtime rate gives each period its own line, so a long range has many. */
const COLLAPSED_LINE_COUNT = 7;

/** The characters of `display` text that fit a 320-point screen, and a 390-point one. */
const MAX_DISPLAY_LENGTH = { narrow: 9, regular: 11 };

interface GrossBreakdownProps {
  pay: Omit<CurrencyPay, 'grossByWorkplace'>;
  /** The report has lines of more than one workplace. */
  hasWorkplaceNames: boolean;
}

/** One currency's gross and its hours × rate lines. */
export function GrossBreakdown({ pay, hasWorkplaceNames }: GrossBreakdownProps) {
  const { currency, gross, lines } = pay;
  const theme = useTheme();
  const { workplaces } = useReferenceData();
  const { isNarrow, isLargeText } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const amount = useFormatter().formatMoney(gross, currency);
  const isLong = amount.length > MAX_DISPLAY_LENGTH[isNarrow || isLargeText ? 'narrow' : 'regular'];
  const shownLines = isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT);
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
      {[...groupBy(shownLines, (line) => line.workplaceId)].map(([workplaceId, workplaceLines]) => (
        <Fragment key={workplaceId}>
          {hasWorkplaceNames && (
            <Text
              variant="caption"
              weight="semibold"
              color="textSecondary"
              maxScale={MAX_LINE_SCALE}
              style={styles.workplace}
            >
              {findById(workplaces, workplaceId)?.name}
            </Text>
          )}
          <PayLines lines={workplaceLines} allLines={lines} currency={currency} />
        </Fragment>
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

const styles = StyleSheet.create({
  breakdown: { gap: SPACING.md - 2 },
  workplace: { marginTop: SPACING.xs, marginBottom: -SPACING.xs },
});
