import { findEntities, listEntities } from '../database/entities';
import { listUnsavedSessions } from '../database/sessions';
import { listOpenShifts } from '../database/shifts';
import { LIMITS } from '../domain/records/limits';
import { listReminders } from '../domain/roster/reminders';
import type { AppContext } from '../services/services';

/** The reminders of the shifts that have not ended or are clocked in, and the names for their text. */
export function getReminders({ database, time }: AppContext) {
  return database.read(async (reader) => {
    const future = { startAt: time.getNow(), endAt: Date.parse(LIMITS.maxDate) };
    const clockedInShiftIds = (await listUnsavedSessions(reader))
      .filter(({ state }) => state !== 'review')
      .flatMap(({ shiftId }) => shiftId ?? []);
    return {
      reminders: listReminders(
        await listOpenShifts(reader, future),
        await findEntities(reader, 'Shift', clockedInShiftIds),
      ),
      workplaces: await listEntities(reader, 'Workplace'),
      templates: await listEntities(reader, 'Template'),
    };
  });
}
