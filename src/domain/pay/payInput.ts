import type { Leave } from '../records/leave';
import type { PayPolicy } from '../records/payPolicy';
import type { Session } from '../records/session';
import type { Settings } from '../records/settings';
import type { Shift } from '../records/shift';
import type { Workplace } from '../records/workplace';
import type { Instant } from '../time/instant';

/** The records that the pay of a date range depends on: see `getPayWindow`. */
export interface PayInput {
  weekStart: Settings['weekStart'];
  workplaces: readonly Workplace[];
  payPolicies: readonly PayPolicy[];
  /** Every session of this list counts, whatever its `state`. */
  sessions: readonly EndedSession[];
  shifts: readonly Shift[];
  leaves: readonly Leave[];
}

export type EndedSession = Session & { endAt: Instant };

export function hasEnded(session: Session): session is EndedSession {
  return session.endAt !== null;
}

/** `input` as if `session` were saved at `now`, replacing the stored session with the same id. */
export function includeSession(input: PayInput, session: Session, now: Instant): PayInput {
  const otherSessions = input.sessions.filter(({ id }) => id !== session.id);
  return { ...input, sessions: [...otherSessions, { ...session, endAt: session.endAt ?? now }] };
}
