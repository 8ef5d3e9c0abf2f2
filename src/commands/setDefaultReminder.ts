import type { Writer } from '../database/database';
import { saveEntities } from '../database/entities';
import { listUneditedFutureShifts } from '../database/rosterShifts';
import { readSettings } from '../database/settings';
import type { AppContext } from '../services/services';

export interface ReminderChange {
  previousMin: number | null;
  reminderMin: number | null;
}

async function listAffectedShifts(writer: Writer, { previousMin, reminderMin }: ReminderChange) {
  if (previousMin === reminderMin) return [];
  const shifts = await listUneditedFutureShifts(writer, writer.now);
  return shifts.filter((shift) => shift.reminderMin === previousMin);
}

/** Changes no shift. `shiftCount` is the number that `applyReminderChange` would change. */
export function setDefaultReminder(
  { database }: AppContext,
  reminderMin: number | null,
): Promise<{ change: ReminderChange; shiftCount: number }> {
  return database.write(async (writer) => {
    const settings = await readSettings(writer);
    await saveEntities(writer, 'Settings', [{ ...settings, defaultReminderMin: reminderMin }]);
    const change = { previousMin: settings.defaultReminderMin, reminderMin };
    return { change, shiftCount: (await listAffectedShifts(writer, change)).length };
  });
}

/** Gives `reminderMin` to the future unedited shifts whose reminder is `previousMin`. */
export function applyReminderChange({ database }: AppContext, change: ReminderChange) {
  return database.write(async (writer) => {
    const shifts = await listAffectedShifts(writer, change);
    await saveEntities(
      writer,
      'Shift',
      shifts.map((shift) => ({ ...shift, reminderMin: change.reminderMin })),
    );
  });
}
