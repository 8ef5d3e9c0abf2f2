import { toEpochMinute } from '../time/instant';
import { MINUTES_PER_DAY } from '../time/units';
import { getOffsetEndMinute, getOffsetMin } from '../time/zoneOffsets';
import type { CountedSession } from './countSessions';
import { findSlot, type PremiumMask } from './premiums';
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

interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

/** The counted minutes of a session, as ranges that are each wholly paid or wholly unpaid. */
function splitAtBreaks({ session, startMinute, endMinute }: CountedSession) {
  const ranges: (MinuteRange & { isPaid: boolean })[] = [];
  let minute = startMinute;
  function extendTo(targetMinute: number, isPaid: boolean) {
    const rangeEndMinute = Math.min(targetMinute, endMinute);
    if (rangeEndMinute <= minute) return;
    ranges.push({ startMinute: minute, endMinute: rangeEndMinute, isPaid });
    minute = rangeEndMinute;
  }
  const unpaidBreaks = session.breaks.filter(({ paid }) => !paid);
  for (const { startAt, endAt } of unpaidBreaks.sort((a, b) => a.startAt - b.startAt)) {
    extendTo(toEpochMinute(startAt), true);
    extendTo(toEpochMinute(endAt ?? session.endAt), false);
  }
  extendTo(endMinute, true);
  return ranges;
}

function listSegments(counted: CountedSession): Segment[] {
  const { rules, policy } = counted;
  const { timezone } = counted.session;
  const segments: Segment[] = [];
  let offsetMin = 0;
  let offsetEndMinute = -Infinity;
  for (const { startMinute: firstMinute, endMinute, isPaid } of splitAtBreaks(counted)) {
    for (let startMinute = firstMinute; startMinute < endMinute;) {
      if (startMinute >= offsetEndMinute) {
        offsetMin = getOffsetMin(startMinute, timezone);
        offsetEndMinute = getOffsetEndMinute(startMinute, timezone);
      }
      const localDay = Math.floor((startMinute + offsetMin) / MINUTES_PER_DAY);
      const minuteOfDay = startMinute + offsetMin - localDay * MINUTES_PER_DAY;
      const { endMinuteOfDay, premiumMask } = findSlot(policy.getSlots(localDay), minuteOfDay);
      const lengthMin = Math.min(
        endMinuteOfDay - minuteOfDay,
        endMinute - startMinute,
        offsetEndMinute - startMinute,
      );
      const shiftedDay = minuteOfDay < (rules.workdayStartMin ?? 0) ? localDay - 1 : localDay;
      segments.push({
        counted,
        startMinute,
        lengthMin,
        localDay,
        workday: rules.workdayStartMin === null ? counted.workday : shiftedDay,
        periodStartDay: getPeriodStartDay(rules, shiftedDay),
        isPaid,
        premiumMask,
      });
      startMinute += lengthMin;
    }
  }
  return segments;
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
  const segments = listSegments(counted);
  const majorityMask = findMajorityPremiums(segments, counted.policy.extendsOnMajorityMask);
  return majorityMask === 0
    ? segments
    : segments.map((segment) => ({ ...segment, premiumMask: segment.premiumMask | majorityMask }));
}

export function isExemptFromOvertime({ premiumMask, counted }: Segment): boolean {
  return (premiumMask & counted.policy.replacesOvertimeMask) !== 0;
}
