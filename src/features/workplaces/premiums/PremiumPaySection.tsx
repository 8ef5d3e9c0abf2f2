import { toRateDecimal } from '../../../domain/pay/money';
import { getStraightPrice, toFraction } from '../../../domain/pay/prices';
import { t } from '../../../i18n/translate';
import { Card } from '../../../ui/Card';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { Section } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useFormatter } from '../../../ui/useFormatter';
import { useWorkplaceEditor } from '../useWorkplaceEditor';
import type { PremiumForm } from './usePremiumForm';

const MODES = ['multiplier', 'flatPerHour'] as const;

export function PremiumPaySection({ form }: { form: PremiumForm }) {
  const { control, premium, typedValue, suggestedName, updateOptions } = form;
  const { workplace, rules } = useWorkplaceEditor();
  const { formatRate } = useFormatter();
  const isMultiplier = premium.mode === 'multiplier';

  function getHint(): string | undefined {
    if (!typedValue || !rules.baseRate) {
      return isMultiplier ? t('workplaces.premiums.multiplierHint') : undefined;
    }
    const price = getStraightPrice(toFraction(rules.baseRate), [{ ...premium, value: typedValue }]);
    return t('workplaces.premiums.result', {
      rate: formatRate(toRateDecimal(price.rate), workplace.currency),
      base: formatRate(rules.baseRate, workplace.currency),
    });
  }

  return (
    <Section title={t('workplaces.premiums.pay')}>
      <Card>
        <SegmentedControl
          label={t('workplaces.premiums.pay')}
          options={MODES.map((value) => ({
            value,
            label: t(`workplaces.premiums.modes.${value}`),
          }))}
          value={premium.mode}
          onChange={(mode) => updateOptions({ mode })}
        />
        <FormTextField
          control={control}
          name="value"
          label={t(`workplaces.premiums.valueLabels.${premium.mode}`)}
          hint={getHint()}
          suffix={
            isMultiplier
              ? t('workplaces.overtime.multiplierSuffix')
              : `${workplace.currency} ${t('workplaces.perHour')}`
          }
          keyboardType="decimal-pad"
        />
        <FormTextField
          control={control}
          name="name"
          label={t('workplaces.premiums.name')}
          placeholder={suggestedName}
        />
      </Card>
    </Section>
  );
}
