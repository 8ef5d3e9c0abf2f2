import { groupBy } from '../collections';
import type { OvertimeTier } from '../records/payPolicy';
import { DAYS_PER_WEEK } from '../time/units';
import { isExemptFromOvertime, type Segment } from './splitSession';
import { getPeriodStartDay, type WorkplaceRules } from './workplaceRules';

/** All or part of `segment`. `overtimeTier` is null for regular and for unpaid minutes. */
export interface ClassifiedSpan {
  segment: Segment;
  startMinute: number;
  lengthMin: number;
  overtimeTier: OvertimeTier | null;
}

/**
 * The highest of `tiers` whose threshold the minute after `countMin` exceeds, and for how many
 * minutes, at most `limitMin`, no higher tier does. `tiers` are sorted highest first.
 */
function findTier(tiers: readonly OvertimeTier[], countMin: number, limitMin: number) {
  let lengthMin = limitMin;
  // Indexed, because without a JIT `for...of` allocates an iterator and a result for each step.
  for (let index = 0; index < tiers.length; index++) {
    const tier = tiers[index];
    if (!tier) break;
    if (countMin >= tier.thresholdMin) return { tier, lengthMin };
    lengthMin = Math.min(lengthMin, tier.thresholdMin - countMin);
  }
  return { tier: null, lengthMin };
}

/** The last workday of each 7-day period in which all seven workdays have paid minutes. */
function findSeventhDays(rules: WorkplaceRules, sessionSegments: readonly Segment[][]) {
  if (!rules.hasSeventhDayTier) return new Set<number>();
  const paidSegments = sessionSegments.flat().filter(({ isPaid }) => isPaid);
  const paidWorkdays = new Set(paidSegments.map(({ workday }) => workday));
  const workdaysByPeriod = groupBy([...paidWorkdays], (day) => getPeriodStartDay(rules, day));
  const fullPeriods = [...workdaysByPeriod].filter(([, days]) => days.length === DAYS_PER_WEEK);
  return new Set(fullPeriods.map(([periodStartDay]) => periodStartDay + DAYS_PER_WEEK - 1));
}

/**
 * Step 3: splits the segments of one workplace's time-ordered sessions at each overtime threshold.
 * A minute is tested against its workday's tiers first, and only otherwise counts towards its period.
 */
export function classifyOvertime(
  rules: WorkplaceRules,
  sessionSegments: readonly Segment[][],
): ClassifiedSpan[][] {
  const seventhDays = findSeventhDays(rules, sessionSegments);
  const countsByWorkday = new Map<number, number>();
  const countsByPeriod = new Map<number, number>();

  /** Counts the minutes of `segment` from `offsetMin` up to the next change of tier. */
  function classifySpan(segment: Segment, offsetMin: number): ClassifiedSpan {
    const { workday, periodStartDay } = segment;
    const { policy } = segment.counted;
    const startMinute = segment.startMinute + offsetMin;
    if (!segment.isPaid || isExemptFromOvertime(segment)) {
      return { segment, startMinute, lengthMin: segment.lengthMin, overtimeTier: null };
    }
    const dayTiers = seventhDays.has(workday) ? policy.seventhDayTiers : policy.dayTiers;
    const dayCountMin = countsByWorkday.get(workday) ?? 0;
    let match = findTier(dayTiers, dayCountMin, segment.lengthMin - offsetMin);
    if (match.tier === null) {
      const periodCountMin = countsByPeriod.get(periodStartDay) ?? 0;
      match = findTier(policy.periodTiers, periodCountMin, match.lengthMin);
      countsByPeriod.set(periodStartDay, periodCountMin + match.lengthMin);
    }
    countsByWorkday.set(workday, dayCountMin + match.lengthMin);
    return { segment, startMinute, lengthMin: match.lengthMin, overtimeTier: match.tier };
  }

  return sessionSegments.map((segments) => {
    const spans: ClassifiedSpan[] = [];
    segments.forEach((segment) => {
      for (let offsetMin = 0; offsetMin < segment.lengthMin;) {
        const span = classifySpan(segment, offsetMin);
        spans.push(span);
        offsetMin += span.lengthMin;
      }
    });
    return spans;
  });
}
