import type { Session } from '../domain/records/session';
import { doRangesOverlap, type InstantRange } from '../domain/time/instant';
import { readClockState } from './clockState';
import type { Reader } from './database';
import { listSavedSessions } from './sessions';

/** The sessions in any state that share a whole minute with `range`. The active one has no end. */
export async function listSessionsInRange(reader: Reader, range: InstantRange): Promise<Session[]> {
  const { activeSession, reviewSessions } = await readClockState(reader);
  const sessions = [
    ...(await listSavedSessions(reader, range)),
    ...reviewSessions,
    ...(activeSession ? [activeSession] : []),
  ];
  return sessions.filter(({ startAt, endAt }) =>
    doRangesOverlap({ startAt, endAt: endAt ?? Infinity }, range),
  );
}
