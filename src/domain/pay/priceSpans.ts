import Fraction from 'fraction.js';
import { getOrInsert, groupBy, sumBy } from '../collections';
import type { Decimal } from '../records/fields';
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

/**
 * Rational arithmetic is slow, so each distinct price is computed once, and spans with equal terms
 * share one `Price` object.
 */
function createPriceCache(segments: readonly Segment[]) {
  const straightPrices = new Map<PolicyRules, Map<Decimal | null, Map<PremiumMask, Price>>>();
  const overtimePrices = new Map<Price, Map<string, Price>>();
  const averageRates = new Map<number, Fraction>();
  let segmentsByPeriod: Map<number, Segment[]> | undefined;

  function getStraight({ policy, baseRate }: CountedSession, mask: PremiumMask): Price {
    const pricesByRate = getOrInsert(straightPrices, policy, () => new Map());
    const pricesByMask = getOrInsert(pricesByRate, baseRate, () => new Map<PremiumMask, Price>());
    return getOrInsert(pricesByMask, mask, () =>
      getStraightPrice(toFraction(baseRate), fromPremiumMask(policy.fields.premiums, mask)),
    );
  }

  /** The mean straight rate of a period. Minutes that are exempt from overtime count at base rate. */
  function computeAverageRate(periodStartDay: number): Fraction {
    segmentsByPeriod ??= groupBy(segments, (segment) => segment.periodStartDay);
    const paidSegments = segmentsByPeriod.get(periodStartDay)?.filter(({ isPaid }) => isPaid) ?? [];
    const segmentsByPrice = groupBy(paidSegments, (segment) =>
      getStraight(segment.counted, isExemptFromOvertime(segment) ? 0 : segment.premiumMask),
    );
    const sumMinutes = (items: Segment[]) => sumBy(items, ({ lengthMin }) => lengthMin);
    return [...segmentsByPrice]
      .reduce((sum, [{ rate }, items]) => sum.add(rate.mul(sumMinutes(items))), new Fraction(0))
      .div(sumMinutes(paidSegments));
  }

  return function getPrice({ segment, overtimeTier }: ClassifiedSpan): Price {
    const { counted, premiumMask, periodStartDay } = segment;
    const straightPrice = getStraight(counted, premiumMask);
    if (overtimeTier === null) return straightPrice;
    const method = counted.policy.fields.otCalculationMethod;
    const { multiplier } = overtimeTier;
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
  };
}

/** Step 4: prices `spans`. `segments` are all of their workplace's, for the average rate. */
export function priceSpans(
  spans: readonly ClassifiedSpan[],
  segments: readonly Segment[],
): PricedSpan[] {
  const getPrice = createPriceCache(segments);
  return spans.map((span) => ({
    segment: span.segment,
    startMinute: span.startMinute,
    lengthMin: span.lengthMin,
    overtimeTier: span.overtimeTier,
    price: span.segment.isPaid ? getPrice(span) : null,
  }));
}
