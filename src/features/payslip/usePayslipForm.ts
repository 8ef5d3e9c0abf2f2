import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { allowBlank, createDecimalInput } from '../../domain/input/inputSchemas';
import type { PayslipFigures } from '../../domain/payslip/comparePayslip';
import { LIMITS } from '../../domain/records/limits';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { useFormatter } from '../../ui/useFormatter';
import { createHoursInput } from '../workplaces/payInputs';

/** The longest pay period is a month. */
const hoursInput = allowBlank(createHoursInput(31));

function formatOptionalHours(durationMin: number | null = null): string {
  return durationMin === null ? '' : formatHours(durationMin);
}

/** Unsaved text stays when `stored` changes, so that correcting the period loses none of it. */
export function usePayslipForm(stored: PayslipFigures | null) {
  const { decimalSign, formatDecimal } = useFormatter();
  const grossInput = createDecimalInput({ decimalSign, maximum: LIMITS.grossAmount });
  const form = useForm({
    resetOptions: { keepDirtyValues: true },
    values: {
      grossAmount: formatDecimal(stored?.grossAmount ?? ''),
      paidMin: formatOptionalHours(stored?.paidMin),
      overtimeMin: formatOptionalHours(stored?.overtimeMin),
    },
    resolver: zodResolver(
      z
        .object({ grossAmount: grossInput, paidMin: hoursInput, overtimeMin: hoursInput })
        .refine(({ paidMin, overtimeMin }) => (overtimeMin ?? 0) <= (paidMin ?? Infinity), {
          path: ['overtimeMin'],
          error: t('payslip.form.overtimeTooLong'),
        }),
    ),
  });

  const texts = useWatch({ control: form.control });
  const grossAmount = grossInput.safeParse(texts.grossAmount).data;
  /** What has been typed so far. Null until the gross is valid. */
  const typedFigures: PayslipFigures | null = grossAmount
    ? {
        grossAmount,
        paidMin: hoursInput.safeParse(texts.paidMin).data ?? null,
        overtimeMin: hoursInput.safeParse(texts.overtimeMin).data ?? null,
      }
    : null;
  return { form, typedFigures };
}
