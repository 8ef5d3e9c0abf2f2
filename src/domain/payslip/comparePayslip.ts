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
  /** The payslip's minutes less the recorded ones. Null when the payslip's are not given. */
  paidDifferenceMin: number | null;
  overtimeDifferenceMin: number | null;
}

/** `report` covers one workplace, so it has at most one currency. */
export function getEstimatedGross(report: Report): Decimal {
  return report.pay[0]?.gross ?? '0';
}

/** A payslip's hours may or may not include paid leave, so the closer reading is taken. */
function getPaidDifferenceMin(paidMin: number, { totals }: Report): number {
  const withoutLeaveMin = paidMin - totals.paidMin;
  const withLeaveMin = withoutLeaveMin - totals.paidLeaveMin;
  return Math.abs(withLeaveMin) < Math.abs(withoutLeaveMin) ? withLeaveMin : withoutLeaveMin;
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
  return {
    outcome: difference.equals(0) ? 'equal' : direction,
    difference: difference.abs().toString(),
    paidDifferenceMin: paidMin === null ? null : getPaidDifferenceMin(paidMin, report),
    overtimeDifferenceMin: overtimeMin === null ? null : overtimeMin - report.totals.overtimeMin,
  };
}
