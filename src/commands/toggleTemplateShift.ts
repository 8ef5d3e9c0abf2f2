import { listCalendarShifts } from '../database/calendarShifts';
import { deleteEntities, findEntity, saveEntities } from '../database/entities';
import { listLinkedSessions } from '../database/sessions';
import { readSettings } from '../database/settings';
import { listLeaves } from '../database/leaves';
import type { CalendarFilter } from '../domain/calendar/calendarFilter';
import { createTemplateShift } from '../domain/roster/templateShift';
import type { ShiftChange } from '../domain/shifts/shiftChange';
import type { LocalDate } from '../domain/time/localDate';
import type { AppContext } from '../services/services';

export interface ToggleTemplateShiftInput {
  templateId: string;
  date: LocalDate;
  /** Only a shift that matches it is removed, and a new shift joins its calendar. */
  filter: CalendarFilter;
}

type ToggleErrorCode = 'templateMissing' | 'onLeave' | 'alreadyWorked';

type ToggleResult = { error: ToggleErrorCode } | ({ error: null } & ShiftChange);

/** Adds the template's shift to `date`, or removes it if the date has one. */
export function toggleTemplateShift(
  { database, time, createId }: AppContext,
  { templateId, date, filter }: ToggleTemplateShiftInput,
): Promise<ToggleResult> {
  return database.write(async (writer) => {
    const template = await findEntity(writer, 'Template', templateId);
    if (!template) return { error: 'templateMissing' };

    const timezone = time.getTimezone();
    const range = { fromDate: date, toDate: date };
    const leaves = await listLeaves(writer, range);
    if (leaves.some(({ workplaceId }) => workplaceId === template.workplaceId)) {
      return { error: 'onLeave' };
    }

    const existingIds = (await listCalendarShifts(writer, range, timezone, filter))
      .filter((shift) => shift.templateId === templateId)
      .map(({ id }) => id);
    if (existingIds.length > 0) {
      const sessions = await listLinkedSessions(writer, existingIds);
      if (sessions.length > 0) return { error: 'alreadyWorked' };
      const removedShifts = await deleteEntities(writer, 'Shift', existingIds);
      return { error: null, addedShifts: [], removedShifts };
    }

    const shift = createTemplateShift(template, {
      id: createId(),
      date,
      timezone,
      reminderMin: (await readSettings(writer)).defaultReminderMin,
      calendarId: filter.calendarId,
    });
    await saveEntities(writer, 'Shift', [shift]);
    return { error: null, addedShifts: [shift], removedShifts: [] };
  });
}
