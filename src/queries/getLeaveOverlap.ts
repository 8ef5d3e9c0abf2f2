import type { Reader } from '../database/database';
import { listLeaves } from '../database/leaves';
import { listLinkedSessions, listSavedSessions } from '../database/sessions';
import { listShiftsByDate } from '../database/shifts';
import type { LeaveDraft } from '../domain/leave/leaveDraft';
import type { Leave } from '../domain/records/leave';
import type { Shift } from '../domain/records/shift';
import { isDateInRange } from '../domain/time/localDate';
import { toInstantRange, toLocalDate } from '../domain/time/zonedTime';
import type { AppContext } from '../services/services';

type LeaveOverlapParams = Pick<LeaveDraft, 'fromDate' | 'toDate' | 'workplaceId'>;

interface LeaveOverlap {
  shifts: Shift[];
  leaves: Leave[];
  /** The number of dates that have a session, whose pay the leave does not replace. */
  workedDayCount: number;
}

/** The shifts and the other leave that leave on a date range at one workplace replaces. */
export async function readReplacedRecords(reader: Reader, params: LeaveOverlapParams) {
  const isAtWorkplace = ({ workplaceId }: Shift | Leave) => workplaceId === params.workplaceId;
  return {
    shifts: (await listShiftsByDate(reader, params)).filter(isAtWorkplace),
    leaves: (await listLeaves(reader, params)).filter(isAtWorkplace),
  };
}

export function getLeaveOverlap(
  { database, time }: AppContext,
  params: LeaveOverlapParams,
): Promise<LeaveOverlap> {
  const timezone = time.getTimezone();
  return database.read(async (reader) => {
    const { shifts, leaves } = await readReplacedRecords(reader, params);
    const linkedSessions = await listLinkedSessions(
      reader,
      shifts.map(({ id }) => id),
    );
    const workedShiftIds = new Set(linkedSessions.map(({ shiftId }) => shiftId));
    const sessions = await listSavedSessions(reader, toInstantRange(params, timezone));
    const workedDates = [
      ...shifts.filter(({ id }) => workedShiftIds.has(id)).map(({ date }) => date),
      ...sessions
        .filter(
          ({ shiftId, workplaceId }) => shiftId === null && workplaceId === params.workplaceId,
        )
        .map(({ startAt }) => toLocalDate(startAt, timezone))
        .filter((date) => isDateInRange(date, params)),
    ];
    return { shifts, leaves, workedDayCount: new Set(workedDates).size };
  });
}
