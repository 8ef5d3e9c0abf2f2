import { asc, between, sql } from 'drizzle-orm';
import type { Leave } from '../domain/records/leave';
import type { DateRange } from '../domain/time/localDate';
import type { Reader } from './database';
import { prepareRowQuery } from './prepareRowQuery';
import { leaves } from './schema/entities';

const selectLeaves = prepareRowQuery(leaves, (orm) =>
  orm
    .select()
    .from(leaves)
    .where(between(leaves.date, sql.placeholder('fromDate'), sql.placeholder('toDate')))
    .orderBy(asc(leaves.date)),
);

export function listLeaves(reader: Reader, { fromDate, toDate }: DateRange): Promise<Leave[]> {
  return selectLeaves(reader, { fromDate, toDate });
}
