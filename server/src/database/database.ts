import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import path from 'node:path';
import { Client, Pool } from 'pg';

export type Database = NodePgDatabase & { $client: Pool };

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');
/** An arbitrary advisory lock key, the same in every instance. */
const MIGRATION_LOCK_KEY = 7_301_001;
const CONNECTION_TIMEOUT_MS = 5000;
/** Below the client's 30 s timeout. It also frees the row lock of an instance that lost power. */
const STATEMENT_TIMEOUT_MS = 25_000;

/** Instances that start together take turns. Closing the connection releases the lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}

export function createDatabase(databaseUrl: string, poolSize: number): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  return drizzle(pool, { casing: 'snake_case' });
}
