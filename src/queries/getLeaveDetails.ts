import { findEntity } from '../database/entities';
import { listLeaves } from '../database/leaves';
import { findLeaveRun, MAX_LEAVE_DAYS } from '../domain/leave/leaveDraft';
import type { Leave } from '../domain/records/leave';
import { addDays } from '../domain/time/localDate';
import type { AppContext } from '../services/services';

export interface LeaveDetails {
  leave: Leave;
  /** The consecutive days of the same leave, `leave` included, in date order. */
  run: Leave[];
}

export function getLeaveDetails(
  { database }: AppContext,
  id: string,
): Promise<LeaveDetails | null> {
  return database.read(async (reader) => {
    const leave = await findEntity(reader, 'Leave', id);
    if (!leave) return null;
    const nearbyLeaves = await listLeaves(reader, {
      fromDate: addDays(leave.date, -MAX_LEAVE_DAYS),
      toDate: addDays(leave.date, MAX_LEAVE_DAYS),
    });
    return { leave, run: findLeaveRun(leave, nearbyLeaves) };
  });
}
