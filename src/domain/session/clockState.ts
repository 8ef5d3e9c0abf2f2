import type { EndedSession } from '../pay/payInput';
import { LIMITS } from '../records/limits';
import type { Break, Session } from '../records/session';
import { getDurationMin, type Instant } from '../time/instant';

export type ClockRefusalCode =
  | 'alreadyClockedIn'
  | 'notClockedIn'
  | 'alreadyOnBreak'
  | 'notOnBreak'
  | 'tooManyBreaks'
  /** A delayed tap precedes the session's latest punch, or falls inside a finished session. */
  | 'outOfOrder';

export type ClockResult =
  { isApplied: true; session: Session } | { isApplied: false; code: ClockRefusalCode };

export function isClockedIn({ state }: Session): boolean {
  return state === 'running' || state === 'onBreak';
}

export function findOpenBreak({ breaks }: Session): Break | undefined {
  return breaks.find(({ endAt }) => endAt === null);
}

export function getLatestPunchAt({ startAt, breaks }: Session): Instant {
  return Math.max(startAt, ...breaks.map((item) => item.endAt ?? item.startAt));
}

/** Ends every break by `latestEndAt`, and drops those of zero minutes. */
function closeBreaks(breaks: readonly Break[], latestEndAt: Instant) {
  return breaks
    .map((item) => ({ ...item, endAt: Math.min(item.endAt ?? latestEndAt, latestEndAt) }))
    .filter((item) => getDurationMin(item) > 0);
}

/** `session` awaiting review, ended at `endAt` without a clock-out punch. */
export function endSession(session: Session, endAt: Instant): EndedSession {
  return { ...session, state: 'review', endAt, breaks: closeBreaks(session.breaks, endAt) };
}

export function punchBreakStart(session: Session, punchAt: Instant, breakId: string): ClockResult {
  if (session.state === 'onBreak') return { isApplied: false, code: 'alreadyOnBreak' };
  if (session.breaks.length >= LIMITS.breakCount) {
    return { isApplied: false, code: 'tooManyBreaks' };
  }
  const breaks = [...session.breaks, { id: breakId, startAt: punchAt, endAt: null, paid: false }];
  return { isApplied: true, session: { ...session, state: 'onBreak', breaks } };
}

export function punchBreakEnd(session: Session, punchAt: Instant): ClockResult {
  if (session.state !== 'onBreak') return { isApplied: false, code: 'notOnBreak' };
  const breaks = closeBreaks(session.breaks, punchAt);
  return { isApplied: true, session: { ...session, state: 'running', breaks } };
}

export function punchClockOut(session: Session, punchAt: Instant): ClockResult {
  return { isApplied: true, session: { ...endSession(session, punchAt), clockOutAt: punchAt } };
}

export interface ClockState {
  activeSession: Session | null;
  /** Newest first. */
  reviewSessions: EndedSession[];
}

/**
 * Sync can merge the running sessions of two devices. The latest is active, and each other is
 * offered for review, ending where the active one starts.
 */
export function getClockState(unsavedSessions: readonly Session[]): ClockState {
  // The id breaks a tie, so that every device chooses the same active session.
  const sessions = [...unsavedSessions].sort(
    (a, b) => b.startAt - a.startAt || (a.id < b.id ? -1 : 1),
  );
  const activeSession = sessions.find(isClockedIn) ?? null;
  const reviewSessions = sessions
    .filter((session) => session !== activeSession)
    .map((session) => {
      const inferredEndAt = Math.max(getLatestPunchAt(session), activeSession?.startAt ?? 0);
      return endSession(session, session.endAt ?? inferredEndAt);
    });
  return { activeSession, reviewSessions };
}

/** Every unsaved session, the active one first. */
export function listClockSessions({ activeSession, reviewSessions }: ClockState): Session[] {
  return activeSession ? [activeSession, ...reviewSessions] : reviewSessions;
}
