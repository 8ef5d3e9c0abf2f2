import type { OvertimeTier } from '../records/payPolicy';
import { DAYS_PER_WEEK } from '../time/units';
import { isExemptFromOvertime, type Segment } from './splitSession';
import { getPeriodStartDay } from './workplaceRules';

/** All or part of `segment`. `overtimeTier` is null for regular and for unpaid minutes. */
export interface ClassifiedSpan {
  segment: Segment;
  startMinute: number;
  lengthMin: number;
  overtimeTier: OvertimeTier | null;
}

/** The first of `tiers` whose threshold the minute after `countMin` exceeds. */
function findExceededTier(tiers: readonly OvertimeTier[], countMin: number): OvertimeTier | null {
  return tiers.find(({ thresholdMin }) => countMin >= thresholdMin) ?? null;
}

/** How many minutes after `countMin` reach the next threshold of `tiers`, at most `limitMin`. */
function getMinutesToThreshold(tiers: readonly OvertimeTier[], countMin: number, limitMin: number) {
  return tiers.reduce(
    (minutes, { thresholdMin }) =>
      thresholdMin > countMin ? Math.min(minutes, thresholdMin - countMin) : minutes,
    limitMin,
  );
}

function getDayTiers({ counted, workday }: Segment, paidWorkdays: ReadonlySet<number>) {
  const { rules, policy } = counted;
  if (policy.seventhDayTiers.length === 0 || rules.periodDays !== DAYS_PER_WEEK) {
    return policy.dayTiers;
  }
  const periodStartDay = getPeriodStartDay(rules, workday);
  const isSeventhDay =
    workday === periodStartDay + DAYS_PER_WEEK - 1 &&
    [0, 1, 2, 3, 4, 5].every((dayIndex) => paidWorkdays.has(periodStartDay + dayIndex));
  return isSeventhDay ? policy.seventhDayTiers : policy.dayTiers;
}

/**
 * Step 3: splits the time-ordered `segments` of one workplace at each overtime threshold. A minute
 * is tested against its workday's tiers first, and only otherwise counts towards its period.
 */
export function classifyOvertime(segments: readonly Segment[]): ClassifiedSpan[] {
  const paidWorkdays = new Set(segments.filter(({ isPaid }) => isPaid).map((item) => item.workday));
  const countsByWorkday = new Map<number, number>();
  const countsByPeriod = new Map<number, number>();

  function classifySpan(segment: Segment, startMinute: number, limitMin: number): ClassifiedSpan {
    if (!segment.isPaid || isExemptFromOvertime(segment)) {
      return { segment, startMinute, lengthMin: limitMin, overtimeTier: null };
    }
    const dayTiers = getDayTiers(segment, paidWorkdays);
    const dayCountMin = countsByWorkday.get(segment.workday) ?? 0;
    let lengthMin = getMinutesToThreshold(dayTiers, dayCountMin, limitMin);
    let overtimeTier = findExceededTier(dayTiers, dayCountMin);
    if (overtimeTier === null) {
      const { periodTiers } = segment.counted.policy;
      const periodCountMin = countsByPeriod.get(segment.periodStartDay) ?? 0;
      lengthMin = getMinutesToThreshold(periodTiers, periodCountMin, lengthMin);
      overtimeTier = findExceededTier(periodTiers, periodCountMin);
      countsByPeriod.set(segment.periodStartDay, periodCountMin + lengthMin);
    }
    countsByWorkday.set(segment.workday, dayCountMin + lengthMin);
    return { segment, startMinute, lengthMin, overtimeTier };
  }

  const spans: ClassifiedSpan[] = [];
  for (const segment of segments) {
    for (let offsetMin = 0; offsetMin < segment.lengthMin;) {
      const { startMinute, lengthMin } = segment;
      const span = classifySpan(segment, startMinute + offsetMin, lengthMin - offsetMin);
      spans.push(span);
      offsetMin += span.lengthMin;
    }
  }
  return spans;
}
