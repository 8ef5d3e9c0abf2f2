import { and, asc, between, eq, gt, gte, lt, notExists, sql } from 'drizzle-orm';
import { LIMITS } from '../domain/records/limits';
import type { Shift } from '../domain/records/shift';
import type { Instant, InstantRange } from '../domain/time/instant';
import type { DateRange } from '../domain/time/localDate';
import { MS_PER_MINUTE } from '../domain/time/units';
import type { Reader } from './database';
import { prepareRowQuery } from './prepareRowQuery';
import { leaves, sessions, shifts } from './schema/entities';
import { MAX_SESSION_MS } from './sessions';

/** Bounds the index scan. The extra minute covers the seconds that the shift limit ignores. */
const MAX_SHIFT_MS = (LIMITS.shiftMin + 1) * MS_PER_MINUTE;

/** The shift intersects the range from the placeholder `startAt` to the placeholder `endAt`. */
const IS_IN_RANGE = and(
  gte(shifts.startAt, sql`${sql.placeholder('startAt')} - ${MAX_SHIFT_MS}`),
  lt(shifts.startAt, sql.placeholder('endAt')),
  gt(shifts.endAt, sql.placeholder('startAt')),
);

/** SQLite reads a negative limit as none. */
const NO_LIMIT = -1;

/** A session links to one shift, so this is how a double shift's second half counts as worked. */
function createCoversShiftMiddleCondition() {
  const middleAt = sql`(${shifts.startAt} + ${shifts.endAt}) / 2`;
  return and(
    eq(sessions.workplaceId, shifts.workplaceId),
    eq(sessions.state, 'saved'),
    between(sessions.startAt, sql`${middleAt} - ${MAX_SESSION_MS}`, middleAt),
    gt(sessions.endAt, middleAt),
  );
}

/** A shift is open while it is not skipped, not replaced by leave, and has no session. */
function createIsOpenCondition(orm: Reader['orm']) {
  const isSameDay = and(eq(leaves.date, shifts.date), eq(leaves.workplaceId, shifts.workplaceId));
  return and(
    eq(shifts.isSkipped, false),
    notExists(orm.select({ id: leaves.id }).from(leaves).where(isSameDay)),
    notExists(
      orm.select({ id: sessions.id }).from(sessions).where(eq(sessions.shiftId, shifts.id)),
    ),
    notExists(
      orm.select({ id: sessions.id }).from(sessions).where(createCoversShiftMiddleCondition()),
    ),
  );
}

const selectShiftsByDate = prepareRowQuery(shifts, (orm) =>
  orm
    .select()
    .from(shifts)
    .where(between(shifts.date, sql.placeholder('fromDate'), sql.placeholder('toDate')))
    .orderBy(asc(shifts.date), asc(shifts.startAt)),
);

/** The shifts whose `date` is in `range`, earliest first. */
export function listShiftsByDate(
  reader: Reader,
  { fromDate, toDate }: DateRange,
): Promise<Shift[]> {
  return selectShiftsByDate(reader, { fromDate, toDate });
}

const selectShifts = prepareRowQuery(shifts, (orm) =>
  orm.select().from(shifts).where(IS_IN_RANGE).orderBy(asc(shifts.startAt)),
);

/** The shifts that intersect `range`, earliest first. */
export function listShifts(reader: Reader, { startAt, endAt }: InstantRange): Promise<Shift[]> {
  return selectShifts(reader, { startAt, endAt });
}

const selectOpenShifts = prepareRowQuery(shifts, (orm) =>
  orm
    .select()
    .from(shifts)
    .where(and(IS_IN_RANGE, createIsOpenCondition(orm)))
    .orderBy(asc(shifts.startAt))
    .limit(sql.placeholder('maxCount')),
);

/** The open shifts that intersect `range`, earliest first. One that has ended is a missed punch. */
export function listOpenShifts(reader: Reader, { startAt, endAt }: InstantRange): Promise<Shift[]> {
  return selectOpenShifts(reader, { startAt, endAt, maxCount: NO_LIMIT });
}

/** The first `maxCount` open shifts that end after `now`, one in progress included. */
export function listUpcomingShifts(
  reader: Reader,
  now: Instant,
  maxCount: number,
): Promise<Shift[]> {
  return selectOpenShifts(reader, { startAt: now, endAt: Number.MAX_SAFE_INTEGER, maxCount });
}
