import Fraction from 'fraction.js';
import type { Decimal } from '../records/fields';
import type { OvertimeMethod } from '../records/payPolicy';
import type { Premium } from '../records/premium';

export type PayKind = 'base' | 'premium' | 'overtime' | 'leave';

interface PricePart {
  kind: PayKind;
  /** The premium's name, else null. */
  name: string | null;
  rate: Fraction;
}

/** What one hour earns: `rate` is the sum of the rates of `parts`. */
export interface Price {
  rate: Fraction;
  parts: PricePart[];
}

function createPrice(parts: PricePart[]): Price {
  return { rate: parts.reduce((sum, { rate }) => sum.add(rate), new Fraction(0)), parts };
}

/** An unset `rate` earns 0. */
export function toFraction(rate: Decimal | null): Fraction {
  return new Fraction(rate ?? 0);
}

function findHighest(premiums: Premium[]): Premium[] {
  return premiums.sort((a, b) => Number(b.value) - Number(a.value)).slice(0, 1);
}

/** `baseRate` with the highest ordinary multiplier, the highest additive one, and each flat premium. */
export function getStraightPrice(baseRate: Fraction, premiums: readonly Premium[]): Price {
  const multipliers = premiums.filter(({ mode }) => mode === 'multiplier');
  const appliedPremiums = [
    ...findHighest(multipliers.filter(({ isAdditive }) => !isAdditive)),
    ...findHighest(multipliers.filter(({ isAdditive }) => isAdditive)),
    ...premiums.filter(({ mode }) => mode === 'flatPerHour'),
  ];
  const premiumParts = appliedPremiums.map(({ name, mode, value }): PricePart => {
    const rate = mode === 'multiplier' ? toFraction(value).sub(1).mul(baseRate) : toFraction(value);
    return { kind: 'premium', name, rate };
  });
  return createPrice([{ kind: 'base', name: null, rate: baseRate }, ...premiumParts]);
}

interface OvertimeTerms {
  baseRate: Fraction;
  straightRate: Fraction;
  multiplier: Fraction;
  getAverageRate: () => Fraction;
}

/** What an overtime hour earns above its straight rate. */
const OVERTIME_EXTRAS: Record<OvertimeMethod, (terms: OvertimeTerms) => Fraction> = {
  add: ({ baseRate, multiplier }) => baseRate.mul(multiplier.sub(1)),
  highest: ({ baseRate, straightRate, multiplier }) => {
    const extraRate = baseRate.mul(multiplier).sub(straightRate);
    return extraRate.compare(0) > 0 ? extraRate : new Fraction(0);
  },
  multiply: ({ straightRate, multiplier }) => straightRate.mul(multiplier.sub(1)),
  averageRate: ({ getAverageRate, multiplier }) => getAverageRate().mul(multiplier.sub(1)),
};

export function getOvertimePrice(
  straightPrice: Price,
  method: OvertimeMethod,
  terms: Omit<OvertimeTerms, 'straightRate'>,
): Price {
  const rate = OVERTIME_EXTRAS[method]({ ...terms, straightRate: straightPrice.rate });
  return {
    rate: straightPrice.rate.add(rate),
    parts: [...straightPrice.parts, { kind: 'overtime', name: null, rate }],
  };
}

export function getLeavePrice(baseRate: Fraction): Price {
  return createPrice([{ kind: 'leave', name: null, rate: baseRate }]);
}
