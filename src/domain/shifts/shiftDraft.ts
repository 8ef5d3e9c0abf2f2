import type { Shift } from '../records/shift';
import { isOvernight } from '../roster/templateShift';
import { getDurationMin, type InstantRange } from '../time/instant';
import { addDays, type LocalDate } from '../time/localDate';
import type { LocalTime } from '../time/localTime';
import { toEditedInstant, toLocalDate, toLocalTime } from '../time/zonedTime';

/** Wall-clock values in the device's time zone. */
interface DraftTimes {
  date: LocalDate;
  startTime: LocalTime;
  endTime: LocalTime;
}

/** What the Shift Editor edits. A null `workplaceId` stands for the default workplace. */
export interface ShiftDraft
  extends
    DraftTimes,
    Pick<
      Shift,
      'unpaidBreakMin' | 'isSkipped' | 'calendarId' | 'templateId' | 'reminderMin' | 'note'
    > {
  workplaceId: string | null;
}

type ShiftTimes = Pick<Shift, 'date' | 'startAt' | 'endAt' | 'timezone'>;

export type ShiftErrorCode = 'skippedByClockChange' | 'breakTooLong';

export function toDraftTimes({ startAt, endAt }: InstantRange, timezone: string): DraftTimes {
  return {
    date: toLocalDate(startAt, timezone),
    startTime: toLocalTime(startAt, timezone),
    endTime: toLocalTime(endAt, timezone),
  };
}

export function toShiftDraft(shift: Shift, timezone: string): ShiftDraft {
  const { unpaidBreakMin, isSkipped, workplaceId, calendarId, templateId, reminderMin, note } =
    shift;
  return {
    ...toDraftTimes(shift, timezone),
    unpaidBreakMin,
    isSkipped,
    workplaceId,
    calendarId,
    templateId,
    reminderMin,
    note,
  };
}

/** Unchanged times keep the `date` and `timezone` of `stored`, so an edit abroad moves nothing. */
export function resolveShiftTimes(
  { date, startTime, endTime }: DraftTimes,
  timezone: string,
  stored: Shift | null,
): ShiftTimes {
  if (stored) {
    const previous = toDraftTimes(stored, timezone);
    if (
      previous.date === date &&
      previous.startTime === startTime &&
      previous.endTime === endTime
    ) {
      const { startAt, endAt } = stored;
      return { date: stored.date, startAt, endAt, timezone: stored.timezone };
    }
  }
  const endDate = isOvernight({ startTime, endTime }) ? addDays(date, 1) : date;
  return {
    date,
    startAt: toEditedInstant(date, startTime, timezone, stored?.startAt ?? null),
    endAt: toEditedInstant(endDate, endTime, timezone, stored?.endAt ?? null),
    timezone,
  };
}

export function validateShift(times: InstantRange, unpaidBreakMin: number): ShiftErrorCode | null {
  const durationMin = getDurationMin(times);
  // A start in a skipped hour moves forward, and can pass an end that follows that hour.
  if (durationMin <= 0) return 'skippedByClockChange';
  return unpaidBreakMin >= durationMin ? 'breakTooLong' : null;
}

/** The length of a shift less its unpaid break. */
export function getScheduledMin(shift: InstantRange & Pick<Shift, 'unpaidBreakMin'>): number {
  return Math.max(0, getDurationMin(shift) - shift.unpaidBreakMin);
}
