import type { EndedSession } from '../pay/payInput';
import { getPlannedBreak } from '../pay/scheduledTime';
import type { Break, Session } from '../records/session';
import type { Shift } from '../records/shift';
import type { Instant } from '../time/instant';

export type EndedBreak = Break & { endAt: Instant };

/** A session being edited. `workplaceId` is null when saving will create the first workplace. */
export interface SessionDraft extends Omit<EndedSession, 'workplaceId' | 'breaks'> {
  workplaceId: string | null;
  breaks: EndedBreak[];
}

export type SessionTimes = Pick<SessionDraft, 'startAt' | 'endAt' | 'breaks'>;

export const SESSION_DEFAULTS = {
  shiftId: null,
  state: 'saved',
  source: 'manual',
  note: '',
  breaks: [],
  clockInAt: null,
  clockOutAt: null,
  rateOverride: null,
} satisfies Partial<Session>;

export function toSessionDraft(session: EndedSession): SessionDraft {
  const breaks = session.breaks.map((item) => ({ ...item, endAt: item.endAt ?? session.endAt }));
  return { ...session, breaks };
}

/**
 * A session with the times and the planned break of `shift`. The break takes `id` too, so that two
 * devices create the same record.
 */
export function createPlannedSession(shift: Shift, id: string) {
  const { workplaceId, startAt, endAt, timezone } = shift;
  const plannedBreak = getPlannedBreak(shift);
  const breaks = plannedBreak ? [{ ...plannedBreak, id, paid: false }] : [];
  return {
    ...SESSION_DEFAULTS,
    id,
    shiftId: shift.id,
    workplaceId,
    startAt,
    endAt,
    timezone,
    breaks,
  };
}
