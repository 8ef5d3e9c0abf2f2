import Fraction from 'fraction.js';
import { getOrInsert } from '../collections';
import type { Decimal } from '../records/fields';
import { LIMITS } from '../records/limits';

/** ISO 4217's code for no currency: that of a workplace whose record is missing. */
export const UNKNOWN_CURRENCY = 'XXX';

const digitsByCurrency = new Map<string, number>();

/** The decimal places of `currency`: 2 for USD, 0 for JPY, 3 for KWD. */
export function getCurrencyDigits(currency: string): number {
  return getOrInsert(digitsByCurrency, currency, () => {
    const format = new Intl.NumberFormat('en-US', { style: 'currency', currency });
    return format.resolvedOptions().maximumFractionDigits ?? 2;
  });
}

/** `dividend / divisor`, rounded half up. Neither is negative. */
export function divideHalfUp(dividend: bigint, divisor: bigint): bigint {
  return (2n * dividend + divisor) / (2n * divisor);
}

/** `minorUnits` (cents, for 2 `digits`) as a decimal with exactly `digits` places. */
export function toDecimal(minorUnits: bigint, digits: number): Decimal {
  const text = String(minorUnits).padStart(digits + 1, '0');
  return digits === 0 ? text : `${text.slice(0, -digits)}.${text.slice(-digits)}`;
}

export function sumDecimals(decimals: readonly Decimal[]): Decimal {
  return decimals.reduce((sum, decimal) => sum.add(decimal), new Fraction(0)).toString();
}

/** For display only: an average rate can have more places than a stored decimal. */
export function toRateDecimal(rate: Fraction): Decimal {
  return rate.round(LIMITS.decimalPlaces).toString();
}

/**
 * Divides the `amount` of each of `items` by `divisor`, so that the quotients add up to their exact
 * sum rounded half up. The largest remainders round up, and the earlier item wins a tie.
 */
export function shareByLargestRemainder<Item extends { amount: bigint }>(
  items: readonly Item[],
  divisor: bigint,
): { item: Item; share: bigint }[] {
  const shares = items.map((item, index) => ({
    item,
    index,
    share: item.amount / divisor,
    remainder: item.amount % divisor,
  }));
  const inexactShares = shares.filter(({ remainder }) => remainder > 0n);
  const remainderSum = inexactShares.reduce((sum, { remainder }) => sum + remainder, 0n);
  const roundedUpCount = Number(divideHalfUp(remainderSum, divisor));
  inexactShares.sort((a, b) => {
    if (a.remainder === b.remainder) return a.index - b.index;
    return a.remainder > b.remainder ? -1 : 1;
  });
  for (const entry of inexactShares.slice(0, roundedUpCount)) entry.share += 1n;
  return shares;
}
