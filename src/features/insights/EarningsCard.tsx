import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CurrencyPay } from '../../domain/pay/totalPay';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { Card } from '../../ui/Card';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { ChartHeading } from './ChartHeading';
import { Chart } from './charts/Chart';
import { createShareOption, SHARE_BAR_HEIGHT } from './charts/chartOptions';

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
        .sort((a, b) => b.percent - a.percent),
    [gross, grossByWorkplace, referenceData, getShiftColor],
  );
}

interface WorkplaceShareProps {
  share: ReturnType<typeof useWorkplaceShares>[number];
  pay: CurrencyPay;
}

function WorkplaceShare({ share: { name, gross, percent, color }, pay }: WorkplaceShareProps) {
  const { formatMoney } = useFormatter();
  const { isLargeText } = useLayout();
  const trackColor = useTheme().colors.surfaceVariant;
  const option = useMemo(
    () => createShareOption({ percent, color, trackColor }),
    [percent, color, trackColor],
  );
  return (
    <View style={styles.share}>
      <View accessible style={!isLargeText && styles.row}>
        <Text style={!isLargeText && styles.name}>{name}</Text>
        <Text weight="semibold">{formatMoney(gross, pay.currency)}</Text>
      </View>
      <Chart
        summary={t('insights.earnings.summary', {
          total: formatMoney(pay.gross, pay.currency),
          name,
          percent: Math.round(percent),
        })}
        option={option}
        height={SHARE_BAR_HEIGHT}
      />
    </View>
  );
}

interface EarningsCardProps {
  pay: CurrencyPay;
  /** True beside the card of another currency, which may have the same sign. */
  hasCurrencyCode: boolean;
}

export function EarningsCard({ pay, hasCurrencyCode }: EarningsCardProps) {
  const { currency, gross } = pay;
  const { formatMoney } = useFormatter();
  const shares = useWorkplaceShares(pay);
  return (
    <Card>
      <ChartHeading
        title={t('insights.earnings.title')}
        figure={formatMoney(gross, currency)}
        caption={t(`insights.earnings.${hasCurrencyCode ? 'estimateInCurrency' : 'estimate'}`, {
          currency,
        })}
      />
      {shares.map((share) => (
        <WorkplaceShare key={share.workplaceId} share={share} pay={pay} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  share: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  name: { flex: 1 },
});
