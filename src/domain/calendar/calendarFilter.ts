import type { Shift } from '../records/shift';

/** A null id matches everything. */
export interface CalendarFilter {
  workplaceId: string | null;
  calendarId: string | null;
}

export const NO_FILTER: CalendarFilter = { workplaceId: null, calendarId: null };

export function matchesFilter(
  record: Pick<Shift, 'workplaceId' | 'calendarId'>,
  { workplaceId, calendarId }: CalendarFilter,
): boolean {
  return (
    (workplaceId === null || record.workplaceId === workplaceId) &&
    (calendarId === null || record.calendarId === calendarId)
  );
}
