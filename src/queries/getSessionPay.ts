import type { Reader } from '../database/database';
import { findEntity } from '../database/entities';
import { estimateSession, type SessionEstimate } from '../domain/pay/estimateSession';
import type { PayInput } from '../domain/pay/payInput';
import type { Session } from '../domain/records/session';
import type { Instant } from '../domain/time/instant';
import { toLocalDate } from '../domain/time/zonedTime';
import type { AppContext } from '../services/services';
import { readPayInput } from './getPayInput';

export interface SessionPay {
  session: Session;
  estimate: SessionEstimate;
}

/** Reads what the pay of `session` depends on. A session without an end runs until `now`. */
export function readSessionPayInput(
  reader: Reader,
  session: Session,
  now: Instant,
): Promise<PayInput> {
  const { startAt, endAt, timezone, workplaceId } = session;
  const range = {
    fromDate: toLocalDate(startAt, timezone),
    toDate: toLocalDate(Math.max(startAt, endAt ?? now), timezone),
  };
  return readPayInput(reader, { range, workplaceId });
}

/** Null unless `sessionId` is that of a saved session. */
export function getSessionPay(context: AppContext, sessionId: string): Promise<SessionPay | null> {
  const now = context.time.getNow();
  return context.database.read(async (reader) => {
    const session = await findEntity(reader, 'Session', sessionId);
    if (session?.state !== 'saved') return null;
    const input = await readSessionPayInput(reader, session, now);
    return { session, estimate: estimateSession(input, session, now) };
  });
}
