import { createDecimalInput, createDurationInput } from '../../domain/input/inputSchemas';
import { LIMITS } from '../../domain/records/limits';
import { MINUTES_PER_DAY } from '../../domain/time/units';
import { t } from '../../i18n/translate';

export function createRateInput(decimalSign: string) {
  return createDecimalInput({ decimalSign, maximum: LIMITS.hourlyRate });
}

export function createMultiplierInput(decimalSign: string) {
  return createDecimalInput({ decimalSign, maximum: LIMITS.multiplier }).refine(
    (value) => Number(value) >= 1,
    t('workplaces.overtime.multiplierTooSmall'),
  );
}

/** A number of hours that fits in `dayCount` days, as minutes. */
export function createHoursInput(dayCount: number) {
  return createDurationInput({ defaultUnit: 'hours', maximumMin: dayCount * MINUTES_PER_DAY });
}
