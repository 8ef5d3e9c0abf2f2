import { deleteEntities } from '../database/entities';
import type { EntitySet } from '../domain/records/recordTypes';
import type { AppContext } from '../services/services';

/** Its shifts stay untouched: their `calendarId` then names no calendar, and Undo regroups them. */
export function deleteCalendarGroup({ database }: AppContext, id: string): Promise<EntitySet> {
  return database.write(async (writer) => ({
    CalendarGroup: await deleteEntities(writer, 'CalendarGroup', [id]),
  }));
}
