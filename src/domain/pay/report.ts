import type { Decimal } from '../records/fields';
import type { Leave } from '../records/leave';
import type { Shift } from '../records/shift';
import type { InstantRange } from '../time/instant';
import type { DateRange } from '../time/localDate';
import type { MinuteTotals } from './minuteTotals';
import type { EndedSession } from './payInput';
import type { CurrencyPay } from './totalPay';

export interface ReportParams {
  range: DateRange;
  workplaceId?: string | null;
  /** Keeps that calendar's shifts and their linked sessions. Other sessions still affect overtime. */
  calendarId?: string | null;
}

interface RowPay {
  /** The row's share of its currency's rounded total. */
  gross: Decimal;
  currency: string;
  /** No base rate was in force, so the row earns at most its flat premiums. */
  isRateMissing: boolean;
}

/** The part of a session in the range. `startAt` and `endAt` are as counted: rounded and clipped. */
export interface SessionRow extends InstantRange, RowPay {
  session: EndedSession;
  shift: Shift | null;
  minutes: MinuteTotals;
}

export interface LeaveRow extends RowPay {
  leave: Leave;
}

export interface Report {
  range: DateRange;
  totals: MinuteTotals & { scheduledMin: number; paidLeaveMin: number };
  /** One entry for each currency that has a row, in order of first use. */
  pay: CurrencyPay[];
  /** Oldest first. */
  sessionRows: SessionRow[];
  /** Oldest first, unpaid leave included. */
  leaveRows: LeaveRow[];
  /** The workplaces of the rows whose rate is missing. */
  missingRateWorkplaceIds: string[];
  /** One number for each date of the range; index 0 is `range.fromDate`. */
  paidMinByDay: number[];
  overtimeMinByDay: number[];
}
