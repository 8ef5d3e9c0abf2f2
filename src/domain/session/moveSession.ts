import type { Instant } from '../time/instant';
import { addDays, getDaysBetween } from '../time/localDate';
import { toEditedInstant, toLocalDate, toLocalTime } from '../time/zonedTime';
import type { SessionTimes } from './sessionDraft';

/** `session` starting at `startAt`. Its end and breaks follow a change of date, at their local times. */
export function moveSession(
  session: SessionTimes,
  startAt: Instant,
  timezone: string,
): SessionTimes {
  const dayCount = getDaysBetween(
    toLocalDate(session.startAt, timezone),
    toLocalDate(startAt, timezone),
  );
  function moveInstant(instant: Instant): Instant {
    const date = addDays(toLocalDate(instant, timezone), dayCount);
    return toEditedInstant(date, toLocalTime(instant, timezone), timezone, instant);
  }
  return {
    startAt,
    endAt: moveInstant(session.endAt),
    breaks: session.breaks.map((item) => ({
      ...item,
      startAt: moveInstant(item.startAt),
      endAt: moveInstant(item.endAt),
    })),
  };
}
