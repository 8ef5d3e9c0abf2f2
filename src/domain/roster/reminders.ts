import type { Shift } from '../records/shift';
import type { Instant } from '../time/instant';
import { MS_PER_MINUTE } from '../time/units';

/** Leaves time for a handover, so that an ordinary Clock Out comes first. */
const CLOCK_OUT_DELAY_MIN = 15;

export interface Reminder {
  /** Includes `fireAt`, so that a moved reminder is another notification. */
  id: string;
  kind: 'start' | 'clockOut';
  fireAt: Instant;
  shift: Shift;
}

function createReminder(kind: Reminder['kind'], shift: Shift, fireAt: Instant): Reminder {
  return { id: `${kind}/${shift.id}/${fireAt}`, kind, fireAt, shift };
}

/** Soonest first, those that are already due included. */
export function listReminders(
  openShifts: readonly Shift[],
  clockedInShifts: readonly Shift[],
): Reminder[] {
  const startReminders = openShifts.flatMap((shift) =>
    shift.reminderMin === null
      ? []
      : createReminder('start', shift, shift.startAt - shift.reminderMin * MS_PER_MINUTE),
  );
  const clockOutReminders = clockedInShifts.map((shift) =>
    createReminder('clockOut', shift, shift.endAt + CLOCK_OUT_DELAY_MIN * MS_PER_MINUTE),
  );
  return [...startReminders, ...clockOutReminders].sort((a, b) => a.fireAt - b.fireAt);
}
