import { groupBy } from '../collections';
import { MAX_LINK_DAYS } from '../pay/countSessions';
import type { MinuteTotals } from '../pay/minuteTotals';
import { excludeShiftsOnLeave } from '../pay/scheduledTime';
import type { Leave } from '../records/leave';
import type { Session } from '../records/session';
import type { Shift } from '../records/shift';
import { isClockedIn } from '../session/clockState';
import type { Instant } from '../time/instant';
import { getDaysBetween, listDates, type DateRange, type LocalDate } from '../time/localDate';
import { toMinuteOfDay } from '../time/localTime';
import { MINUTES_PER_DAY } from '../time/units';
import { toLocalDate, toLocalTime } from '../time/zonedTime';
import type {
  CalendarDay,
  CalendarEntry,
  DaySegment,
  PlannedEntry,
  WorkedEntry,
} from './calendarDay';
import { matchesFilter, type CalendarFilter } from './calendarFilter';
import type { Holiday } from './listHolidays';

/** Unfiltered records of a date range and the days around it. */
export interface CalendarSource {
  shifts: readonly Shift[];
  /** In any state. */
  sessions: readonly Session[];
  leaves: readonly Leave[];
  holidays: readonly Holiday[];
  minutesBySessionId: ReadonlyMap<string, MinuteTotals>;
  timezone: string;
  now: Instant;
}

/** A session links to one shift, so this is how a double shift's second half counts as worked. */
function coversShiftMiddle({ state, workplaceId, startAt, endAt }: Session, shift: Shift): boolean {
  const middleAt = (shift.startAt + shift.endAt) / 2;
  const isSavedAtWorkplace = state === 'saved' && workplaceId === shift.workplaceId;
  return isSavedAtWorkplace && endAt !== null && startAt <= middleAt && middleAt < endAt;
}

function listPlannedEntries(source: CalendarSource, shifts: readonly Shift[]): PlannedEntry[] {
  const workedShiftIds = new Set(source.sessions.map(({ shiftId }) => shiftId));
  const shiftsNotOnLeave = new Set(excludeShiftsOnLeave(shifts, source.leaves));

  function getStatus(shift: Shift): PlannedEntry['status'] {
    if (!shiftsNotOnLeave.has(shift)) return 'onLeave';
    if (workedShiftIds.has(shift.id)) return 'worked';
    if (shift.isSkipped) return 'skipped';
    return source.sessions.some((session) => coversShiftMiddle(session, shift)) ? 'worked' : 'open';
  }

  return shifts.map((shift) => ({
    kind: 'planned',
    id: shift.id,
    date: toLocalDate(shift.startAt, source.timezone),
    startAt: shift.startAt,
    endAt: shift.endAt,
    workplaceId: shift.workplaceId,
    templateId: shift.templateId,
    status: getStatus(shift),
    shift,
  }));
}

/** A session belongs to its shift's day, also when it was clocked on the other side of midnight. */
function getSessionDate(session: Session, shift: Shift | undefined, timezone: string): LocalDate {
  const startDate = toLocalDate(session.startAt, timezone);
  const shiftDate = shift ? toLocalDate(shift.startAt, timezone) : startDate;
  return Math.abs(getDaysBetween(startDate, shiftDate)) <= MAX_LINK_DAYS ? shiftDate : startDate;
}

function listWorkedEntries(source: CalendarSource, filter: CalendarFilter): WorkedEntry[] {
  const shiftsById = new Map<string | null, Shift>(source.shifts.map((shift) => [shift.id, shift]));
  return source.sessions.flatMap((session) => {
    const { id, workplaceId, shiftId, startAt, state } = session;
    const shift = shiftsById.get(shiftId);
    if (!matchesFilter({ workplaceId, calendarId: shift?.calendarId ?? null }, filter)) return [];
    return {
      kind: 'worked',
      id,
      date: getSessionDate(session, shift, source.timezone),
      startAt,
      endAt: session.endAt ?? Math.max(startAt, source.now),
      workplaceId,
      templateId: shift?.templateId ?? null,
      state,
      isClockedIn: isClockedIn(session),
      shiftId,
      minutes: source.minutesBySessionId.get(id) ?? null,
    };
  });
}

function splitAtMidnight(entry: CalendarEntry, range: DateRange, timezone: string) {
  const startDate = toLocalDate(entry.startAt, timezone);
  const endDate = toLocalDate(entry.endAt, timezone);
  const fromDate = startDate > range.fromDate ? startDate : range.fromDate;
  const toDate = endDate < range.toDate ? endDate : range.toDate;
  if (fromDate > toDate) return [];
  const getMinute = (instant: Instant) => toMinuteOfDay(toLocalTime(instant, timezone));
  return listDates({ fromDate, toDate })
    .map((date): DaySegment & { date: LocalDate } => ({
      date,
      entry,
      startMin: date === startDate ? getMinute(entry.startAt) : 0,
      endMin: date === endDate ? getMinute(entry.endAt) : MINUTES_PER_DAY,
      isContinuation: date !== startDate,
    }))
    .filter(({ isContinuation, endMin }) => !isContinuation || endMin > 0);
}

/** Leave has no calendar, so a calendar filter keeps the leave that replaces one of `shifts`. */
function filterLeaves(leaves: readonly Leave[], shifts: readonly Shift[], filter: CalendarFilter) {
  return leaves.filter(
    ({ date, workplaceId }) =>
      matchesFilter({ workplaceId, calendarId: null }, filter) ||
      shifts.some((shift) => shift.date === date && shift.workplaceId === workplaceId),
  );
}

/** One day for each date of `range`. */
export function buildCalendarDays(
  source: CalendarSource,
  range: DateRange,
  filter: CalendarFilter,
): CalendarDay[] {
  const shifts = source.shifts.filter((shift) => matchesFilter(shift, filter));
  const entries = [
    ...listPlannedEntries(source, shifts),
    ...listWorkedEntries(source, filter),
  ].sort((a, b) => a.startAt - b.startAt);
  const segments = entries
    .filter((entry) => entry.kind === 'worked' || entry.status !== 'onLeave')
    .flatMap((entry) => splitAtMidnight(entry, range, source.timezone));

  const getDate = ({ date }: { date: LocalDate }) => date;
  const entriesByDate = groupBy(entries, getDate);
  const segmentsByDate = groupBy(segments, getDate);
  const leavesByDate = groupBy(filterLeaves(source.leaves, shifts, filter), getDate);
  const holidays = source.holidays.filter(
    ({ workplace }) => filter.workplaceId === null || workplace.id === filter.workplaceId,
  );
  const holidaysByDate = groupBy(holidays, getDate);
  return listDates(range).map((date) => ({
    date,
    entries: entriesByDate.get(date) ?? [],
    leaves: leavesByDate.get(date) ?? [],
    holidays: holidaysByDate.get(date) ?? [],
    segments: segmentsByDate.get(date) ?? [],
  }));
}
