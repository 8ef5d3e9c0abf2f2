import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SessionRow } from '../../domain/pay/report';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useFormatter } from '../../ui/useFormatter';
import { RowFigures } from './RowFigures';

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

/** A session or a day of leave, with its pay and paid hours. */
export function EarningRow({ details, pay, paidMin, overtimeMin = 0, ...row }: EarningRowProps) {
  const { formatMoney } = useFormatter();
  const hasAmount = !pay.isRateMissing || Number(pay.gross) > 0;
  const amounts = hasAmount ? [formatMoney(pay.gross, pay.currency)] : [];
  const hours = t('report.paidHours', { hours: formatHours(paidMin) });
  const overtime =
    overtimeMin > 0 && t('report.overtimeHours', { hours: formatHours(overtimeMin) });
  return (
    <ListRow
      {...row}
      hasChevron={false}
      accessibilityLabel={[row.title, ...details, overtime, ...amounts, hours]
        .filter(Boolean)
        .join(', ')}
      subtitle={
        <View>
          <Text variant="caption" color="textSecondary">
            {details.join('\n')}
          </Text>
          {overtime && (
            <Text variant="caption" weight="medium" color="statusOvertime">
              {overtime}
            </Text>
          )}
        </View>
      }
      trailing={<RowFigures amounts={amounts} durationMin={paidMin} />}
    />
  );
}
