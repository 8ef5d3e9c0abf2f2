import type { Shift } from '../records/shift';
import { addDays } from '../time/localDate';
import { toShiftRange } from '../time/zonedTime';
import { toDraftTimes } from './shiftDraft';

/** A new shift `dayCount` days after `shift`, at the same wall-clock times in the shift's zone. */
export function copyShift(shift: Shift, id: string, dayCount: number): Shift {
  const { date, startTime, endTime } = toDraftTimes(shift, shift.timezone);
  const { startAt, endAt } = toShiftRange(
    addDays(date, dayCount),
    startTime,
    endTime,
    shift.timezone,
  );
  return {
    ...shift,
    id,
    date: addDays(shift.date, dayCount),
    startAt,
    // A clock change that skips only `startTime` can move the start to or past the end.
    endAt: endAt > startAt ? endAt : startAt + shift.endAt - shift.startAt,
    isSkipped: false,
    rotationId: null,
    note: '',
  };
}

/** The same work: one template on one date, or the same times at one workplace. */
export function isDuplicateShift(first: Shift, second: Shift): boolean {
  const hasSameTemplate = first.templateId !== null && first.templateId === second.templateId;
  const hasSameTimes = first.startAt === second.startAt && first.endAt === second.endAt;
  return (
    (hasSameTemplate && first.date === second.date) ||
    (hasSameTimes && first.workplaceId === second.workplaceId)
  );
}
