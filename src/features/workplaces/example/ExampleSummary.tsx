import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { Icon } from '../../../ui/Icon';
import { useLayout } from '../../../ui/layout/useLayout';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import { useWorkplaceEditor } from '../useWorkplaceEditor';
import { useExamplePay } from './useExamplePay';

/** One line above the main button, so that the effect of each edit stays in view. */
export function ExampleSummary() {
  const { example } = useWorkplaceEditor();
  const { formatWeekday, formatCompactTime, formatLocalTime, formatMoney } = useFormatter();
  const { isLargeText, isNarrow } = useLayout();
  const pay = useExamplePay();
  if (!pay || isLargeText) return null;
  const formatTime = isNarrow ? formatCompactTime : formatLocalTime;
  return (
    <View style={styles.row}>
      <Icon name="calculator-variant-outline" size={18} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t('workplaces.example.summary', {
          weekday: formatWeekday(example.weekday),
          start: formatTime(example.startTime),
          end: formatTime(example.endTime),
          gross: formatMoney(pay.gross, pay.currency),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
