import { inArray, sql } from 'drizzle-orm';
import { getOrInsert } from '../domain/collections';
import { encodeEntity } from '../domain/records/envelope';
import {
  RECORD_TYPES,
  type EntityOf,
  type EntitySet,
  type RecordType,
} from '../domain/records/recordTypes';
import type { Instant } from '../domain/time/instant';
import { splitIntoBatches } from './batches';
import type { Reader, Writer } from './database';
import { deleteEntityRows, upsertEntityRows } from './entityRows';
import { prepareRowQuery } from './prepareRowQuery';
import { ENTITY_TABLES } from './schema/entities';
import { recordVersions } from './schema/recordVersions';

type VersionChange = Pick<
  typeof recordVersions.$inferInsert,
  'type' | 'id' | 'isDeleted' | 'extraData'
>;

/** An edit has precedence over the version that it replaces, whatever the device's clock says. */
async function stampVersions(writer: Writer, changes: VersionChange[], updatedAt: Instant) {
  for (const batch of splitIntoBatches(changes)) {
    await writer.orm
      .insert(recordVersions)
      .values(batch.map((change) => ({ ...change, updatedAt, isDirty: true })))
      .onConflictDoUpdate({
        target: [recordVersions.type, recordVersions.id],
        set: {
          updatedAt: sql`max(excluded.updatedAt, ${recordVersions.updatedAt} + 1)`,
          isDeleted: sql`excluded.isDeleted`,
          isDirty: true,
          // An edit of a live record keeps the fields that only a newer app knows.
          extraData: sql`iif(excluded.isDeleted or ${recordVersions.isDeleted}, excluded.extraData, ${recordVersions.extraData})`,
        },
      });
  }
}

function prepareEntityQueries(type: RecordType) {
  const table = ENTITY_TABLES[type];
  const ids = sql`(select value from json_each(${sql.placeholder('idsJson')}))`;
  return {
    selectAll: prepareRowQuery(table, (orm) =>
      orm
        .select()
        .from(table)
        .orderBy(sql`rowid`),
    ),
    selectByIds: prepareRowQuery(table, (orm) =>
      orm.select().from(table).where(inArray(table.id, ids)),
    ),
  };
}

const queriesByType = new Map<RecordType, ReturnType<typeof prepareEntityQueries>>();

function getEntityQueries(type: RecordType) {
  return getOrInsert(queriesByType, type, () => prepareEntityQueries(type));
}

/** Reads a whole table, in insertion order: only for types that do not grow with history. */
export async function listEntities<Type extends RecordType>(
  reader: Reader,
  type: Type,
): Promise<EntityOf<Type>[]> {
  return (await getEntityQueries(type).selectAll(reader)) as EntityOf<Type>[];
}

/** Ids without a live entity are left out. */
export async function findEntities<Type extends RecordType>(
  reader: Reader,
  type: Type,
  ids: readonly string[],
): Promise<EntityOf<Type>[]> {
  if (ids.length === 0) return [];
  const { selectByIds } = getEntityQueries(type);
  return (await selectByIds(reader, { idsJson: JSON.stringify(ids) })) as EntityOf<Type>[];
}

export async function findEntity<Type extends RecordType>(
  reader: Reader,
  type: Type,
  id: string,
): Promise<EntityOf<Type> | null> {
  const [entity] = await findEntities(reader, type, [id]);
  return entity ?? null;
}

/**
 * Inserts or replaces `entities` as an edit, stamped max(`updatedAt`, previous stamp + 1 ms).
 * Throws if one violates its record schema, so that every backup that the app writes restores.
 */
export async function saveEntities<Type extends RecordType>(
  writer: Writer,
  type: Type,
  entities: readonly EntityOf<Type>[],
  updatedAt: Instant = writer.now,
): Promise<void> {
  for (const entity of entities) encodeEntity(type, entity);
  await upsertEntityRows(writer, type, entities);
  const changes = entities.map(({ id }) => ({ type, id, isDeleted: false, extraData: null }));
  await stampVersions(writer, changes, updatedAt);
}

export async function saveEntitySet(writer: Writer, entitySet: EntitySet): Promise<void> {
  for (const type of RECORD_TYPES) await saveEntities(writer, type, entitySet[type] ?? []);
}

/** Replaces live entities with tombstones, stamped as in `saveEntities`, and returns the entities. */
export async function deleteEntities<Type extends RecordType>(
  writer: Writer,
  type: Type,
  ids: readonly string[],
  updatedAt: Instant = writer.now,
): Promise<EntityOf<Type>[]> {
  const entities = await findEntities(writer, type, ids);
  await deleteEntityRows(
    writer,
    type,
    entities.map(({ id }) => id),
  );
  const changes = entities.map((entity: EntityOf<RecordType>) => ({
    type,
    id: entity.id,
    isDeleted: true,
    // Sync distinguishes the deletion of a saved session from the discard of an unsaved one.
    extraData: 'state' in entity ? { state: entity.state } : null,
  }));
  await stampVersions(writer, changes, updatedAt);
  return entities;
}
