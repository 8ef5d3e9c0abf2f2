import { sumBy } from '../collections';
import type { ClassifiedSpan } from './classifyOvertime';

export interface MinuteTotals {
  workedMin: number;
  unpaidBreakMin: number;
  paidMin: number;
  regularMin: number;
  overtimeMin: number;
}

function toMinuteTotals(workedMin: number, paidMin: number, overtimeMin: number): MinuteTotals {
  return {
    workedMin,
    unpaidBreakMin: workedMin - paidMin,
    paidMin,
    regularMin: paidMin - overtimeMin,
    overtimeMin,
  };
}

export function sumMinutes(spans: readonly ClassifiedSpan[]): MinuteTotals {
  let workedMin = 0;
  let paidMin = 0;
  let overtimeMin = 0;
  spans.forEach(({ segment, lengthMin, overtimeTier }) => {
    workedMin += lengthMin;
    if (segment.isPaid) paidMin += lengthMin;
    if (overtimeTier) overtimeMin += lengthMin;
  });
  return toMinuteTotals(workedMin, paidMin, overtimeMin);
}

export function sumRowMinutes(rows: readonly { minutes: MinuteTotals }[]): MinuteTotals {
  return toMinuteTotals(
    sumBy(rows, ({ minutes }) => minutes.workedMin),
    sumBy(rows, ({ minutes }) => minutes.paidMin),
    sumBy(rows, ({ minutes }) => minutes.overtimeMin),
  );
}

/** The spans of `sessions` lie in the `dayCount` epoch days that start with `fromDay`. */
export function sumMinutesByDay(
  sessions: readonly { spans: readonly ClassifiedSpan[] }[],
  fromDay: number,
  dayCount: number,
) {
  const paidMinByDay = new Array<number>(dayCount).fill(0);
  const overtimeMinByDay = paidMinByDay.slice();
  function addSpan({ segment, lengthMin, overtimeTier }: ClassifiedSpan) {
    const index = segment.localDay - fromDay;
    if (segment.isPaid) paidMinByDay[index] = (paidMinByDay[index] ?? 0) + lengthMin;
    if (overtimeTier) overtimeMinByDay[index] = (overtimeMinByDay[index] ?? 0) + lengthMin;
  }
  for (const { spans } of sessions) spans.forEach(addSpan);
  return { paidMinByDay, overtimeMinByDay };
}
