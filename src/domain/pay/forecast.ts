import type { Session } from '../records/session';
import { createPlannedSession } from '../session/sessionDraft';
import type { Instant } from '../time/instant';
import { computeReport } from './computeReport';
import type { EndedSession, PayInput } from './payInput';
import type { Report, ReportParams } from './report';
import { excludeShiftsOnLeave } from './scheduledTime';

export interface Forecast extends Pick<Report, 'totals' | 'pay' | 'missingRateWorkplaceIds'> {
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

/** Prices the saved sessions with the remaining shifts. Null when none remains in the range. */
export function computeForecast(
  input: PayInput,
  params: ReportParams,
  unsavedSessions: readonly Session[],
  now: Instant,
): Forecast | null {
  const plannedSessions = new Set(
    listRemainingShifts(input, unsavedSessions, now).map((shift): EndedSession =>
      createPlannedSession(shift, shift.id),
    ),
  );
  if (plannedSessions.size === 0) return null;
  const { totals, pay, missingRateWorkplaceIds, sessionRows } = computeReport(
    { ...input, sessions: [...input.sessions, ...plannedSessions] },
    params,
  );
  const shiftCount = sessionRows.filter(({ session }) => plannedSessions.has(session)).length;
  return shiftCount === 0 ? null : { totals, pay, missingRateWorkplaceIds, shiftCount };
}
