import { hasEntities } from '../database/hasEntities';
import type { AppContext } from '../services/services';

export interface CalendarStatus {
  /** There is no shift, session or leave on any date. */
  isEmpty: boolean;
  hasRotations: boolean;
}

export function getCalendarStatus({ database }: AppContext): Promise<CalendarStatus> {
  return database.read(async (reader) => ({
    isEmpty: !(
      (await hasEntities(reader, 'Shift')) ||
      (await hasEntities(reader, 'Session')) ||
      (await hasEntities(reader, 'Leave'))
    ),
    hasRotations: await hasEntities(reader, 'Rotation'),
  }));
}
