import { StyleSheet, View } from 'react-native';
import { listRateChanges } from '../../../domain/workplaces/policyHistory';
import { t } from '../../../i18n/translate';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { SPACING } from '../../../ui/theme/metrics';
import { useFormatter } from '../../../ui/useFormatter';
import { formatBaseRate } from '../payTexts';
import { useEditorNavigation } from '../useEditorNavigation';
import { useWorkplaceEditor } from '../useWorkplaceEditor';
import { CurrencyRow } from './CurrencyRow';
import { CurrentRate } from './CurrentRate';

export function RateSection({ hasAutoFocus }: { hasAutoFocus: boolean }) {
  const { workplace, updateWorkplace, history, today, hasRateField, form } = useWorkplaceEditor();
  const formatter = useFormatter();
  const openScreen = useEditorNavigation();
  const nextRate = listRateChanges(history).find(
    ({ effectiveFrom }) => (effectiveFrom ?? '') > today,
  );
  const upcomingText = nextRate?.effectiveFrom
    ? t('workplaces.rate.upcoming', {
        rate: formatBaseRate(nextRate.baseRate, workplace.currency, formatter),
        date: formatter.formatDate(nextRate.effectiveFrom, 'dayMonth'),
      })
    : undefined;

  return (
    <Section title={t('workplaces.rate.title')}>
      <ListCard>
        {hasRateField ? (
          <View style={styles.field}>
            <FormTextField
              control={form.control}
              name="firstRate"
              isLarge
              isLabelHidden
              label={t('workplaces.rate.title')}
              hint={t('workplaces.rate.hint')}
              placeholder={formatter.formatMoney('0', workplace.currency)}
              suffix={t('workplaces.perHour')}
              keyboardType="decimal-pad"
              autoFocus={hasAutoFocus}
            />
          </View>
        ) : (
          <CurrentRate />
        )}
        {(!hasRateField || history.length > 1) && (
          <ListRow
            title={t('workplaces.history.title')}
            value={upcomingText}
            onPress={() => openScreen('rates')}
          />
        )}
        <CurrencyRow
          value={workplace.currency}
          onChange={(currency) => updateWorkplace({ currency })}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ field: { padding: SPACING.lg, paddingBottom: SPACING.md } });
