import type { Session } from '../records/session';
import { createPlannedSession } from '../session/sessionDraft';
import type { Instant } from '../time/instant';
import { addDays } from '../time/localDate';
import { toInstantRange, toLocalDate } from '../time/zonedTime';
import { sumRowMinutes, type MinuteTotals } from './minuteTotals';
import type { EndedSession, PayInput } from './payInput';
import { getPayWindow } from './payWindow';
import type { ReportParams } from './report';
import {
  groupByCurrency,
  listReportEntries,
  listSessionEntries,
  type ReportEntries,
} from './reportEntries';
import { excludeShiftsOnLeave } from './scheduledTime';
import { totalPay, type CurrencyPay } from './totalPay';

export interface Forecast {
  totals: MinuteTotals;
  pay: CurrencyPay[];
  /** The remaining shifts that have minutes in the range. */
  shiftCount: number;
}

/** A shift remains until it ends or, once clocked into, until its session is saved. */
function listRemainingShifts(input: PayInput, unsavedSessions: readonly Session[], now: Instant) {
  const savedShiftIds = new Set(input.sessions.map(({ shiftId }) => shiftId));
  const clockedShiftIds = new Set(unsavedSessions.map(({ shiftId }) => shiftId));
  const openShifts = input.shifts.filter(
    ({ id, endAt, isSkipped }) =>
      (endAt > now || clockedShiftIds.has(id)) && !isSkipped && !savedShiftIds.has(id),
  );
  return excludeShiftsOnLeave(openShifts, input.leaves);
}

/** Work before the result and work from `instant` on have no effect on each other's pay. */
function getWindowStartAt(instant: Instant, input: PayInput): Instant {
  const date = toLocalDate(instant, 'UTC');
  // West of UTC the local date can be the previous one, which may lie in another overtime period.
  const range = { fromDate: addDays(date, -1), toDate: date };
  return toInstantRange(getPayWindow(range, input), 'UTC').startAt;
}

/** Adds `plannedSessions` to `savedEntries`, and prices again only the entries that they can affect. */
function addPlannedSessions(
  input: PayInput,
  params: ReportParams,
  savedEntries: ReportEntries,
  plannedSessions: readonly EndedSession[],
): ReportEntries {
  const firstPlannedAt = Math.min(...plannedSessions.map(({ startAt }) => startAt));
  const affectedFromAt = getWindowStartAt(firstPlannedAt, input);
  const requiredFromAt = getWindowStartAt(affectedFromAt, input);
  const sessions = [
    ...input.sessions.filter(({ startAt }) => startAt >= requiredFromAt),
    ...plannedSessions,
  ];
  const repricedEntries = listSessionEntries({ ...input, sessions }, params);
  return {
    ...savedEntries,
    sessionEntries: [
      ...savedEntries.sessionEntries.filter(({ row }) => row.session.startAt < affectedFromAt),
      ...repricedEntries.filter(({ row }) => row.session.startAt >= affectedFromAt),
    ],
  };
}

/**
 * Prices the saved sessions with the remaining shifts. Null when none remains in the range. A
 * caller that already has the `savedEntries` of `input` and `params` passes them.
 */
export function computeForecast(
  input: PayInput,
  params: ReportParams,
  unsavedSessions: readonly Session[],
  now: Instant,
  savedEntries = listReportEntries(input, params),
): Forecast | null {
  const plannedSessions = new Set<EndedSession>(
    listRemainingShifts(input, unsavedSessions, now).map((shift) =>
      createPlannedSession(shift, shift.id),
    ),
  );
  if (plannedSessions.size === 0) return null;
  const entries = addPlannedSessions(input, params, savedEntries, [...plannedSessions]);
  const rows = entries.sessionEntries.map(({ row }) => row);
  // A shift that a saved session already covers, as in a double shift, adds no minutes.
  const shiftCount = rows.filter(
    ({ session, minutes }) => plannedSessions.has(session) && minutes.workedMin > 0,
  ).length;
  if (shiftCount === 0) return null;
  return {
    totals: sumRowMinutes(rows),
    pay: groupByCurrency(entries).map(([currency, earnings]) => totalPay(earnings, currency).pay),
    shiftCount,
  };
}
