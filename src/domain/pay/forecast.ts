import type { Session } from '../records/session';
import type { Shift } from '../records/shift';
import type { Instant } from '../time/instant';
import { computeReport } from './computeReport';
import type { EndedSession, PayInput } from './payInput';
import type { Report, ReportParams } from './report';
import { excludeShiftsOnLeave, getPlannedBreak } from './scheduledTime';

export interface Forecast extends Pick<Report, 'totals' | 'pay' | 'missingRateWorkplaceIds'> {
  /** The remaining shifts that have minutes in the range. */
  shiftCount: number;
}

/** The session that working `shift` as planned would save. It takes the id of `shift`. */
function toPlannedSession(shift: Shift): EndedSession {
  const { id, workplaceId, startAt, endAt, timezone } = shift;
  const plannedBreak = getPlannedBreak(shift);
  return {
    id,
    shiftId: id,
    workplaceId,
    startAt,
    endAt,
    timezone,
    state: 'saved',
    source: 'manual',
    note: '',
    breaks: plannedBreak ? [{ ...plannedBreak, id, paid: false }] : [],
    clockInAt: null,
    clockOutAt: null,
    rateOverride: null,
  };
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
    listRemainingShifts(input, unsavedSessions, now).map(toPlannedSession),
  );
  if (plannedSessions.size === 0) return null;
  const { totals, pay, missingRateWorkplaceIds, sessionRows } = computeReport(
    { ...input, sessions: [...input.sessions, ...plannedSessions] },
    params,
  );
  const shiftCount = sessionRows.filter(({ session }) => plannedSessions.has(session)).length;
  return shiftCount === 0 ? null : { totals, pay, missingRateWorkplaceIds, shiftCount };
}
