import { groupBy, sumBy } from '../collections';
import type { MinuteTotals } from '../pay/minuteTotals';
import type { Leave } from '../records/leave';
import type { Session } from '../records/session';
import type { Shift } from '../records/shift';
import type { InstantRange } from '../time/instant';
import type { LocalDate } from '../time/localDate';
import type { Holiday } from './listHolidays';

/** `date` is the day that lists the entry, in the device's time zone. */
interface EntryFields extends InstantRange, Pick<Shift, 'id' | 'workplaceId' | 'templateId'> {
  date: LocalDate;
}

export interface PlannedEntry extends EntryFields {
  kind: 'planned';
  /** `worked` has a session, and `onLeave` is replaced by leave. */
  status: 'open' | 'worked' | 'skipped' | 'onLeave';
  shift: Shift;
}

/** A running session's `endAt` is the time of the query. */
export interface WorkedEntry extends EntryFields {
  kind: 'worked';
  state: Session['state'];
  isClockedIn: boolean;
  shiftId: string | null;
  /** Of the whole session, also past midnight. Null until the session is saved. */
  minutes: Pick<MinuteTotals, 'paidMin' | 'overtimeMin'> | null;
}

export type CalendarEntry = PlannedEntry | WorkedEntry;

/** The part of `entry` on one date, in wall-clock minutes from 0 to 1440. */
export interface DaySegment {
  entry: CalendarEntry;
  startMin: number;
  endMin: number;
  /** The entry began on an earlier date. */
  isContinuation: boolean;
}

export interface CalendarDay {
  date: LocalDate;
  /** The shifts and sessions that belong to the date, earliest first. */
  entries: CalendarEntry[];
  leaves: Leave[];
  holidays: Holiday[];
  /** Everything that occupies time on the date, except shifts replaced by leave. */
  segments: DaySegment[];
}

function sumEntryMin(entries: readonly CalendarEntry[], field: 'paidMin' | 'overtimeMin'): number {
  return sumBy(entries, (entry) => (entry.kind === 'worked' ? (entry.minutes?.[field] ?? 0) : 0));
}

function joinSessions(first: CalendarEntry, second: CalendarEntry): CalendarEntry {
  const paidMin = sumEntryMin([first, second], 'paidMin');
  const minutes = { paidMin, overtimeMin: sumEntryMin([first, second], 'overtimeMin') };
  return first.kind === 'worked' ? { ...first, endAt: second.endAt, minutes } : first;
}

/**
 * One entry for each shift of `day`: a worked shift as the total of its saved sessions, which are
 * several after a split at 24 hours or a second Clock In. A shift replaced by leave has none.
 */
export function listSummaryEntries({ entries }: CalendarDay): CalendarEntry[] {
  const shownEntries = entries.filter(
    (entry) => entry.kind === 'worked' || entry.status === 'open' || entry.status === 'skipped',
  );
  const groups = groupBy(shownEntries, (entry) =>
    entry.kind === 'worked' && entry.state === 'saved' ? (entry.shiftId ?? entry) : entry,
  );
  return [...groups.values()].map((group) => group.reduce(joinSessions));
}

/** The entries of earlier dates that run into `day`, each shown once. */
export function listContinuedEntries(day: CalendarDay): CalendarEntry[] {
  return day.segments
    .map(({ entry }) => entry)
    .filter(
      (entry) => entry.date < day.date && (entry.kind === 'worked' || entry.status === 'open'),
    );
}

/** The shifts of `day` that are not worked, skipped or replaced by leave, earliest first. */
export function listOpenShiftsOfDay({ entries }: CalendarDay): Shift[] {
  return entries.flatMap((entry) =>
    entry.kind === 'planned' && entry.status === 'open' ? entry.shift : [],
  );
}

/** Whether `day` starts a shift that leave does not replace. */
export function hasScheduledShift({ entries }: CalendarDay): boolean {
  return entries.some((entry) => entry.kind === 'planned' && entry.status !== 'onLeave');
}

export function sumOvertimeMin({ entries }: CalendarDay): number {
  return sumEntryMin(entries, 'overtimeMin');
}
