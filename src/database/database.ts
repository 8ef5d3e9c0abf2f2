import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { DeviceState } from '../domain/deviceState';
import type { Instant } from '../domain/time/instant';
import type { SqlDriver, SqlValue } from '../services/sqlDriver';
import type { TimeProvider } from '../services/timeProvider';
import { migrateDatabase } from './migrateDatabase';
import { runTransaction } from './runTransaction';

/** What a transaction changed: any record, one device state key, or a local table. */
export type ChangeTopic = 'records' | keyof DeviceState | 'syncState' | 'watchCommands';

export interface Reader {
  orm: SqliteRemoteDatabase;
}

export interface Writer extends Reader {
  /** When the write was requested, which precedes any wait for the connection. */
  now: Instant;
  /** Repositories add to it, and listeners receive it after the commit. */
  changedTopics: Set<ChangeTopic>;
}

type ChangeListener = (topics: ReadonlySet<ChangeTopic>) => Promise<void> | void;

/**
 * The one connection, with serialized access: no unrelated statement runs inside an open
 * transaction. A `read` or `write` call inside the callback of another deadlocks.
 */
export interface Database {
  read<Result>(callback: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Runs `callback` in one transaction, and resolves after the change listeners have. */
  write<Result>(callback: (writer: Writer) => Promise<Result>): Promise<Result>;
  /** Listeners run one at a time, oldest first. Returns a function that unsubscribes `listener`. */
  subscribe(listener: ChangeListener): () => void;
}

export async function openDatabase(driver: SqlDriver, time: TimeProvider): Promise<Database> {
  // Without WAL the one file is the whole database, for a device backup or a copy. With these
  // settings a commit survives a power loss, and deleted content does not stay in the file.
  await driver.execute('PRAGMA journal_mode = TRUNCATE', []);
  await driver.execute('PRAGMA synchronous = FULL', []);
  await driver.execute('PRAGMA secure_delete = ON', []);
  await migrateDatabase(driver);

  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  const orm = drizzle(async (sql, params, method) => {
    const rows = await driver.execute(sql, params as SqlValue[]);
    // For `get`, drizzle expects the row itself or undefined, although its type allows only arrays.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });

  return {
    read: (callback) => mutex.runExclusive(() => callback({ orm })),

    async write(callback) {
      const writer: Writer = { orm, now: time.getNow(), changedTopics: new Set() };
      const result = await mutex.runExclusive(() => runTransaction(driver, () => callback(writer)));
      if (writer.changedTopics.size > 0) {
        for (const listener of listeners) await listener(writer.changedTopics);
      }
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
