import { listLeaves } from '../database/leaves';
import { listShifts } from '../database/shifts';
import { excludeShiftsOnLeave } from '../domain/pay/scheduledTime';
import type { Leave } from '../domain/records/leave';
import type { Shift } from '../domain/records/shift';
import { addDays } from '../domain/time/localDate';
import type { AppContext } from '../services/services';

export interface ShiftConflictParams extends Pick<Shift, 'date' | 'startAt' | 'endAt'> {
  /** The shift that is being edited, which does not conflict with itself. */
  id: string | null;
  workplaceId: string | null;
}

interface ShiftConflicts {
  /** At any workplace, except those that are skipped or replaced by leave. */
  overlappingShifts: Shift[];
  /** The leave that replaces the shift. */
  leave: Leave | null;
}

/** An overlapping shift starts up to a day away, and its `date` may be of another time zone. */
const MARGIN_DAYS = 2;

export function getShiftConflicts(
  { database }: AppContext,
  params: ShiftConflictParams,
): Promise<ShiftConflicts> {
  const { id, date, workplaceId } = params;
  return database.read(async (reader) => {
    const shifts = await listShifts(reader, params);
    const leaves = await listLeaves(reader, {
      fromDate: addDays(date, -MARGIN_DAYS),
      toDate: addDays(date, MARGIN_DAYS),
    });
    return {
      overlappingShifts: excludeShiftsOnLeave(shifts, leaves).filter(
        (shift) => shift.id !== id && !shift.isSkipped,
      ),
      leave:
        leaves.find((leave) => leave.date === date && leave.workplaceId === workplaceId) ?? null,
    };
  });
}
