import { getRecordKey } from '@shift-planner/protocol';
import { eq, sql } from 'drizzle-orm';
import { groupBy } from '../domain/collections';
import { processInChunks, type ProgressListener } from '../domain/progress';
import type { DecodedRecord } from '../domain/records/envelope';
import { RECORD_TYPES } from '../domain/records/recordTypes';
import type { Instant } from '../domain/time/instant';
import { splitIntoBatches } from './batches';
import type { Reader, Writer } from './database';
import { findEntities } from './entities';
import { createReplaceClause, deleteEntityRows, upsertEntityRows } from './entityRows';
import { matchKeys } from './matchRows';
import { prepareRowQuery } from './prepareRowQuery';
import { recordVersions } from './schema/recordVersions';

// Whole records, with their `updatedAt` and tombstones, for backup and sync.

export type RecordVersion = typeof recordVersions.$inferSelect;
export type RecordKey = Pick<DecodedRecord, 'type' | 'id'>;

/** Keys that have neither a live record nor a tombstone are left out. */
export function findVersionsByKey(
  reader: Reader,
  keys: readonly RecordKey[],
): Promise<RecordVersion[]> {
  return reader.orm.select().from(recordVersions).where(matchKeys(recordVersions, keys));
}

/** Joins each of `versions` with its entity. The result is grouped by type. */
export async function loadRecords(
  reader: Reader,
  versions: readonly RecordVersion[],
): Promise<DecodedRecord[]> {
  const records: DecodedRecord[] = [];
  for (const type of RECORD_TYPES) {
    const typeVersions = versions.filter((version) => version.type === type);
    const entities = await findEntities(
      reader,
      type,
      typeVersions.map(({ id }) => id),
    );
    const entitiesById = new Map(entities.map((entity) => [entity.id, entity]));
    for (const { id, updatedAt, extraData } of typeVersions) {
      records.push({ type, id, updatedAt, extraData, entity: entitiesById.get(id) ?? null });
    }
  }
  return records;
}

export function indexByRecordKey<Item extends RecordKey>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map((item) => [getRecordKey(item), item]));
}

const selectLiveVersions = prepareRowQuery(recordVersions, (orm) =>
  orm
    .select()
    .from(recordVersions)
    .where(eq(recordVersions.isDeleted, false))
    .orderBy(sql`rowid`),
);

/** Grouped by type, each in insertion order. */
export async function loadLiveRecords(
  reader: Reader,
  onProgress?: ProgressListener,
): Promise<DecodedRecord[]> {
  const versionsByType = groupBy(await selectLiveVersions(reader), ({ type }) => type);
  const records: DecodedRecord[] = [];
  await processInChunks(
    RECORD_TYPES.flatMap((type) => versionsByType.get(type) ?? []),
    async (chunk) => void records.push(...(await loadRecords(reader, chunk))),
    onProgress,
  );
  return records;
}

/** Stores `records` as they are, `updatedAt` included. Each type and id must occur at most once. */
export async function storeRecords(
  writer: Writer,
  records: readonly DecodedRecord[],
  { isDirty, restoredAt = null }: { isDirty: boolean; restoredAt?: Instant | null },
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const typeRecords = records.filter((record) => record.type === type);
    const deletedIds = typeRecords.filter(({ entity }) => !entity).map(({ id }) => id);
    await upsertEntityRows(
      writer,
      type,
      typeRecords.flatMap(({ entity }) => entity ?? []),
    );
    await deleteEntityRows(writer, type, deletedIds);
  }
  for (const batch of splitIntoBatches(records)) {
    await writer.orm
      .insert(recordVersions)
      .values(
        batch.map(({ entity, ...version }) => ({
          ...version,
          isDeleted: !entity,
          isDirty,
          restoredAt,
        })),
      )
      .onConflictDoUpdate({
        target: [recordVersions.type, recordVersions.id],
        set: createReplaceClause(recordVersions),
      });
  }
}
