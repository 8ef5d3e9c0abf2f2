import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ClockAction, WatchCommandStatus } from '../../domain/wearables/watchCommand';

/** Every command that a watch has delivered. A row outlives its outcome to detect duplicates. */
export const watchCommands = sqliteTable(
  'watchCommands',
  {
    id: text().primaryKey(),
    action: text().$type<ClockAction>().notNull(),
    tappedAt: integer().notNull(),
    previousId: text(),
    status: text().$type<WatchCommandStatus>().notNull(),
    /** The first delivery while `waiting`; afterwards, the outcome or the latest redelivery. */
    updatedAt: integer().notNull(),
  },
  (table) => [
    index('watchCommandsByStatus').on(table.status, table.tappedAt),
    index('watchCommandsByUpdate').on(table.updatedAt),
  ],
);
