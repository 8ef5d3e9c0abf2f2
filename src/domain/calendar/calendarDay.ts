import { sumBy } from '../collections';
import type { MinuteTotals } from '../pay/minuteTotals';
import type { Leave } from '../records/leave';
import type { Session } from '../records/session';
import type { Shift } from '../records/shift';
import type { InstantRange } from '../time/instant';
import type { LocalDate } from '../time/localDate';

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
  minutes: MinuteTotals | null;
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
  /** Everything that occupies time on the date, except shifts replaced by leave. */
  segments: DaySegment[];
}

/** A month cell shows a worked shift as its session, and a replaced shift as its leave. */
export function isShownInMonth(entry: CalendarEntry): boolean {
  return entry.kind === 'worked' || entry.status === 'open' || entry.status === 'skipped';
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

export function sumOvertimeMin({ entries }: CalendarDay): number {
  return sumBy(entries, (entry) =>
    entry.kind === 'worked' ? (entry.minutes?.overtimeMin ?? 0) : 0,
  );
}
