import { View } from 'react-native';
import { getPolicyOnDate, listRateChanges } from '../../../domain/workplaces/policyHistory';
import { t } from '../../../i18n/translate';
import { Card } from '../../../ui/Card';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/theme';
import { useFormatter } from '../../../ui/useFormatter';
import { formatBaseRate } from '../payTexts';
import { useWorkplaceEditor } from '../useWorkplaceEditor';

const MAX_BAR_COUNT = 6;
const MAX_BAR_HEIGHT = 160;

/** The latest rates as bars from zero. The one in force is accented, and a future one outlined. */
export function RateChart() {
  const styles = useStyles();
  const { workplace, history, today } = useWorkplaceEditor();
  const formatter = useFormatter();
  const rateChanges = listRateChanges(history);
  const current = getPolicyOnDate(rateChanges, today);
  const bars = rateChanges
    .filter(({ baseRate }) => Number(baseRate) > 0)
    .slice(-MAX_BAR_COUNT)
    .map(({ id, baseRate, effectiveFrom }) => ({
      id,
      rate: Number(baseRate),
      isUpcoming: (effectiveFrom ?? '') > today,
      rateText: formatBaseRate(baseRate, workplace.currency, formatter),
      dateText: effectiveFrom
        ? formatter.formatDate(effectiveFrom, 'dayMonthYear')
        : t('workplaces.history.first'),
    }));
  if (bars.length < 2) return null;
  const maxRate = Math.max(...bars.map(({ rate }) => rate));
  const summary = bars.map(({ dateText, rateText }) => `${dateText}: ${rateText}`).join(', ');

  return (
    <Section title={t('workplaces.history.chart')}>
      <Card>
        <View accessible role="img" aria-label={summary} style={styles.chart}>
          {bars.map(({ id, rate, isUpcoming, rateText, dateText }) => (
            <View key={id} style={styles.column}>
              <Text weight="semibold" maxScale={1.3}>
                {rateText}
              </Text>
              <View
                style={[
                  styles.bar,
                  id === current.id && styles.currentBar,
                  isUpcoming && styles.upcomingBar,
                  { height: (rate / maxRate) * MAX_BAR_HEIGHT },
                ]}
              />
              <Text variant="caption" color="textSecondary" maxScale={1.15}>
                {dateText}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  column: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  bar: {
    width: '100%',
    maxWidth: 120,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
  currentBar: { backgroundColor: colors.primary },
  upcomingBar: { borderWidth: 1.5, borderColor: colors.primary, backgroundColor: colors.surface },
}));
