import type { Reader } from '../database/database';
import { listLeaves } from '../database/leaves';
import { listLinkedSessions } from '../database/sessions';
import { listShiftsByDate } from '../database/shifts';
import type { LeaveDraft } from '../domain/leave/leaveDraft';
import type { Leave } from '../domain/records/leave';
import type { Shift } from '../domain/records/shift';
import type { AppContext } from '../services/services';

type LeaveOverlapParams = Pick<LeaveDraft, 'fromDate' | 'toDate' | 'workplaceId'>;

/** What leave on a date range at one workplace replaces. */
export interface LeaveOverlap {
  shifts: Shift[];
  leaves: Leave[];
  /** The number of `shifts` that have a session, whose pay the leave does not replace. */
  workedShiftCount: number;
}

export async function readLeaveOverlap(
  reader: Reader,
  params: LeaveOverlapParams,
): Promise<LeaveOverlap> {
  const isAtWorkplace = ({ workplaceId }: Shift | Leave) => workplaceId === params.workplaceId;
  const shifts = (await listShiftsByDate(reader, params)).filter(isAtWorkplace);
  const sessions = await listLinkedSessions(
    reader,
    shifts.map(({ id }) => id),
  );
  return {
    shifts,
    leaves: (await listLeaves(reader, params)).filter(isAtWorkplace),
    workedShiftCount: new Set(sessions.map(({ shiftId }) => shiftId)).size,
  };
}

export function getLeaveOverlap(
  { database }: AppContext,
  params: LeaveOverlapParams,
): Promise<LeaveOverlap> {
  return database.read((reader) => readLeaveOverlap(reader, params));
}
