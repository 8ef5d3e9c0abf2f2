import Fraction from 'fraction.js';
import { groupBy, sumBy } from '../collections';
import { getCurrencyDigits, sumDecimals } from '../pay/money';
import type { Report, SessionRow } from '../pay/report';
import type { PayLine } from '../pay/totalPay';
import type { Decimal } from '../records/fields';
import type { Session } from '../records/session';
import type { Shift } from '../records/shift';
import { getDurationMin } from '../time/instant';
import { isDateInRange, type LocalDate } from '../time/localDate';
import { toLocalDate } from '../time/zonedTime';
import { getEstimatedGross, type PayslipComparison } from './comparePayslip';
import type { PreviousRateEstimate } from './previousRate';

/** What the app knows about one workplace in one pay period. */
export interface PeriodRecords {
  report: Report;
  /** The shifts that have ended with no session, oldest first. */
  missedShifts: Shift[];
  unsavedSessions: Session[];
  previousRate: PreviousRateEstimate | null;
}

export type LikelyCause =
  | { kind: 'noRate' | 'noSessions' | 'sameHours' | 'afterTax' | 'extraPay' | 'centRounding' }
  | { kind: 'missedShifts'; count: number; shift: Shift }
  | { kind: 'unsavedSessions'; count: number; session: Session }
  /** `lines` are one premium, the overtime or the leave, at each of its rates. */
  | { kind: 'equalsLine'; lines: PayLine[] }
  | { kind: 'previousRate'; date: LocalDate; rate: Decimal }
  | { kind: 'equalsSession' | 'crossesPeriod'; row: SessionRow }
  | { kind: 'rateChange'; date: LocalDate }
  | {
      kind: 'breaksPaid' | 'breaksDeducted' | 'rounding' | 'hours' | 'overtime';
      differenceMin: number;
    };

/** Rounding both punches to a quarter of an hour moves a session's length by less than this. */
const MAX_ROUNDING_MIN = 15;

/** Payroll that rounds each line or each day can differ by this many cents, or other minor units. */
const MAX_ROUNDING_UNITS = 5;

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

function isWithinRounding(first: Decimal, second: Decimal, { pay: [pay] }: Report): boolean {
  const minorUnitsPerUnit = 10 ** (pay ? getCurrencyDigits(pay.currency) : 0);
  return new Fraction(first).sub(second).abs().mul(minorUnitsPerUnit).lte(MAX_ROUNDING_UNITS);
}

/** The parts of the estimate whose amount is what the payslip lacks. */
function listShortfallMatches(
  { report, previousRate }: PeriodRecords,
  shortfall: Decimal,
): LikelyCause[] {
  const causes: LikelyCause[] = [];
  const isShortfall = (amount: Decimal) => isWithinRounding(amount, shortfall, report);
  if (previousRate) {
    const { changeDate: date, rate, gross } = previousRate;
    const riseAmount = new Fraction(getEstimatedGross(report)).sub(gross).toString();
    if (isShortfall(riseAmount)) causes.push({ kind: 'previousRate', date, rate });
  }
  const extraLines = report.pay[0]?.lines.filter(({ kind }) => kind !== 'base') ?? [];
  const lines = [...groupBy(extraLines, ({ kind, name }) => `${kind}/${name ?? ''}`).values()].find(
    (group) => isShortfall(sumDecimals(group.map(({ amount }) => amount))),
  );
  if (lines) causes.push({ kind: 'equalsLine', lines });
  const row = report.sessionRows.findLast(({ gross }) => isShortfall(gross));
  if (row) causes.push({ kind: 'equalsSession', row });
  return causes;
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
function listBoundaryCauses({ report, previousRate }: PeriodRecords): LikelyCause[] {
  const { range, sessionRows } = report;
  const row = sessionRows.find(({ session: { startAt, endAt, timezone } }) =>
    [startAt, endAt - 1].some((instant) => !isDateInRange(toLocalDate(instant, timezone), range)),
  );
  const date = previousRate?.changeDate;
  return [
    ...(row ? [{ kind: 'crossesPeriod', row } as const] : []),
    ...(date && isDateInRange(date, range) ? [{ kind: 'rateChange', date } as const] : []),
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
  if (report.pay.length > 0 && isWithinRounding(difference, '0', report)) {
    return [{ kind: 'centRounding' }];
  }
  const matches = outcome === 'lower' ? listShortfallMatches(records, difference) : [];
  const recordGaps = listRecordGaps(records);
  const hourCauses = listHourCauses(report, comparison);
  // A match accounts for the whole difference, so the causes that only guess are left out.
  if (matches.length > 0) {
    return [...matches, ...recordGaps, ...hourCauses.filter(({ kind }) => kind !== 'sameHours')];
  }
  const causes = [...recordGaps, ...hourCauses, ...listBoundaryCauses(records)];
  if (outcome === 'higher') {
    return recordGaps.length > 0 ? causes : [...causes, { kind: 'extraPay' }];
  }
  const paidShare = 1 - Number(difference) / Number(getEstimatedGross(report));
  return paidShare < AFTER_TAX_SHARE ? [...causes, { kind: 'afterTax' }] : causes;
}
