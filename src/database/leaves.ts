import { asc, between } from 'drizzle-orm';
import type { Leave } from '../domain/records/leave';
import type { DateRange } from '../domain/time/localDate';
import type { Reader } from './database';
import { leaves } from './schema/entities';

export function listLeaves(reader: Reader, range: DateRange): Promise<Leave[]> {
  return reader.orm
    .select()
    .from(leaves)
    .where(between(leaves.date, range.fromDate, range.toDate))
    .orderBy(asc(leaves.date));
}
