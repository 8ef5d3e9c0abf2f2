import { and, asc, desc, eq, gt, gte, inArray, lt } from 'drizzle-orm';
import { LIMITS } from '../domain/records/limits';
import type { Session } from '../domain/records/session';
import type { InstantRange } from '../domain/time/instant';
import { MS_PER_MINUTE } from '../domain/time/units';
import { splitIntoBatches } from './batches';
import type { Reader } from './database';
import { readRows } from './readRows';
import { sessions } from './schema/entities';

/** Bounds the index scan. The extra minute covers the seconds that the session limit ignores. */
const MAX_SESSION_MS = (LIMITS.sessionMin + 1) * MS_PER_MINUTE;

/** The saved sessions that intersect `range`, oldest first. */
export function listSavedSessions(
  reader: Reader,
  range: InstantRange,
  workplaceId?: string,
): Promise<Session[]> {
  const query = reader.orm
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.state, 'saved'),
        workplaceId === undefined ? undefined : eq(sessions.workplaceId, workplaceId),
        gte(sessions.startAt, range.startAt - MAX_SESSION_MS),
        lt(sessions.startAt, range.endAt),
        gt(sessions.endAt, range.startAt),
      ),
    )
    .orderBy(asc(sessions.startAt));
  return readRows(sessions, query);
}

/** The sessions that are running, on break or awaiting review, newest first. */
export function listUnsavedSessions(reader: Reader): Promise<Session[]> {
  return reader.orm
    .select()
    .from(sessions)
    .where(inArray(sessions.state, ['running', 'onBreak', 'review']))
    .orderBy(desc(sessions.startAt));
}

export async function findLatestSavedSession(reader: Reader): Promise<Session | null> {
  const [session] = await reader.orm
    .select()
    .from(sessions)
    .where(eq(sessions.state, 'saved'))
    .orderBy(desc(sessions.startAt))
    .limit(1);
  return session ?? null;
}

/** The sessions, in any state, that are linked to one of `shiftIds`. */
export async function listLinkedSessions(
  reader: Reader,
  shiftIds: readonly string[],
): Promise<Session[]> {
  const batches = splitIntoBatches(shiftIds).map((batch) =>
    reader.orm.select().from(sessions).where(inArray(sessions.shiftId, batch)),
  );
  return (await Promise.all(batches)).flat();
}
