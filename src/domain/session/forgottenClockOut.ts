import type { Session } from '../records/session';
import type { Shift } from '../records/shift';
import { getDurationMin, type Instant } from '../time/instant';
import { MS_PER_HOUR } from '../time/units';

/** How long a session runs past its planned end, or past "Still working", before the app asks. */
export const OVERRUN_TIMEOUT_MS = 2 * MS_PER_HOUR;
const UNSCHEDULED_TIMEOUT_MS = 14 * MS_PER_HOUR;

/** Null without a shift, and when `session` began after the shift had ended. */
export function getPlannedEndAt(
  { startAt }: Pick<Session, 'startAt'>,
  shift: Shift | null,
): Instant | null {
  return shift && getDurationMin({ startAt, endAt: shift.endAt }) > 0 ? shift.endAt : null;
}

export function isClockOutOverdue(session: Session, shift: Shift | null, now: Instant): boolean {
  const plannedEndAt = getPlannedEndAt(session, shift);
  return plannedEndAt === null
    ? now - session.startAt >= UNSCHEDULED_TIMEOUT_MS
    : now - plannedEndAt >= OVERRUN_TIMEOUT_MS;
}
