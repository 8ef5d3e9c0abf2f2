import type { Premium } from '../records/premium';
import { getEpochDayWeekday, toEpochDay } from '../time/localDate';
import { toMinuteOfDay } from '../time/localTime';

/** A set of one policy's premiums: bit `i` stands for `premiums[i]`. A policy has at most 20. */
export type PremiumMask = number;

/** Whether a premium applies at a local date and time. */
export type PremiumMatcher = (epochDay: number, minuteOfDay: number) => boolean;

export function toPremiumMask(
  premiums: readonly Premium[],
  isIncluded: (premium: Premium) => boolean,
): PremiumMask {
  return premiums.reduce((mask, item, index) => (isIncluded(item) ? mask | (1 << index) : mask), 0);
}

export function fromPremiumMask(premiums: readonly Premium[], mask: PremiumMask): Premium[] {
  return premiums.filter((_, index) => (mask & (1 << index)) !== 0);
}

/** The minutes of the day at which the window of `premium` opens and closes. */
export function getWindowEdges({ windowStart, windowEnd }: Premium): [number, number] {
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

export function matchPremiums(
  matchers: readonly PremiumMatcher[],
  epochDay: number,
  minuteOfDay: number,
): PremiumMask {
  let mask = 0;
  for (let index = 0; index < matchers.length; index++) {
    if (matchers[index]?.(epochDay, minuteOfDay)) mask |= 1 << index;
  }
  return mask;
}
