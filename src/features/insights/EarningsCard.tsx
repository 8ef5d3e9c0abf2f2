import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CurrencyPay } from '../../domain/pay/totalPay';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { Card } from '../../ui/Card';
import { useLayout } from '../../ui/layout/useLayout';
import { Divider } from '../../ui/ListCard';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { ChartHeading } from './ChartHeading';
import { Chart } from './charts/Chart';
import { createEarningsOption } from './charts/chartOptions';
import { LegendDot } from './LegendDot';

/** The workplaces that earned part of `pay`, the largest share first. */
function useWorkplaceShares({ gross, grossByWorkplace }: CurrencyPay) {
  const referenceData = useReferenceData();
  const { getShiftColor } = useTheme();
  return useMemo(
    () =>
      grossByWorkplace
        .map((share) => {
          const { name, colour } = getShiftIdentity({ ...share, templateId: null }, referenceData);
          const percent = (100 * Number(share.gross)) / Number(gross);
          return { ...share, name, percent, color: getShiftColor(colour) };
        })
        .filter(({ percent }) => percent > 0)
        .sort((a, b) => b.percent - a.percent),
    [gross, grossByWorkplace, referenceData, getShiftColor],
  );
}

interface EarningsCardProps {
  pay: CurrencyPay;
  /** True beside the card of another currency, which may have the same sign. */
  hasCurrencyCode: boolean;
}

export function EarningsCard({ pay, hasCurrencyCode }: EarningsCardProps) {
  const { currency } = pay;
  const { formatMoney } = useFormatter();
  const { isLargeText, isNarrow } = useLayout();
  const ringSize = isLargeText || isNarrow ? 56 : 72;
  const shares = useWorkplaceShares(pay);
  const option = useMemo(() => createEarningsOption(shares), [shares]);
  const [largestShare] = shares;
  if (!largestShare) return null;

  const total = formatMoney(pay.gross, currency);
  return (
    <Card>
      <View style={styles.header}>
        <ChartHeading
          title={t('insights.earnings.title')}
          figure={total}
          caption={t(`insights.earnings.${hasCurrencyCode ? 'estimateInCurrency' : 'estimate'}`, {
            currency,
          })}
          isCaptionBelow
        />
        <View style={{ width: ringSize }}>
          <Chart
            summary={t('insights.earnings.summary', {
              total,
              name: largestShare.name,
              percent: Math.round(largestShare.percent),
            })}
            option={option}
            height={ringSize}
          />
        </View>
      </View>
      <Divider />
      {shares.map(({ workplaceId, name, gross, percent, color }) => (
        <View key={workplaceId} accessible style={styles.row}>
          <LegendDot color={color} />
          <View style={isLargeText ? styles.name : [styles.name, styles.row]}>
            <Text style={!isLargeText && styles.name}>{name}</Text>
            <View style={styles.row}>
              <Text variant="caption" color="textSecondary">
                {t('insights.earnings.percent', { percent: Math.round(percent) })}
              </Text>
              <Text weight="semibold">{formatMoney(gross, currency)}</Text>
            </View>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
