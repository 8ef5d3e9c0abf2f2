import { saveEntities } from '../database/entities';
import type { CalendarGroup } from '../domain/records/calendarGroup';
import type { AppContext } from '../services/services';

export function saveCalendarGroup({ database }: AppContext, group: CalendarGroup): Promise<void> {
  return database.write((writer) => saveEntities(writer, 'CalendarGroup', [group]));
}
