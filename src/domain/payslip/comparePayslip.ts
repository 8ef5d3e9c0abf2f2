import Fraction from 'fraction.js';
import { getCurrencyDigits } from '../pay/money';
import type { Report } from '../pay/report';
import type { Decimal } from '../records/fields';
import type { Payslip } from '../records/payslip';

export type PayslipFigures = Pick<Payslip, 'grossAmount' | 'paidMin' | 'overtimeMin'>;

export interface PayslipComparison {
  /** How the payslip's gross compares with the estimate. */
  outcome: 'equal' | 'lower' | 'higher';
  /** The distance between the two, rounded to the currency's digits. */
  difference: Decimal;
  /** The paid leave that the payslip's paid minutes are taken to include. */
  includedLeaveMin: number;
  /** The payslip's minutes less the recorded ones. Null when the payslip's are not given. */
  paidDifferenceMin: number | null;
  overtimeDifferenceMin: number | null;
}

/** `report` covers one workplace, so it has at most one currency. */
export function getEstimatedGross(report: Report): Decimal {
  return report.pay[0]?.gross ?? '0';
}

/** A payslip's hours may or may not include paid leave, so the closer reading is taken. */
function getIncludedLeaveMin(paidMin: number, { totals }: Report): number {
  return paidMin > totals.paidMin + totals.paidLeaveMin / 2 ? totals.paidLeaveMin : 0;
}

export function comparePayslip(
  { grossAmount, paidMin, overtimeMin }: PayslipFigures,
  report: Report,
  currency: string,
): PayslipComparison {
  const difference = new Fraction(grossAmount)
    .round(getCurrencyDigits(currency))
    .sub(getEstimatedGross(report));
  const direction = difference.lt(0) ? 'lower' : 'higher';
  const includedLeaveMin = getIncludedLeaveMin(paidMin ?? 0, report);
  return {
    outcome: difference.equals(0) ? 'equal' : direction,
    difference: difference.abs().toString(),
    includedLeaveMin,
    paidDifferenceMin: paidMin === null ? null : paidMin - report.totals.paidMin - includedLeaveMin,
    overtimeDifferenceMin: overtimeMin === null ? null : overtimeMin - report.totals.overtimeMin,
  };
}
