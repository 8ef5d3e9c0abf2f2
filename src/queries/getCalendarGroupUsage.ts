import { listEntities } from '../database/entities';
import { listShiftsByDate } from '../database/shifts';
import type { CalendarGroup } from '../domain/records/calendarGroup';
import { addDays, listDates, type LocalDate } from '../domain/time/localDate';
import { DAYS_PER_WEEK } from '../domain/time/units';
import type { AppContext } from '../services/services';

const DAY_COUNT = 4 * DAYS_PER_WEEK;

export interface CalendarGroupUsage {
  group: CalendarGroup;
  fromDate: LocalDate;
  /** The number of its shifts on each day, starting with `fromDate`. */
  dailyShiftCounts: number[];
}

/** Every calendar, with its shifts in the four weeks from `fromDate`. Skipped ones do not count. */
export function getCalendarGroupUsage(
  { database }: AppContext,
  fromDate: LocalDate,
): Promise<CalendarGroupUsage[]> {
  const range = { fromDate, toDate: addDays(fromDate, DAY_COUNT - 1) };
  return database.read(async (reader) => {
    const shifts = await listShiftsByDate(reader, range);
    return (await listEntities(reader, 'CalendarGroup')).map((group) => {
      const ownShifts = shifts.filter((shift) => shift.calendarId === group.id && !shift.isSkipped);
      const dailyShiftCounts = listDates(range).map(
        (date) => ownShifts.filter((shift) => shift.date === date).length,
      );
      return { group, fromDate, dailyShiftCounts };
    });
  });
}
