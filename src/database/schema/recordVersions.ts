import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DecodedRecord } from '../../domain/records/envelope';
import type { RecordType } from '../../domain/records/recordTypes';

/** One row per record. A row with `isDeleted` is a tombstone, and has no entity row. */
export const recordVersions = sqliteTable(
  'recordVersions',
  {
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    updatedAt: integer().notNull(),
    isDeleted: integer({ mode: 'boolean' }).notNull(),
    /** True until the server has acknowledged this `updatedAt`. */
    isDirty: integer({ mode: 'boolean' }).notNull(),
    /** When a backup restored the record. Null otherwise, and once that version has synced. */
    restoredAt: integer(),
    extraData: text({ mode: 'json' }).$type<DecodedRecord['extraData']>(),
  },
  (table) => [
    primaryKey({ columns: [table.type, table.id] }),
    index('recordVersionsByDirty').on(table.isDirty),
    index('recordVersionsByDeleted').on(table.isDeleted, table.updatedAt),
  ],
);
