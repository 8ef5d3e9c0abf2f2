import Fraction from 'fraction.js';
import { sumBy } from '../collections';
import type { Report, SessionRow } from '../pay/report';
import type { PayLine } from '../pay/totalPay';
import type { Decimal } from '../records/fields';
import type { PayPolicy } from '../records/payPolicy';
import type { Session } from '../records/session';
import type { Shift } from '../records/shift';
import { getDurationMin } from '../time/instant';
import { isDateInRange, type LocalDate } from '../time/localDate';
import { toLocalDate } from '../time/zonedTime';
import { listRateChanges } from '../workplaces/policyHistory';
import { getEstimatedGross, type PayslipComparison } from './comparePayslip';

/** What the app knows about one workplace in one pay period. */
export interface PeriodRecords {
  report: Report;
  /** The shifts that have ended with no session, oldest first. */
  missedShifts: Shift[];
  unsavedSessions: Session[];
  policyHistory: PayPolicy[];
}

export type LikelyCause =
  | { kind: 'noRate' | 'noSessions' | 'sameHours' | 'afterTax' | 'extraPay' }
  | { kind: 'missedShifts'; count: number; shift: Shift }
  | { kind: 'unsavedSessions'; count: number; session: Session }
  | { kind: 'equalsLine'; line: PayLine }
  | { kind: 'equalsSession' | 'crossesPeriod'; row: SessionRow }
  | { kind: 'rateChange'; date: LocalDate }
  | {
      kind: 'breaksPaid' | 'breaksDeducted' | 'rounding' | 'hours' | 'overtime';
      differenceMin: number;
    };

/** Rounding both punches to a quarter of an hour moves a session's length by less than this. */
const MAX_ROUNDING_MIN = 15;

/** A gross below this share of the estimate may be the take-home pay, typed by mistake. */
const AFTER_TAX_SHARE = 0.9;

function listRecordGaps({ report, missedShifts, unsavedSessions }: PeriodRecords): LikelyCause[] {
  const causes: LikelyCause[] = [];
  const [shift] = missedShifts;
  const [session] = unsavedSessions;
  if (report.missingRateWorkplaceIds.length > 0) causes.push({ kind: 'noRate' });
  if (shift) causes.push({ kind: 'missedShifts', count: missedShifts.length, shift });
  if (session) causes.push({ kind: 'unsavedSessions', count: unsavedSessions.length, session });
  const isEmpty = report.sessionRows.length + report.leaveRows.length === 0;
  return isEmpty && causes.length === 0 ? [{ kind: 'noSessions' }] : causes;
}

/** The parts of the estimate whose amount is exactly what the payslip lacks. */
function listExactMatches({ pay, sessionRows }: Report, shortfall: Decimal): LikelyCause[] {
  const isShortfall = (amount: Decimal) => new Fraction(amount).equals(shortfall);
  const line = pay[0]?.lines.find(({ kind, amount }) => kind !== 'base' && isShortfall(amount));
  const row = sessionRows.findLast(({ gross }) => isShortfall(gross));
  return [
    ...(line ? [{ kind: 'equalsLine', line } as const] : []),
    ...(row ? [{ kind: 'equalsSession', row } as const] : []),
  ];
}

function explainPaidHours({ totals, sessionRows }: Report, differenceMin: number): LikelyCause {
  const paidBreaks = sessionRows.flatMap(({ session }) =>
    session.breaks.filter(({ paid }) => paid),
  );
  const paidBreakMin = sumBy(paidBreaks, ({ startAt, endAt }) =>
    getDurationMin({ startAt, endAt: endAt ?? startAt }),
  );
  if (differenceMin === totals.unpaidBreakMin) return { kind: 'breaksPaid', differenceMin };
  if (differenceMin === -paidBreakMin) return { kind: 'breaksDeducted', differenceMin };
  const isSmall = Math.abs(differenceMin) < (MAX_ROUNDING_MIN * sessionRows.length) / 2;
  return { kind: isSmall ? 'rounding' : 'hours', differenceMin };
}

function listHourCauses(report: Report, comparison: PayslipComparison): LikelyCause[] {
  const { paidDifferenceMin, overtimeDifferenceMin } = comparison;
  const causes: LikelyCause[] = [];
  if (paidDifferenceMin) causes.push(explainPaidHours(report, paidDifferenceMin));
  if (overtimeDifferenceMin)
    causes.push({ kind: 'overtime', differenceMin: overtimeDifferenceMin });
  return paidDifferenceMin === 0 && causes.length === 0 ? [{ kind: 'sameHours' }] : causes;
}

/** What payroll may have put in another period than the app does. */
function listBoundaryCauses({ report, policyHistory }: PeriodRecords): LikelyCause[] {
  const { range, sessionRows } = report;
  const row = sessionRows.find(({ session: { startAt, endAt, timezone } }) =>
    [startAt, endAt - 1].some((instant) => !isDateInRange(toLocalDate(instant, timezone), range)),
  );
  const date = listRateChanges(policyHistory)
    .map(({ effectiveFrom }) => effectiveFrom)
    .find((effectiveFrom) => effectiveFrom && isDateInRange(effectiveFrom, range));
  return [
    ...(row ? [{ kind: 'crossesPeriod', row } as const] : []),
    ...(date ? [{ kind: 'rateChange', date } as const] : []),
  ];
}

/** The possible reasons for a difference in gross, the best supported first. */
export function listLikelyCauses(
  records: PeriodRecords,
  comparison: PayslipComparison,
): LikelyCause[] {
  const { report } = records;
  const { outcome, difference } = comparison;
  if (outcome === 'equal') return [];
  const exactMatches = outcome === 'lower' ? listExactMatches(report, difference) : [];
  const recordGaps = listRecordGaps(records);
  const causes = [
    ...exactMatches,
    ...recordGaps,
    ...listHourCauses(report, comparison),
    ...listBoundaryCauses(records),
  ];
  if (outcome === 'higher')
    return recordGaps.length > 0 ? causes : [...causes, { kind: 'extraPay' }];
  const paidShare = 1 - Number(difference) / Number(getEstimatedGross(report));
  const mayBeAfterTax = exactMatches.length === 0 && paidShare < AFTER_TAX_SHARE;
  return mayBeAfterTax ? [...causes, { kind: 'afterTax' }] : causes;
}
