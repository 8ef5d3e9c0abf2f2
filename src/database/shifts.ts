import { and, asc, between, eq, gt, gte, lt, notExists } from 'drizzle-orm';
import { LIMITS } from '../domain/records/limits';
import type { Shift } from '../domain/records/shift';
import type { Instant, InstantRange } from '../domain/time/instant';
import type { DateRange } from '../domain/time/localDate';
import { MS_PER_MINUTE } from '../domain/time/units';
import type { Reader } from './database';
import { readRows } from './readRows';
import { leaves, sessions, shifts } from './schema/entities';

/** Bounds the index scan. The extra minute covers the seconds that the shift limit ignores. */
const MAX_SHIFT_MS = (LIMITS.shiftMin + 1) * MS_PER_MINUTE;

function createEndsAfterCondition(instant: Instant) {
  return and(gte(shifts.startAt, instant - MAX_SHIFT_MS), gt(shifts.endAt, instant));
}

/** A shift is open while it is not skipped, not replaced by leave, and linked to no session. */
function createIsOpenCondition({ orm }: Reader) {
  const isSameDay = and(eq(leaves.date, shifts.date), eq(leaves.workplaceId, shifts.workplaceId));
  return and(
    eq(shifts.isSkipped, false),
    notExists(orm.select({ id: leaves.id }).from(leaves).where(isSameDay)),
    notExists(
      orm.select({ id: sessions.id }).from(sessions).where(eq(sessions.shiftId, shifts.id)),
    ),
  );
}

/** The shifts whose `date` is in `range`, earliest first. */
export function listShiftsByDate(reader: Reader, range: DateRange): Promise<Shift[]> {
  const query = reader.orm
    .select()
    .from(shifts)
    .where(between(shifts.date, range.fromDate, range.toDate))
    .orderBy(asc(shifts.date), asc(shifts.startAt));
  return readRows(shifts, query);
}

/** The shifts that intersect `range`, earliest first. */
export function listShifts(reader: Reader, range: InstantRange): Promise<Shift[]> {
  return reader.orm
    .select()
    .from(shifts)
    .where(and(createEndsAfterCondition(range.startAt), lt(shifts.startAt, range.endAt)))
    .orderBy(asc(shifts.startAt));
}

/** The open shifts that intersect `range`, earliest first. One that has ended is a missed punch. */
export function listOpenShifts(reader: Reader, range: InstantRange): Promise<Shift[]> {
  return reader.orm
    .select()
    .from(shifts)
    .where(
      and(
        createEndsAfterCondition(range.startAt),
        lt(shifts.startAt, range.endAt),
        createIsOpenCondition(reader),
      ),
    )
    .orderBy(asc(shifts.startAt));
}

/** The first `maxCount` open shifts that end after `now`, one in progress included. */
export function listUpcomingShifts(
  reader: Reader,
  now: Instant,
  maxCount: number,
): Promise<Shift[]> {
  return reader.orm
    .select()
    .from(shifts)
    .where(and(createEndsAfterCondition(now), createIsOpenCondition(reader)))
    .orderBy(asc(shifts.startAt))
    .limit(maxCount);
}
