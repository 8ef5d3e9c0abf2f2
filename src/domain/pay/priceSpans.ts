import Fraction from 'fraction.js';
import { getOrInsert, groupBy, sumBy } from '../collections';
import type { Decimal } from '../records/fields';
import type { OvertimeTier } from '../records/payPolicy';
import type { ClassifiedSpan } from './classifyOvertime';
import type { CountedSession } from './countSessions';
import { fromPremiumMask, type PremiumMask } from './premiums';
import { getOvertimePrice, getStraightPrice, toFraction, type Price } from './prices';
import { isExemptFromOvertime, type Segment } from './splitSession';
import type { PolicyRules } from './workplaceRules';

/** `price` is null for an unpaid break. */
export interface PricedSpan extends ClassifiedSpan {
  price: Price | null;
}

type PricesByMask = Map<PremiumMask, Price>;

/**
 * Rational arithmetic is slow, so each distinct price is computed once, and spans with equal terms
 * share one `Price` object.
 */
function createPriceCache(sessionSegments: readonly Segment[][]) {
  const straightPrices = new Map<PolicyRules, Map<Decimal | null, PricesByMask>>();
  const overtimePrices = new Map<Price, Map<string, Price>>();
  const averageRates = new Map<number, Fraction>();
  let segmentsByPeriod: Map<number, Segment[]> | undefined;

  function getPricesByMask({ policy, baseRate }: CountedSession) {
    const pricesByRate = getOrInsert(
      straightPrices,
      policy,
      () => new Map<Decimal | null, PricesByMask>(),
    );
    return getOrInsert(pricesByRate, baseRate, (): PricesByMask => new Map());
  }

  function getStraight(counted: CountedSession, mask: PremiumMask): Price {
    const { policy, baseRate } = counted;
    return getOrInsert(getPricesByMask(counted), mask, () =>
      getStraightPrice(toFraction(baseRate), fromPremiumMask(policy.fields.premiums, mask)),
    );
  }

  /** The mean straight rate of a period. Minutes that are exempt from overtime count at base rate. */
  function computeAverageRate(periodStartDay: number): Fraction {
    segmentsByPeriod ??= groupBy(sessionSegments.flat(), (segment) => segment.periodStartDay);
    const paidSegments = segmentsByPeriod.get(periodStartDay)?.filter(({ isPaid }) => isPaid) ?? [];
    const segmentsByPrice = groupBy(paidSegments, (segment) =>
      getStraight(segment.counted, isExemptFromOvertime(segment) ? 0 : segment.premiumMask),
    );
    const sumMinutes = (items: Segment[]) => sumBy(items, ({ lengthMin }) => lengthMin);
    return [...segmentsByPrice]
      .reduce((sum, [{ rate }, items]) => sum.add(rate.mul(sumMinutes(items))), new Fraction(0))
      .div(sumMinutes(paidSegments));
  }

  function getOvertime(segment: Segment, straightPrice: Price, { multiplier }: OvertimeTier) {
    const { counted, periodStartDay } = segment;
    const method = counted.policy.fields.otCalculationMethod;
    const key = method === 'averageRate' ? `${multiplier}/${periodStartDay}` : multiplier;
    const pricesByKey = getOrInsert(overtimePrices, straightPrice, () => new Map<string, Price>());
    return getOrInsert(pricesByKey, key, () =>
      getOvertimePrice(straightPrice, method, {
        baseRate: toFraction(counted.baseRate),
        multiplier: toFraction(multiplier),
        getAverageRate: () =>
          getOrInsert(averageRates, periodStartDay, () => computeAverageRate(periodStartDay)),
      }),
    );
  }

  return { getPricesByMask, getStraight, getOvertime };
}

/**
 * Step 4: returns a function that prices the spans of one session. `sessionSegments` are those of
 * all sessions of its workplace, for the average rate.
 */
export function createSpanPricer(sessionSegments: readonly Segment[][]) {
  const { getPricesByMask, getStraight, getOvertime } = createPriceCache(sessionSegments);
  return function priceSpans(counted: CountedSession, spans: ClassifiedSpan[]): PricedSpan[] {
    const knownPrices = getPricesByMask(counted);
    return spans.map(({ segment, startMinute, lengthMin, overtimeTier }) => {
      const { premiumMask, isPaid } = segment;
      const straight = knownPrices.get(premiumMask) ?? getStraight(counted, premiumMask);
      const price = overtimeTier ? getOvertime(segment, straight, overtimeTier) : straight;
      return { segment, startMinute, lengthMin, overtimeTier, price: isPaid ? price : null };
    });
  };
}
