import {
  deriveGeneratedShiftId,
  deriveId,
  derivePlannedSessionId,
} from '../../src/domain/records/derivedIds';
import type { EntitySet } from '../../src/domain/records/recordTypes';
import type { Rotation } from '../../src/domain/records/rotation';
import type { Session } from '../../src/domain/records/session';
import type { Shift } from '../../src/domain/records/shift';
import type { Template } from '../../src/domain/records/template';
import { createTemplateShift } from '../../src/domain/roster/templateShift';
import {
  addDays,
  addMonths,
  getDaysBetween,
  getMonthRange,
  getWeekday,
  getWeekRange,
  listDates,
  type LocalDate,
} from '../../src/domain/time/localDate';
import { MS_PER_MINUTE } from '../../src/domain/time/units';
import { toLocalDate } from '../../src/domain/time/zonedTime';
import type { AppContext } from '../../src/services/services';
import {
  CAFE_TEMPLATE,
  createPayPolicies,
  createWorkplaces,
  DAY_TEMPLATE,
  NIGHT_TEMPLATE,
} from './nurseSetup';

export const NURSE_ROTATION_ID = deriveId('nurse', 'rotation');

/** From Monday to Sunday. */
const WEEK_TEMPLATES = [
  DAY_TEMPLATE,
  DAY_TEMPLATE,
  NIGHT_TEMPLATE,
  NIGHT_TEMPLATE,
  null,
  CAFE_TEMPLATE,
  null,
];

/** Minutes worked past the planned end, by days before today. Its length is coprime with 7. */
const OVERRUNS_MIN = [0, 0, 0, 0, 0, 0, 0, 120, 0, 0, 0, 0, 10, 0, 0, 75, 0, 0, 0, 45, 0, 0, 180];
const BREAK_OFFSET_MIN = 270;

function createShift(template: Template, date: LocalDate, timezone: string): Shift {
  return createTemplateShift(template, {
    id: deriveGeneratedShiftId(NURSE_ROTATION_ID, date),
    date,
    timezone,
    rotationId: NURSE_ROTATION_ID,
    reminderMin: 60,
  });
}

function createSession(shift: Shift, today: LocalDate): Session {
  const overrunMin = OVERRUNS_MIN[getDaysBetween(shift.date, today) % OVERRUNS_MIN.length] ?? 0;
  const endAt = shift.endAt + overrunMin * MS_PER_MINUTE;
  const breakStartAt = shift.startAt + BREAK_OFFSET_MIN * MS_PER_MINUTE;
  const unpaidBreak = {
    id: deriveId('Break', shift.id),
    startAt: breakStartAt,
    endAt: breakStartAt + shift.unpaidBreakMin * MS_PER_MINUTE,
    paid: false,
  };
  return {
    id: derivePlannedSessionId(shift.id),
    shiftId: shift.id,
    workplaceId: shift.workplaceId,
    startAt: shift.startAt,
    endAt,
    timezone: shift.timezone,
    state: 'saved',
    source: 'clock',
    note:
      overrunMin >= 120 && shift.templateId !== CAFE_TEMPLATE.id
        ? 'Stayed for handover, ward short one nurse.'
        : '',
    breaks: shift.unpaidBreakMin > 0 ? [unpaidBreak] : [],
    clockInAt: shift.startAt,
    clockOutAt: endAt,
    rateOverride: null,
  };
}

/** Two workplaces, a year of worked shifts up to now, and a year of planned ones. */
export function createNurseEntities({
  time,
  locale,
}: Pick<AppContext, 'time' | 'locale'>): EntitySet {
  const timezone = time.getTimezone();
  const today = toLocalDate(time.getNow(), timezone);
  const range = {
    fromDate: getWeekRange(addMonths(today, -12), 1).fromDate,
    toDate: addMonths(today, 12),
  };
  const rotation: Rotation = {
    id: NURSE_ROTATION_ID,
    name: 'Days, nights and café',
    anchorDate: range.fromDate,
    days: WEEK_TEMPLATES.map((template) => template?.id ?? null),
    endDate: null,
    count: null,
    timezone,
    calendarId: null,
    lastGeneratedDate: range.toDate,
  };
  const shifts = listDates(range).flatMap((date) => {
    const template = WEEK_TEMPLATES[getWeekday(date) - 1];
    return template ? [createShift(template, date, timezone)] : [];
  });
  return {
    Workplace: createWorkplaces(locale.getLocale().currency),
    PayPolicy: createPayPolicies(getMonthRange(addDays(today, -100)).fromDate),
    Template: [DAY_TEMPLATE, NIGHT_TEMPLATE, CAFE_TEMPLATE],
    Rotation: [rotation],
    Shift: shifts,
    Session: shifts
      .filter(({ endAt }) => endAt <= time.getNow())
      .map((shift) => createSession(shift, today)),
  };
}
