import type { Decimal } from '../records/fields';
import type { OvertimeTier } from '../records/payPolicy';
import type { Session } from '../records/session';
import type { Instant, InstantRange } from '../time/instant';
import { MS_PER_MINUTE } from '../time/units';
import { sumMinutes, type MinuteTotals } from './minuteTotals';
import { toRateDecimal } from './money';
import { includeSession, type PayInput } from './payInput';
import { priceSessions } from './priceSessions';
import type { PricedSpan } from './priceSpans';
import { totalPay, type PayLine } from './totalPay';

/** Consecutive minutes that earn one rate, for one reason. */
export interface PayInterval extends InstantRange {
  /** The whole hourly rate, premiums and overtime included. Null in an unpaid break. */
  rate: Decimal | null;
  premiumNames: string[];
  /** The threshold that made these minutes overtime, else null. */
  overtimeTier: OvertimeTier | null;
}

/** `startAt` and `endAt` are as counted: rounded, and without minutes of an earlier session. */
export interface SessionEstimate extends InstantRange {
  minutes: MinuteTotals;
  /** Rounded on its own, so it can differ by one minor unit from the session's report row. */
  gross: Decimal;
  currency: string;
  isRateMissing: boolean;
  lines: PayLine[];
  /** They cover the session from `startAt` to `endAt`, in time order. */
  intervals: PayInterval[];
}

function toInterval({ startMinute, lengthMin, price, overtimeTier }: PricedSpan): PayInterval {
  return {
    startAt: startMinute * MS_PER_MINUTE,
    endAt: (startMinute + lengthMin) * MS_PER_MINUTE,
    rate: price && toRateDecimal(price.rate),
    premiumNames: price?.parts.flatMap(({ name }) => name ?? []) ?? [],
    overtimeTier,
  };
}

function mergeIntervals(intervals: PayInterval[]): PayInterval[] {
  const merged: PayInterval[] = [];
  for (const interval of intervals) {
    const previous = merged.at(-1);
    const isContinuation =
      previous?.rate === interval.rate &&
      previous.overtimeTier === interval.overtimeTier &&
      previous.premiumNames.join() === interval.premiumNames.join();
    if (isContinuation) previous.endAt = interval.endAt;
    else merged.push(interval);
  }
  return merged;
}

/** Prices `session` as if it were saved at `now`, replacing its stored version in `input`. */
export function estimateSession(input: PayInput, session: Session, now: Instant): SessionEstimate {
  const { workplaceId } = session;
  const sessions = input.sessions.filter((other) => other.workplaceId === workplaceId);
  const priced = priceSessions(includeSession({ ...input, sessions }, session, now)).find(
    ({ counted }) => counted.session.id === session.id,
  );
  if (!priced) throw new Error(`session "${session.id}" is missing from the priced sessions`);
  const { counted, spans } = priced;
  const { gross, currency, lines } = totalPay([{ workplaceId, spans }], counted.rules.currency).pay;
  return {
    startAt: counted.startMinute * MS_PER_MINUTE,
    endAt: counted.endMinute * MS_PER_MINUTE,
    minutes: sumMinutes(spans),
    gross,
    currency,
    isRateMissing: counted.baseRate === null,
    lines,
    intervals: mergeIntervals(spans.map(toInterval)),
  };
}
