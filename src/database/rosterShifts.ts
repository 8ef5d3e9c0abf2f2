import { and, asc, eq, gt, gte, notExists, type SQL } from 'drizzle-orm';
import type { Shift } from '../domain/records/shift';
import type { Instant } from '../domain/time/instant';
import { addDays } from '../domain/time/localDate';
import { toLocalDate } from '../domain/time/zonedTime';
import { findEntities, listEntities } from './entities';
import type { Reader } from './database';
import { sessions, shifts } from './schema/entities';
import { listShiftsByDate } from './shifts';

/** The shifts that meet `condition`, start after `now`, and are neither skipped nor worked. */
function listFutureShifts({ orm }: Reader, now: Instant, condition?: SQL): Promise<Shift[]> {
  // Bounds the scan of each index on `date`: no time zone is more than a day behind UTC.
  const minDate = addDays(toLocalDate(now, 'UTC'), -1);
  return orm
    .select()
    .from(shifts)
    .where(
      and(
        condition,
        gte(shifts.date, minDate),
        gt(shifts.startAt, now),
        eq(shifts.isSkipped, false),
        notExists(
          orm.select({ id: sessions.id }).from(sessions).where(eq(sessions.shiftId, shifts.id)),
        ),
      ),
    )
    .orderBy(asc(shifts.date));
}

export function listFutureWorkplaceShifts(
  reader: Reader,
  now: Instant,
  workplaceId: string,
): Promise<Shift[]> {
  return listFutureShifts(reader, now, eq(shifts.workplaceId, workplaceId));
}

export function listUneditedFutureShifts(
  reader: Reader,
  now: Instant,
  { rotationId, templateId }: { rotationId?: string; templateId?: string } = {},
): Promise<Shift[]> {
  const condition = and(
    rotationId === undefined ? undefined : eq(shifts.rotationId, rotationId),
    templateId === undefined ? undefined : eq(shifts.templateId, templateId),
    eq(shifts.editedAfterGenerate, false),
  );
  return listFutureShifts(reader, now, condition);
}

/** The stored shifts that have the id or a date of `candidates`, which are in date order. */
export async function listConflictingShifts(
  reader: Reader,
  candidates: readonly Shift[],
): Promise<Shift[]> {
  const [first, last] = [candidates[0], candidates.at(-1)];
  if (!first || !last) return [];
  const onDates = await listShiftsByDate(reader, { fromDate: first.date, toDate: last.date });
  const foundIds = new Set(onDates.map(({ id }) => id));
  // A generated shift keeps its id when the user moves it to another date.
  const otherIds = candidates.map(({ id }) => id).filter((id) => !foundIds.has(id));
  return [...onDates, ...(await findEntities(reader, 'Shift', otherIds))];
}

export async function isTemplateInUse(reader: Reader, templateId: string): Promise<boolean> {
  const rows = await reader.orm
    .select({ id: shifts.id })
    .from(shifts)
    .where(eq(shifts.templateId, templateId))
    .limit(1);
  const rotations = await listEntities(reader, 'Rotation');
  return rows.length > 0 || rotations.some(({ days }) => days.includes(templateId));
}
