import type { CalendarFilter } from '../../domain/calendar/calendarFilter';
import type { CalendarPage } from '../../domain/calendar/calendarPages';
import { getCalendarRange } from '../../queries/getCalendarRange';
import { useAppQuery } from '../../state/useAppQuery';

/** A page and its totals share this query, so the totals are ready when a swipe ends. */
export function useCalendarRange(page: CalendarPage, filter: CalendarFilter) {
  return useAppQuery(['calendarRange', page, filter], (context) =>
    getCalendarRange(context, { ...page, filter }),
  );
}
