import { createPremiumMatcher } from '../pay/premiums';
import type { Premium } from '../records/premium';
import type { DayInterval } from '../time/dayInterval';
import { getEpochDayWeekday, type Weekday } from '../time/localDate';
import { toMinuteOfDay } from '../time/localTime';
import { MINUTES_PER_DAY } from '../time/units';

/** The parts of `weekday` in which a `weekday` or `timeWindow` premium applies. */
export function listCoveredIntervals(premium: Premium, weekday: Weekday): DayInterval[] {
  const matchesMinute = createPremiumMatcher(premium);
  const epochDay = weekday - getEpochDayWeekday(0);
  const edgeTimes = ['00:00', premium.windowStart ?? '00:00', premium.windowEnd ?? '00:00'];
  const edges = [...new Set(edgeTimes)].sort().map(toMinuteOfDay);
  return edges
    .map((startMin, index) => ({ startMin, endMin: edges[index + 1] ?? MINUTES_PER_DAY }))
    .filter(({ startMin }) => matchesMinute(epochDay, startMin));
}
