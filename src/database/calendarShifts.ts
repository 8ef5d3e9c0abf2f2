import { matchesFilter, type CalendarFilter } from '../domain/calendar/calendarFilter';
import type { Shift } from '../domain/records/shift';
import type { DateRange } from '../domain/time/localDate';
import { toInstantRange } from '../domain/time/zonedTime';
import type { Reader } from './database';
import { listShifts } from './shifts';

/** The shifts that the Calendar lists on the dates of `range`: those that start on one in `timezone`. */
export async function listCalendarShifts(
  reader: Reader,
  range: DateRange,
  timezone: string,
  filter: CalendarFilter,
): Promise<Shift[]> {
  const instants = toInstantRange(range, timezone);
  return (await listShifts(reader, instants)).filter(
    (shift) => shift.startAt >= instants.startAt && matchesFilter(shift, filter),
  );
}
