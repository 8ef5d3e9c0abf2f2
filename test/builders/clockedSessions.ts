import type { Session } from '../../src/domain/records/session';
import { buildSession, parseInstant } from './entities';

/** `time` is `HH:mm` in UTC on Tuesday 2027-01-19, the date of every builder's entities. */
export function parseTuesdayTime(time: string) {
  return parseInstant(`2027-01-19 ${time}`);
}

/** Has the id `session`, and was clocked in at 09:00. */
export function buildRunningSession(overrides: Partial<Session> = {}): Session {
  const { startAt = parseTuesdayTime('09:00') } = overrides;
  return buildSession({
    id: 'session',
    state: 'running',
    source: 'clock',
    endAt: null,
    clockInAt: startAt,
    ...overrides,
  });
}

/** As `buildRunningSession`, and clocked out at 17:00. */
export function buildReviewSession(overrides: Partial<Session> = {}): Session {
  const { endAt = parseTuesdayTime('17:00') } = overrides;
  return buildRunningSession({ state: 'review', endAt, clockOutAt: endAt, ...overrides });
}
