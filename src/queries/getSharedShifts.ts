import { listCalendarShifts } from '../database/calendarShifts';
import { listLeaves } from '../database/leaves';
import type { CalendarFilter } from '../domain/calendar/calendarFilter';
import { excludeShiftsOnLeave } from '../domain/pay/scheduledTime';
import type { InstantRange } from '../domain/time/instant';
import { addDays, type DateRange, type LocalDate } from '../domain/time/localDate';
import { toLocalDate } from '../domain/time/zonedTime';
import { getShiftIdentity, type ShiftIdentity } from '../i18n/shiftIdentity';
import type { AppContext } from '../services/services';
import { readReferenceData } from './getReferenceData';

export interface ShareParams {
  range: DateRange;
  filter: CalendarFilter;
  includesNotes: boolean;
}

/** Everything about a shift that may leave the app. */
export interface SharedShift extends InstantRange {
  id: string;
  /** The date of `startAt` in the device's time zone, as the Calendar shows it. */
  date: LocalDate;
  identity: ShiftIdentity;
  /** Empty unless notes are included. */
  note: string;
}

/** A shift's own `date` is in its own zone, which can be two dates from the device's. */
const LEAVE_MARGIN_DAYS = 2;

/** The shifts that start in `range`, earliest first, without those skipped or replaced by leave. */
export function getSharedShifts(
  { database, time }: AppContext,
  { range, filter, includesNotes }: ShareParams,
): Promise<SharedShift[]> {
  const timezone = time.getTimezone();
  return database.read(async (reader) => {
    const referenceData = await readReferenceData(reader);
    const leaves = await listLeaves(reader, {
      fromDate: addDays(range.fromDate, -LEAVE_MARGIN_DAYS),
      toDate: addDays(range.toDate, LEAVE_MARGIN_DAYS),
    });
    return excludeShiftsOnLeave(await listCalendarShifts(reader, range, timezone, filter), leaves)
      .filter(({ isSkipped }) => !isSkipped)
      .map((shift) => ({
        id: shift.id,
        date: toLocalDate(shift.startAt, timezone),
        startAt: shift.startAt,
        endAt: shift.endAt,
        identity: getShiftIdentity(shift, referenceData),
        note: includesNotes ? shift.note : '',
      }));
  });
}
