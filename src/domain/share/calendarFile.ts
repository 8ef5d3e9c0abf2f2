import { ICalCalendar } from 'ical-generator';
import type { Instant, InstantRange } from '../time/instant';

export interface CalendarEvent extends InstantRange {
  id: string;
  title: string;
  /** Left out when empty. */
  note: string;
}

/**
 * Times are in UTC, because Outlook misreads a TZID that has no VTIMEZONE. A UID depends only on
 * the event's `id`, so a calendar app recognises an event that it has imported before.
 */
export function createCalendarFile(events: readonly CalendarEvent[], now: Instant): string {
  const calendar = new ICalCalendar({
    prodId: { company: 'Shift Planner', product: 'Shift Planner', language: 'EN' },
    events: events.map(({ id, startAt, endAt, title, note }) => ({
      id: `${id}@shift-planner`,
      stamp: new Date(now),
      start: new Date(startAt),
      end: new Date(endAt),
      summary: title,
      description: note || null,
    })),
  });
  return calendar.toString();
}
