import { getOrInsert } from '../collections';
import type { Premium } from '../records/premium';
import { getEpochDayWeekday, toEpochDay } from '../time/localDate';
import { toMinuteOfDay } from '../time/localTime';
import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '../time/units';

/** A set of one policy's premiums: bit `i` stands for `premiums[i]`. A policy has at most 20. */
export type PremiumMask = number;

/** Whether a premium applies at a local date and time. */
type PremiumMatcher = (epochDay: number, minuteOfDay: number) => boolean;

export function toPremiumMask<Item>(
  premiums: readonly Item[],
  isIncluded: (premium: Item) => boolean,
): PremiumMask {
  return premiums.reduce((mask, item, index) => (isIncluded(item) ? mask | (1 << index) : mask), 0);
}

export function fromPremiumMask(premiums: readonly Premium[], mask: PremiumMask): Premium[] {
  return premiums.filter((_, index) => (mask & (1 << index)) !== 0);
}

/** The minutes of the day at which the window of `premium` opens and closes. */
function getWindowEdges({ windowStart, windowEnd }: Premium): [number, number] {
  return [toMinuteOfDay(windowStart ?? '00:00'), toMinuteOfDay(windowEnd ?? '00:00')];
}

export function createPremiumMatcher(premium: Premium): PremiumMatcher {
  if (premium.kind === 'dates') {
    const epochDays = new Set(premium.dates?.map(toEpochDay));
    return (epochDay) => epochDays.has(epochDay);
  }
  const weekdays = premium.weekdays ?? [];
  const isListedDay = (epochDay: number) => weekdays.includes(getEpochDayWeekday(epochDay));
  if (premium.kind === 'weekday') return isListedDay;

  const opensOn = weekdays.length === 0 ? () => true : isListedDay;
  const [startMin, endMin] = getWindowEdges(premium);
  if (startMin < endMin) {
    return (epochDay, minute) => minute >= startMin && minute < endMin && opensOn(epochDay);
  }
  return (epochDay, minute) =>
    minute >= startMin ? opensOn(epochDay) : minute < endMin && opensOn(epochDay - 1);
}

/** Minutes of a day, up to `endMinuteOfDay`, in which the matching premiums do not change. */
export interface DaySlot {
  endMinuteOfDay: number;
  premiumMask: PremiumMask;
}

/**
 * Returns a function that gives the slots of a local date, in time order. A slot also ends at
 * `extraEdge`. Slots are computed once for each weekday, and once for each date of a premium.
 */
export function createSlotLookup(premiums: readonly Premium[], extraEdge: number) {
  const matchers = premiums.map(createPremiumMatcher);
  const windowEdges = premiums.filter(({ kind }) => kind === 'timeWindow').flatMap(getWindowEdges);
  const edges = [...new Set([...windowEdges, extraEdge, MINUTES_PER_DAY])]
    .filter((edge) => edge > 0)
    .sort((a, b) => a - b);
  const listedDays = new Set(premiums.flatMap(({ dates }) => dates ?? []).map(toEpochDay));
  const slotsByKey = new Map<number, DaySlot[]>();

  function listSlots(epochDay: number): DaySlot[] {
    return edges.map((edge) => ({
      endMinuteOfDay: edge,
      premiumMask: toPremiumMask(matchers, (isMatch) => isMatch(epochDay, edge - 1)),
    }));
  }

  return function getSlots(epochDay: number): DaySlot[] {
    // A listed day is at least that of `LIMITS.minDate`, so it never equals a remainder.
    const key = listedDays.has(epochDay) ? epochDay : epochDay % DAYS_PER_WEEK;
    return slotsByKey.get(key) ?? getOrInsert(slotsByKey, key, () => listSlots(epochDay));
  };
}

export function findSlot(slots: readonly DaySlot[], minuteOfDay: number): DaySlot {
  const slot = slots.find(({ endMinuteOfDay }) => minuteOfDay < endMinuteOfDay);
  if (!slot) throw new RangeError(`minuteOfDay ${minuteOfDay} exceeds the day`);
  return slot;
}
