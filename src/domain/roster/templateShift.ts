import type { Shift } from '../records/shift';
import type { Template } from '../records/template';
import type { DayInterval } from '../time/dayInterval';
import type { LocalDate } from '../time/localDate';
import { toMinuteOfDay, type LocalTime } from '../time/localTime';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../time/units';
import { toShiftRange } from '../time/zonedTime';

type TemplateTimes = Pick<Template, 'startTime' | 'endTime'>;
type ShiftSource = TemplateTimes & Pick<Template, 'id' | 'unpaidBreakMin' | 'workplaceId'>;

export function isOvernight({ startTime, endTime }: TemplateTimes): boolean {
  return endTime <= startTime;
}

/** The end of a 24-hour shift follows its start. Any other end stays. */
export function changeStartTime(times: TemplateTimes, startTime: LocalTime): TemplateTimes {
  return { startTime, endTime: times.endTime === times.startTime ? startTime : times.endTime };
}

/** The length on a day without a clock change, breaks included. */
export function getTemplateLengthMin(times: TemplateTimes): number {
  const differenceMin = toMinuteOfDay(times.endTime) - toMinuteOfDay(times.startTime);
  return differenceMin + (isOvernight(times) ? MINUTES_PER_DAY : 0);
}

/** The parts of a 24-hour clock that a shift covers. An overnight shift has two. */
export function listTemplateIntervals(times: TemplateTimes): DayInterval[] {
  const startMin = toMinuteOfDay(times.startTime);
  const endMin = toMinuteOfDay(times.endTime);
  if (!isOvernight(times)) return [{ startMin, endMin }];
  const intervals = [
    { startMin: 0, endMin },
    { startMin, endMin: MINUTES_PER_DAY },
  ];
  return intervals.filter((interval) => interval.endMin > interval.startMin);
}

export function isBreakTooLong(
  template: TemplateTimes & Pick<Template, 'unpaidBreakMin'>,
): boolean {
  return template.unpaidBreakMin >= getTemplateLengthMin(template);
}

/** What a shift copies from its template, so that editing the template changes no past figure. */
function getTemplateFields(template: ShiftSource, date: LocalDate, timezone: string) {
  const { startAt, endAt } = toShiftRange(date, template.startTime, template.endTime, timezone);
  return {
    startAt,
    // A clock change that skips only `startTime` can move the start to or past the end.
    endAt: endAt > startAt ? endAt : startAt + getTemplateLengthMin(template) * MS_PER_MINUTE,
    unpaidBreakMin: template.unpaidBreakMin,
    workplaceId: template.workplaceId,
    templateId: template.id,
  };
}

type NewShiftFields = Pick<Shift, 'id' | 'date' | 'timezone' | 'reminderMin'> &
  Partial<Pick<Shift, 'calendarId' | 'rotationId'>>;

export function createTemplateShift(template: ShiftSource, fields: NewShiftFields): Shift {
  return {
    ...fields,
    ...getTemplateFields(template, fields.date, fields.timezone),
    isSkipped: false,
    calendarId: fields.calendarId ?? null,
    rotationId: fields.rotationId ?? null,
    editedAfterGenerate: false,
    note: '',
  };
}

export function hasSameFields(shift: Shift, fields: Partial<Shift>): boolean {
  return Object.entries(fields).every(([name, value]) => shift[name as keyof Shift] === value);
}

/**
 * `shifts` with the fields of `edited`, leaving out those that would not change. A shift outside a
 * rotation counts as edited by the user when it differs from `stored`, and is left out too.
 */
export function applyTemplateEdit(
  shifts: readonly Shift[],
  stored: Template,
  edited: Template,
): Shift[] {
  return shifts.flatMap((shift) => {
    const storedFields = getTemplateFields(stored, shift.date, shift.timezone);
    const editedFields = getTemplateFields(edited, shift.date, shift.timezone);
    const isEditRelevant = !hasSameFields({ ...shift, ...storedFields }, editedFields);
    const isUnedited = shift.rotationId !== null || hasSameFields(shift, storedFields);
    return isEditRelevant && isUnedited && !hasSameFields(shift, editedFields)
      ? { ...shift, ...editedFields }
      : [];
  });
}
