import { createDecimalInput, createDurationInput } from '../../domain/input/inputSchemas';
import { LIMITS } from '../../domain/records/limits';
import { MINUTES_PER_DAY } from '../../domain/time/units';
import { t } from '../../i18n/translate';

export function createRateInput(decimalSign: string) {
  return createDecimalInput({ decimalSign, maximum: LIMITS.hourlyRate });
}

/** Any higher number is a percentage that was typed in place of a multiplier, such as 25 or 150. */
const MAX_TYPED_MULTIPLIER = 9;

export function createMultiplierInput(decimalSign: string) {
  return createDecimalInput({ decimalSign, maximum: Infinity }).refine(
    (value) => Number(value) >= 1 && Number(value) <= MAX_TYPED_MULTIPLIER,
    t('workplaces.overtime.multiplierOutOfRange', { maximum: MAX_TYPED_MULTIPLIER }),
  );
}

/** A number of hours that fits in `dayCount` days, as minutes. */
export function createHoursInput(dayCount: number) {
  return createDurationInput({ defaultUnit: 'hours', maximumMin: dayCount * MINUTES_PER_DAY });
}
