import Fraction from 'fraction.js';
import { toRateDecimal } from '../../domain/pay/money';
import type { Decimal } from '../../domain/records/fields';
import type { Formatter } from '../../i18n/formatter';
import { t } from '../../i18n/translate';

/** `× 1.5` */
export function formatMultiplier(multiplier: Decimal, { formatDecimal }: Formatter): string {
  return t('workplaces.multiplier', { multiplier: formatDecimal(multiplier) });
}

/** `$40.00`, or the words for a rate that is not set. */
export function formatBaseRate(rate: Decimal | null, currency: string, formatter: Formatter) {
  return rate === null ? t('workplaces.list.noRate') : formatter.formatRate(rate, currency);
}

/** `× 1.5 · $60.00/h`, or without a `baseRate` only the multiplier. */
export function formatMultipliedRate(
  multiplier: Decimal,
  baseRate: Decimal | null,
  currency: string,
  formatter: Formatter,
): string {
  const multiplierText = formatMultiplier(multiplier, formatter);
  if (baseRate === null) return multiplierText;
  const rate = formatter.formatRate(
    toRateDecimal(new Fraction(baseRate).mul(multiplier)),
    currency,
  );
  return `${multiplierText} · ${t('workplaces.ratePerHour', { rate })}`;
}
