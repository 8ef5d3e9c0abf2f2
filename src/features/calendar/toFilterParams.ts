import type { CalendarFilter } from '../../domain/calendar/calendarFilter';

/** Route parameters that start a new record inside the filter, so that it shows once it is saved. */
export function toFilterParams({ workplaceId, calendarId }: CalendarFilter) {
  return { ...(workplaceId && { workplaceId }), ...(calendarId && { calendarId }) };
}
