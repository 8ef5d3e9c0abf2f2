import { and, eq, inArray } from 'drizzle-orm';
import type { RecordType } from '../domain/records/recordTypes';
import { splitIntoBatches } from './batches';
import type { Reader } from './database';
import { recordVersions } from './schema/recordVersions';

/** The versions of `ids` by id, tombstones included. An id that was never stored has none. */
export async function findVersions(reader: Reader, type: RecordType, ids: readonly string[]) {
  const { id, updatedAt, isDeleted } = recordVersions;
  const batches = splitIntoBatches(ids).map((batch) =>
    reader.orm
      .select({ id, updatedAt, isDeleted })
      .from(recordVersions)
      .where(and(eq(recordVersions.type, type), inArray(id, batch))),
  );
  return new Map((await Promise.all(batches)).flat().map((version) => [version.id, version]));
}
