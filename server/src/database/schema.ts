import { PROTOCOL_LIMITS } from '@shift-planner/protocol';
import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const RECORD_COUNT_CONSTRAINT = 'accounts_record_count_limit';

const createIntegerColumn = () => bigint({ mode: 'number' }).notNull();
const createTimestampColumn = () => timestamp({ withTimezone: true });

/** Every write to an account's records first locks its row here. */
export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey(),
    epoch: uuid().notNull().defaultRandom(),
    /** The counter from which record versions are taken. */
    version: createIntegerColumn().default(0),
    /** The highest version of a purged tombstone. */
    purgedVersion: createIntegerColumn().default(0),
    recordCount: integer().notNull().default(0),
  },
  (table) => [
    check(
      RECORD_COUNT_CONSTRAINT,
      sql`${table.recordCount} <= ${sql.raw(String(PROTOCOL_LIMITS.accountRecordCount))}`,
    ),
  ],
);

export const records = pgTable(
  'records',
  {
    accountId: uuid().notNull(),
    type: text().notNull(),
    id: text().notNull(),
    version: createIntegerColumn(),
    /** The envelope's `updatedAt`, in epoch milliseconds. */
    updatedAt: createIntegerColumn(),
    /** When the server received the tombstone; null for a live record. */
    deletedAt: createTimestampColumn(),
    /** The envelope as JSON text. No query reads inside it, and jsonb would refuse U+0000. */
    document: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.type, table.id] }),
    index('records_by_version').on(table.accountId, table.version),
    index('records_by_deletion')
      .on(table.accountId, table.deletedAt)
      .where(isNotNull(table.deletedAt)),
  ],
);

/** An account owns Pro while one of its purchases is not revoked. */
export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey(),
    accountId: uuid().notNull(),
    revokedAt: createTimestampColumn(),
    /** The date of the store's statement that this row reflects. */
    statedAt: createTimestampColumn().notNull(),
  },
  (table) => [index('purchases_by_account').on(table.accountId)],
);

export const accessTokens = pgTable(
  'access_tokens',
  {
    /** SHA-256 of the token, in hexadecimal. */
    hash: text().primaryKey(),
    accountId: uuid().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index('access_tokens_by_account').on(table.accountId, table.createdAt)],
);
