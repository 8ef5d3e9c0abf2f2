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
  | { kind: 'equalsLine'; lines: PayLine[]; amount: Decimal }
  /** `amount` is the gross at `rate`. */
  | { kind: 'previousRate'; date: LocalDate; rate: Decimal; amount: Decimal }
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

function getDistance(first: Decimal, second: Decimal): Fraction {
  return new Fraction(first).sub(second).abs();
}

function isWithinRounding(first: Decimal, second: Decimal, { pay: [pay] }: Report): boolean {
  const minorUnitsPerUnit = 10 ** (pay ? getCurrencyDigits(pay.currency) : 0);
  return getDistance(first, second).mul(minorUnitsPerUnit).lte(MAX_ROUNDING_UNITS);
}

/** The item whose `amount` is nearest to `shortfall`, within rounding. The first wins a tie. */
function findNearest<Item extends { amount: Decimal }>(
  items: readonly Item[],
  shortfall: Decimal,
  report: Report,
): Item | undefined {
  return items
    .filter(({ amount }) => isWithinRounding(amount, shortfall, report))
    .sort((a, b) => getDistance(a.amount, shortfall).compare(getDistance(b.amount, shortfall)))[0];
}

function isCrossingPeriod({ session }: SessionRow, { range }: Report): boolean {
  return [session.startAt, session.endAt - 1].some(
    (instant) => !isDateInRange(toLocalDate(instant, session.timezone), range),
  );
}

function matchPreviousRate(
  { report, previousRate }: PeriodRecords,
  shortfall: Decimal,
): LikelyCause | null {
  if (!previousRate) return null;
  const { changeDate: date, rate, gross } = previousRate;
  const riseAmount = new Fraction(getEstimatedGross(report)).sub(gross).toString();
  return isWithinRounding(riseAmount, shortfall, report)
    ? { kind: 'previousRate', date, rate, amount: gross }
    : null;
}

function matchLines(report: Report, shortfall: Decimal): LikelyCause | null {
  const extraLines = report.pay[0]?.lines.filter(({ kind }) => kind !== 'base') ?? [];
  const groups = [...groupBy(extraLines, ({ kind, name }) => `${kind}/${name ?? ''}`).values()].map(
    (lines) => ({ lines, amount: sumDecimals(lines.map(({ amount }) => amount)) }),
  );
  const group = findNearest(groups, shortfall, report);
  return group ? { kind: 'equalsLine', ...group } : null;
}

/** The part of a session that crosses the period is more likely on another payslip than unpaid. */
function matchSession(report: Report, shortfall: Decimal): LikelyCause | null {
  const latestFirst = report.sessionRows.map((row) => ({ row, amount: row.gross })).reverse();
  const row = findNearest(latestFirst, shortfall, report)?.row;
  if (!row) return null;
  return { kind: isCrossingPeriod(row, report) ? 'crossesPeriod' : 'equalsSession', row };
}

/** The parts of the estimate whose amount is what a lower payslip lacks. */
function listShortfallMatches(
  records: PeriodRecords,
  { difference, paidDifferenceMin }: PayslipComparison,
): LikelyCause[] {
  const mayLackHours = paidDifferenceMin === null || paidDifferenceMin < 0;
  return [
    matchPreviousRate(records, difference),
    matchLines(records.report, difference),
    mayLackHours ? matchSession(records.report, difference) : null,
  ].filter((cause) => cause !== null);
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
  const row = report.sessionRows.find((sessionRow) => isCrossingPeriod(sessionRow, report));
  const date = previousRate?.changeDate;
  return [
    ...(row ? [{ kind: 'crossesPeriod', row } as const] : []),
    ...(date && isDateInRange(date, report.range) ? [{ kind: 'rateChange', date } as const] : []),
  ];
}

function listShortfallCauses(
  records: PeriodRecords,
  comparison: PayslipComparison,
  hourCauses: LikelyCause[],
): LikelyCause[] {
  const matches = listShortfallMatches(records, comparison);
  // A match accounts for the whole difference, so the causes that only guess are left out.
  if (matches.length > 0) {
    return [...matches, ...hourCauses.filter(({ kind }) => kind !== 'sameHours')];
  }
  const causes = [...hourCauses, ...listBoundaryCauses(records)];
  const paidShare = 1 - Number(comparison.difference) / Number(getEstimatedGross(records.report));
  return paidShare < AFTER_TAX_SHARE ? [...causes, { kind: 'afterTax' }] : causes;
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
  const recordGaps = listRecordGaps(records);
  const hourCauses = listHourCauses(report, comparison);
  if (outcome === 'higher') {
    const causes = [...recordGaps, ...hourCauses, ...listBoundaryCauses(records)];
    return recordGaps.length > 0 ? causes : [...causes, { kind: 'extraPay' }];
  }
  // A gap lowers the estimate, so it can hide part of a shortfall but never cause one.
  return [...listShortfallCauses(records, comparison, hourCauses), ...recordGaps];
}
