import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { OvertimeTier } from '../../../domain/records/payPolicy';
import { DAYS_PER_WEEK } from '../../../domain/time/units';
import { formatHours } from '../../../i18n/durations';
import { t } from '../../../i18n/translate';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useFormatter } from '../../../ui/useFormatter';
import { DialogActions } from '../DialogActions';
import { createHoursInput, createMultiplierInput } from '../payInputs';

const SCOPES = ['day', 'period', 'seventhDay'] as const;

/** The message key of `scope`: a period of 7 days is called a week. */
export function getScopeKey(scope: OvertimeTier['scope'], periodDays: number) {
  return scope === 'period' && periodDays !== DAYS_PER_WEEK ? 'longPeriod' : scope;
}

interface TierFormProps {
  tier: OvertimeTier;
  periodDays: number;
  onSubmit: (tier: OvertimeTier) => void;
  onRemove?: () => void;
  onCancel: () => void;
}

export function TierForm({ tier, periodDays, onSubmit, onRemove, onCancel }: TierFormProps) {
  const { decimalSign, formatDecimal } = useFormatter();
  const [scope, setScope] = useState(tier.scope);
  const { control, handleSubmit } = useForm({
    defaultValues: {
      thresholdMin: formatHours(tier.thresholdMin),
      multiplier: formatDecimal(tier.multiplier),
    },
    resolver: zodResolver(
      z.object({
        thresholdMin: createHoursInput(scope === 'period' ? periodDays : 1),
        multiplier: createMultiplierInput(decimalSign),
      }),
    ),
  });
  const submit = handleSubmit((values) => onSubmit({ ...tier, scope, ...values }));

  return (
    <>
      <SegmentedControl
        label={t('workplaces.tiers.scope')}
        options={SCOPES.map((value) => ({
          value,
          label: t(`workplaces.tiers.scopes.${getScopeKey(value, periodDays)}`),
        }))}
        value={scope}
        onChange={setScope}
      />
      <FormTextField
        control={control}
        name="thresholdMin"
        selectTextOnFocus
        label={t('workplaces.tiers.threshold')}
        hint={t(`workplaces.tiers.hints.${scope}`)}
        suffix={t('workplaces.hours')}
        keyboardType="numbers-and-punctuation"
      />
      <FormTextField
        control={control}
        name="multiplier"
        selectTextOnFocus
        label={t('workplaces.overtime.paidAt')}
        suffix={t('workplaces.overtime.multiplierSuffix')}
        keyboardType="decimal-pad"
      />
      <DialogActions
        submitLabel={t('common.done')}
        onSubmit={() => void submit()}
        onCancel={onCancel}
        removal={onRemove && { label: t('workplaces.tiers.remove'), onPress: onRemove }}
      />
    </>
  );
}
