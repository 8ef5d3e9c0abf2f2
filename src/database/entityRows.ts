import { getTableColumns, inArray, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { EntityOf, RecordType } from '../domain/records/recordTypes';
import { splitIntoBatches } from './batches';
import type { Writer } from './database';
import { ENTITY_TABLES } from './schema/entities';

// These functions leave `recordVersions` untouched. Commands use entities.ts or records.ts.

/** The `set` clause of an upsert that replaces every column of `table`. */
export function createReplaceClause(table: SQLiteTable) {
  return Object.fromEntries(
    Object.keys(getTableColumns(table)).map((name) => [
      name,
      sql`excluded.${sql.identifier(name)}`,
    ]),
  );
}

export async function upsertEntityRows(
  writer: Writer,
  type: RecordType,
  entities: readonly EntityOf<RecordType>[],
): Promise<void> {
  const table = ENTITY_TABLES[type];
  for (const batch of splitIntoBatches(entities)) {
    await writer.orm
      .insert(table)
      .values(batch)
      .onConflictDoUpdate({ target: table.id, set: createReplaceClause(table) });
    writer.changedTopics.add('records');
  }
}

export async function deleteEntityRows(
  writer: Writer,
  type: RecordType,
  ids: readonly string[],
): Promise<void> {
  const table = ENTITY_TABLES[type];
  for (const batch of splitIntoBatches(ids)) {
    await writer.orm.delete(table).where(inArray(table.id, batch));
    writer.changedTopics.add('records');
  }
}
