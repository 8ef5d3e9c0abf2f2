import { groupBy, sumBy } from '../collections';
import type { Leave } from '../records/leave';
import type { Shift } from '../records/shift';
import { getScheduledMin } from '../shifts/shiftDraft';
import {
  getDaysBetween,
  getWeekday,
  listDates,
  type DateRange,
  type LocalDate,
} from '../time/localDate';
import { MINUTES_PER_DAY } from '../time/units';

export const MAX_LEAVE_DAYS = 366;

/** `planned` pays each date's scheduled minutes; the others pay `dailyPaidMin` on their dates. */
export const PAID_DAY_RULES = ['planned', 'weekdays', 'everyDay'] as const;
export type PaidDayRule = (typeof PAID_DAY_RULES)[number];

const LAST_WORKING_WEEKDAY = 5;

/** A range of leave. A null `workplaceId` stands for the default workplace. */
export interface LeaveDraft extends DateRange, Pick<Leave, 'kind' | 'note'> {
  workplaceId: string | null;
  /** Null is unpaid leave. */
  pay: { rule: PaidDayRule; dailyPaidMin: number } | null;
}

export type LeaveErrorCode = 'endBeforeStart' | 'rangeTooLong';

export function validateLeaveRange({ fromDate, toDate }: DateRange): LeaveErrorCode | null {
  if (toDate < fromDate) return 'endBeforeStart';
  return getDaysBetween(fromDate, toDate) >= MAX_LEAVE_DAYS ? 'rangeTooLong' : null;
}

/** The scheduled minutes of one date's `shifts`, up to the most that a leave record holds. */
export function sumReplacedMin(shifts: readonly Shift[]): number {
  return Math.min(sumBy(shifts, getScheduledMin), MINUTES_PER_DAY);
}

/** One item for each date of `draft`. `replacedShifts` are the shifts at its workplace. */
export function listLeaveDays(
  draft: LeaveDraft,
  replacedShifts: readonly Shift[],
): Pick<Leave, 'date' | 'paidMin'>[] {
  const { pay } = draft;
  const shiftsByDate = groupBy(replacedShifts, ({ date }) => date);

  function getPaidMin(date: LocalDate): number {
    if (pay === null) return 0;
    if (pay.rule === 'planned') return sumReplacedMin(shiftsByDate.get(date) ?? []);
    const isUnpaidWeekend = pay.rule === 'weekdays' && getWeekday(date) > LAST_WORKING_WEEKDAY;
    return isUnpaidWeekend ? 0 : pay.dailyPaidMin;
  }

  return listDates(draft).map((date) => ({ date, paidMin: getPaidMin(date) }));
}

/** The unbroken run of dates around `leave` with its workplace and kind. `leaves` are in date order. */
export function findLeaveRun(leave: Leave, leaves: readonly Leave[]): Leave[] {
  let run: Leave[] = [];
  for (const other of leaves) {
    if (other.workplaceId !== leave.workplaceId || other.kind !== leave.kind) continue;
    const previous = run.at(-1);
    if (previous && getDaysBetween(previous.date, other.date) > 1) {
      if (other.date > leave.date) break;
      run = [];
    }
    run.push(other);
  }
  return run;
}
