import type { ClassifiedSpan } from './classifyOvertime';

export interface MinuteTotals {
  workedMin: number;
  unpaidBreakMin: number;
  paidMin: number;
  regularMin: number;
  overtimeMin: number;
}

export function sumMinutes(spans: readonly ClassifiedSpan[]): MinuteTotals {
  let workedMin = 0;
  let paidMin = 0;
  let overtimeMin = 0;
  for (const { segment, lengthMin, overtimeTier } of spans) {
    workedMin += lengthMin;
    if (segment.isPaid) paidMin += lengthMin;
    if (overtimeTier) overtimeMin += lengthMin;
  }
  return {
    workedMin,
    unpaidBreakMin: workedMin - paidMin,
    paidMin,
    regularMin: paidMin - overtimeMin,
    overtimeMin,
  };
}
