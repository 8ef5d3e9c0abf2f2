import { and, asc, desc, eq, exists, gt, gte, inArray, lt, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { LIMITS } from '../domain/records/limits';
import type { Session } from '../domain/records/session';
import type { InstantRange } from '../domain/time/instant';
import { MS_PER_MINUTE } from '../domain/time/units';
import { splitIntoBatches } from './batches';
import type { Reader } from './database';
import { prepareRowQuery } from './prepareRowQuery';
import { sessions } from './schema/entities';

/** Bounds the index scan. The extra minute covers the seconds that the session limit ignores. */
export const MAX_SESSION_MS = (LIMITS.sessionMin + 1) * MS_PER_MINUTE;

/** The placeholders `startAt` and `endAt` are those of the range. */
function prepareSavedSessionsQuery(createCondition?: (orm: Reader['orm']) => SQL) {
  return prepareRowQuery(sessions, (orm) =>
    orm
      .select()
      .from(sessions)
      .where(
        and(
          eq(sessions.state, 'saved'),
          gte(sessions.startAt, sql`${sql.placeholder('startAt')} - ${MAX_SESSION_MS}`),
          lt(sessions.startAt, sql.placeholder('endAt')),
          gt(sessions.endAt, sql.placeholder('startAt')),
          createCondition?.(orm),
        ),
      )
      .orderBy(asc(sessions.startAt)),
  );
}

const selectSavedSessions = prepareSavedSessionsQuery();

const selectWorkplaceSessions = prepareSavedSessionsQuery(() =>
  eq(sessions.workplaceId, sql.placeholder('workplaceId')),
);

/** The saved sessions that intersect `range`, oldest first. */
export function listSavedSessions(
  reader: Reader,
  { startAt, endAt }: InstantRange,
  workplaceId?: string,
): Promise<Session[]> {
  return workplaceId === undefined
    ? selectSavedSessions(reader, { startAt, endAt })
    : selectWorkplaceSessions(reader, { startAt, endAt, workplaceId });
}

const selectIntersectingSessions = prepareSavedSessionsQuery((orm) => {
  const other = alias(sessions, 'other');
  const isIntersecting = and(
    eq(other.workplaceId, sessions.workplaceId),
    eq(other.state, 'saved'),
    gte(other.startAt, sql`${sessions.startAt} - ${MAX_SESSION_MS}`),
    lt(other.startAt, sessions.endAt),
    gt(other.endAt, sessions.startAt),
    ne(other.id, sessions.id),
  );
  return exists(orm.select({ id: other.id }).from(other).where(isIntersecting));
});

/** Of `listSavedSessions`, those that intersect another saved session at their workplace. */
export function listIntersectingSessions(
  reader: Reader,
  { startAt, endAt }: InstantRange,
): Promise<Session[]> {
  return selectIntersectingSessions(reader, { startAt, endAt });
}

const selectUnsavedSessions = prepareRowQuery(sessions, (orm) =>
  orm
    .select()
    .from(sessions)
    .where(inArray(sessions.state, ['running', 'onBreak', 'review']))
    .orderBy(desc(sessions.startAt)),
);

/** The sessions that are running, on break or awaiting review, newest first. */
export function listUnsavedSessions(reader: Reader): Promise<Session[]> {
  return selectUnsavedSessions(reader);
}

const selectLatestSession = prepareRowQuery(sessions, (orm) =>
  orm
    .select()
    .from(sessions)
    .where(eq(sessions.state, 'saved'))
    .orderBy(desc(sessions.startAt))
    .limit(1),
);

export async function findLatestSavedSession(reader: Reader): Promise<Session | null> {
  const [session] = await selectLatestSession(reader);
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
