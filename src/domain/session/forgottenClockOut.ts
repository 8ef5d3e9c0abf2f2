import type { Session } from '../records/session';
import type { Shift } from '../records/shift';
import type { Template } from '../records/template';
import { getTemplateLengthMin } from '../roster/templateShift';
import { getDurationMin, type Instant, type InstantRange } from '../time/instant';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time/units';

/** How long a session runs past its planned end, or past "Still working", before the app asks. */
export const OVERRUN_TIMEOUT_MS = 2 * MS_PER_HOUR;
const UNSCHEDULED_LENGTH_MS = 12 * MS_PER_HOUR;
const MAX_PLAUSIBLE_OVERRUN_MS = 8 * MS_PER_HOUR;

/** Null without a shift, and when `session` began after the shift had ended. */
export function getPlannedEndAt(
  { startAt }: Pick<Session, 'startAt'>,
  shift: Shift | null,
): Instant | null {
  return shift && getDurationMin({ startAt, endAt: shift.endAt }) > 0 ? shift.endAt : null;
}

/** Without a planned end, `session` may last as long as the longest of its workplace's `templates`. */
export function isClockOutOverdue(
  session: Session,
  shift: Shift | null,
  templates: readonly Template[],
  now: Instant,
): boolean {
  const plannedEndAt = getPlannedEndAt(session, shift);
  if (plannedEndAt !== null) return now - plannedEndAt >= OVERRUN_TIMEOUT_MS;
  const templateLengthsMs = templates
    .filter(({ workplaceId, archived }) => workplaceId === session.workplaceId && !archived)
    .map((template) => getTemplateLengthMin(template) * MS_PER_MINUTE);
  const expectedLengthMs = Math.max(UNSCHEDULED_LENGTH_MS, ...templateLengthsMs);
  return now - session.startAt >= expectedLengthMs + OVERRUN_TIMEOUT_MS;
}

/** Whether the time from the planned end to the end of `range` is short enough to have been worked. */
export function isOverrunPlausible(range: InstantRange, shift: Shift | null): boolean {
  const plannedEndAt = getPlannedEndAt(range, shift);
  return plannedEndAt !== null && range.endAt - plannedEndAt <= MAX_PLAUSIBLE_OVERRUN_MS;
}
