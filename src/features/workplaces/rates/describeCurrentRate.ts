import type { PayPolicy } from '../../../domain/records/payPolicy';
import type { LocalDate } from '../../../domain/time/localDate';
import { getPolicyOnDate, listRateChanges } from '../../../domain/workplaces/policyHistory';
import type { Formatter } from '../../../i18n/formatter';
import { t } from '../../../i18n/translate';

/** `Since 1 Oct 2026 · was $38.50`, for the stored rate that is in force on `today`. */
export function describeCurrentRate(
  history: readonly PayPolicy[],
  today: LocalDate,
  currency: string,
  { formatDate, formatRate }: Formatter,
): string {
  const rateChanges = listRateChanges(history);
  const current = getPolicyOnDate(rateChanges, today);
  if (!current.effectiveFrom) return t('workplaces.rate.base');
  const date = formatDate(current.effectiveFrom, 'dayMonthYear');
  const previousRate = rateChanges[rateChanges.indexOf(current) - 1]?.baseRate;
  return previousRate
    ? t('workplaces.rate.sinceWas', { date, rate: formatRate(previousRate, currency) })
    : t('workplaces.rate.since', { date });
}
