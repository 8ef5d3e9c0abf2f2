import { listCalendarShifts } from '../database/calendarShifts';
import { saveEntities } from '../database/entities';
import { listLeaves } from '../database/leaves';
import { NO_FILTER, type CalendarFilter } from '../domain/calendar/calendarFilter';
import { excludeShiftsOnLeave } from '../domain/pay/scheduledTime';
import { copyShift, isDuplicateShift } from '../domain/shifts/copyShift';
import type { ShiftChange } from '../domain/shifts/shiftChange';
import { addDays, type DateRange } from '../domain/time/localDate';
import { DAYS_PER_WEEK } from '../domain/time/units';
import type { AppContext } from '../services/services';

type CopyWeekResult = { error: 'emptyWeek' | 'alreadyCopied' } | ({ error: null } & ShiftChange);

/**
 * Copies the shifts of `week` that match `filter` to the next week, except those that it already
 * has and those that its leave would replace.
 */
export function copyWeek(
  { database, time, createId }: AppContext,
  { week, filter }: { week: DateRange; filter: CalendarFilter },
): Promise<CopyWeekResult> {
  return database.write(async (writer) => {
    const timezone = time.getTimezone();
    const shifts = await listCalendarShifts(writer, week, timezone, filter);
    if (shifts.length === 0) return { error: 'emptyWeek' };

    const nextWeek = {
      fromDate: addDays(week.fromDate, DAYS_PER_WEEK),
      toDate: addDays(week.toDate, DAYS_PER_WEEK),
    };
    const existingShifts = await listCalendarShifts(writer, nextWeek, timezone, NO_FILTER);
    const copies = shifts
      .map((shift) => copyShift(shift, createId(), DAYS_PER_WEEK))
      .filter((copy) => !existingShifts.some((shift) => isDuplicateShift(shift, copy)));
    const addedShifts = excludeShiftsOnLeave(copies, await listLeaves(writer, nextWeek));
    if (addedShifts.length === 0) return { error: 'alreadyCopied' };

    await saveEntities(writer, 'Shift', addedShifts);
    return { error: null, addedShifts, removedShifts: [] };
  });
}
