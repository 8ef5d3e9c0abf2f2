import type { Instant } from '../time/instant';
import { addDays } from '../time/localDate';
import { toInstant, toLocalDate, toLocalTime, toShiftRange } from '../time/zonedTime';
import type { SessionDraft } from './sessionDraft';
import { validateRange } from './validateSession';

export interface EdgeChange {
  edge: 'startAt' | 'endAt';
  instant: Instant;
}

/**
 * For an invalid range, the other date of one edge that makes it valid with the same times. The
 * start moves when only it differs from its punch; otherwise the end does.
 */
export function suggestDateChange(
  draft: Pick<SessionDraft, 'startAt' | 'endAt' | 'clockInAt' | 'clockOutAt'>,
  timezone: string,
): EdgeChange | null {
  const { startAt, endAt, clockInAt, clockOutAt } = draft;
  const isEndPunched = endAt === clockOutAt;
  // Two unedited punches have the right dates.
  if (!validateRange(draft) || (isEndPunched && startAt === clockInAt)) return null;

  const startTime = toLocalTime(startAt, timezone);
  const endTime = toLocalTime(endAt, timezone);
  if (isEndPunched) {
    const startDate = addDays(toLocalDate(endAt, timezone), endTime <= startTime ? -1 : 0);
    const instant = toInstant(startDate, startTime, timezone);
    return validateRange({ startAt: instant, endAt }) ? null : { edge: 'startAt', instant };
  }
  const instant = toShiftRange(toLocalDate(startAt, timezone), startTime, endTime, timezone).endAt;
  return validateRange({ startAt, endAt: instant }) ? null : { edge: 'endAt', instant };
}
