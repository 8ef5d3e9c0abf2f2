import { toEpochMinute } from '../time/instant';
import { MINUTES_PER_DAY } from '../time/units';
import { getOffsetEndMinute, getOffsetMin } from '../time/zoneOffsets';
import type { CountedSession } from './countSessions';
import { matchPremiums, type PremiumMask } from './premiums';
import { getPeriodStartDay } from './workplaceRules';

/** Consecutive minutes of one session that agree in every other field. Days are epoch days. */
export interface Segment {
  counted: CountedSession;
  startMinute: number;
  lengthMin: number;
  localDay: number;
  workday: number;
  periodStartDay: number;
  isPaid: boolean;
  premiumMask: PremiumMask;
}

function createSegment(counted: CountedSession, startMinute: number): Segment {
  const { session, rules, policy } = counted;
  const wallMinute = startMinute + getOffsetMin(startMinute, session.timezone);
  const localDay = Math.floor(wallMinute / MINUTES_PER_DAY);
  const minuteOfDay = wallMinute - localDay * MINUTES_PER_DAY;
  const nextEdge = policy.edgeMinutes.find((edge) => edge > minuteOfDay) ?? MINUTES_PER_DAY;

  let endMinute = Math.min(
    counted.endMinute,
    startMinute + nextEdge - minuteOfDay,
    getOffsetEndMinute(startMinute, session.timezone),
  );
  let isPaid = true;
  for (const { startAt, endAt, paid } of session.breaks) {
    const breakStartMinute = toEpochMinute(startAt);
    const breakEndMinute = toEpochMinute(endAt ?? session.endAt);
    if (paid || breakEndMinute <= startMinute) continue;
    const hasStarted = breakStartMinute <= startMinute;
    if (hasStarted) isPaid = false;
    endMinute = Math.min(endMinute, hasStarted ? breakEndMinute : breakStartMinute);
  }

  const shiftedDay = minuteOfDay < (rules.workdayStartMin ?? 0) ? localDay - 1 : localDay;
  return {
    counted,
    startMinute,
    lengthMin: endMinute - startMinute,
    localDay,
    workday: rules.workdayStartMin === null ? counted.workday : shiftedDay,
    periodStartDay: getPeriodStartDay(rules, shiftedDay),
    isPaid,
    premiumMask: matchPremiums(policy.premiumMatchers, localDay, minuteOfDay),
  };
}

/** The premiums of `candidateMask` that match more than half of the paid minutes of `segments`. */
function findMajorityPremiums(segments: Segment[], candidateMask: PremiumMask): PremiumMask {
  let majorityMask = 0;
  for (let bit = 1; bit <= candidateMask; bit <<= 1) {
    if ((candidateMask & bit) === 0) continue;
    let marginMin = 0;
    for (const { isPaid, premiumMask, lengthMin } of segments) {
      if (isPaid) marginMin += premiumMask & bit ? lengthMin : -lengthMin;
    }
    if (marginMin > 0) majorityMask |= bit;
  }
  return majorityMask;
}

/** Step 2: splits a session at each break, premium edge, workday start, midnight and clock change. */
export function splitSession(counted: CountedSession): Segment[] {
  const segments: Segment[] = [];
  for (let minute = counted.startMinute; minute < counted.endMinute;) {
    const segment = createSegment(counted, minute);
    segments.push(segment);
    minute += segment.lengthMin;
  }
  const majorityMask = findMajorityPremiums(segments, counted.policy.extendsOnMajorityMask);
  return majorityMask === 0
    ? segments
    : segments.map((segment) => ({ ...segment, premiumMask: segment.premiumMask | majorityMask }));
}

export function isExemptFromOvertime({ premiumMask, counted }: Segment): boolean {
  return (premiumMask & counted.policy.replacesOvertimeMask) !== 0;
}
