import type { Envelope } from '@shift-planner/protocol';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecordType } from '../../domain/records/recordTypes';
import type { SyncState } from '../../domain/sync/syncState';

/** At most one row. */
export const syncStates = sqliteTable('syncStates', {
  id: integer().primaryKey(),
  state: text({ mode: 'json' }).$type<SyncState>().notNull(),
});

/** Pulled records that this version of the app cannot decode. `key` is `getRecordKey`'s. */
export const quarantinedRecords = sqliteTable('quarantinedRecords', {
  key: text().primaryKey(),
  envelope: text({ mode: 'json' }).$type<Envelope>().notNull(),
});

/** During the full pull that follows an expired cursor: the local records not yet received. */
export const unseenRecords = sqliteTable(
  'unseenRecords',
  { type: text().$type<RecordType>().notNull(), id: text().notNull() },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);
