import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Values that belong to this device, and are never synced or backed up. */
export const deviceStateEntries = sqliteTable('deviceState', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
