import { createPremiumMatcher, getWindowEdges } from '../pay/premiums';
import type { Premium } from '../records/premium';
import { getEpochDayWeekday, type Weekday } from '../time/localDate';
import { MINUTES_PER_DAY } from '../time/units';

/** Minutes of the day. Includes `startMin` and excludes `endMin`. */
interface DayInterval {
  startMin: number;
  endMin: number;
}

/** The parts of `weekday` in which a `weekday` or `timeWindow` premium applies. */
export function listCoveredIntervals(premium: Premium, weekday: Weekday): DayInterval[] {
  const matchesMinute = createPremiumMatcher(premium);
  const epochDay = weekday - getEpochDayWeekday(0);
  const edges = [...new Set([0, ...getWindowEdges(premium)])].sort((a, b) => a - b);
  return edges
    .map((startMin, index) => ({ startMin, endMin: edges[index + 1] ?? MINUTES_PER_DAY }))
    .filter(({ startMin }) => matchesMinute(epochDay, startMin));
}
