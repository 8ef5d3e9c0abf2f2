import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { allowBlank } from '../../../domain/input/inputSchemas';
import type { DatedRate } from '../../../domain/workplaces/policyHistory';
import { t } from '../../../i18n/translate';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { useFormatter } from '../../../ui/useFormatter';
import { DialogActions } from '../DialogActions';
import { createRateInput } from '../payInputs';
import { StartDateField } from './StartDateField';

interface DatedRateFormProps {
  initial: DatedRate;
  onSubmit: (rate: DatedRate) => void;
  onRemove?: () => void;
  onCancel: () => void;
}

/** The content of the dialog that adds or corrects an entry of the rate history. */
export function DatedRateForm({ initial, onSubmit, onRemove, onCancel }: DatedRateFormProps) {
  const { decimalSign, formatDecimal } = useFormatter();
  const [effectiveFrom, setEffectiveFrom] = useState(initial.effectiveFrom);
  const rateInput = createRateInput(decimalSign);
  const { control, handleSubmit } = useForm({
    defaultValues: { baseRate: formatDecimal(initial.baseRate ?? '') },
    resolver: zodResolver(
      z.object({ baseRate: initial.baseRate === null ? allowBlank(rateInput) : rateInput }),
    ),
  });
  const submit = handleSubmit(({ baseRate }) => onSubmit({ baseRate, effectiveFrom }));

  return (
    <>
      <FormTextField
        control={control}
        name="baseRate"
        isLarge
        selectTextOnFocus
        label={t('workplaces.rate.title')}
        suffix={t('workplaces.perHour')}
        keyboardType="decimal-pad"
      />
      {effectiveFrom && <StartDateField value={effectiveFrom} onChange={setEffectiveFrom} />}
      <DialogActions
        submitLabel={t('common.save')}
        onSubmit={() => void submit()}
        onCancel={onCancel}
        removal={onRemove && { label: t('workplaces.history.remove'), onPress: onRemove }}
      />
    </>
  );
}
