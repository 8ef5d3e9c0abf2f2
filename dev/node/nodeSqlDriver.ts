import { DatabaseSync } from 'node:sqlite';
import type { SqlDriver } from '../../src/services/sqlDriver';

export function openNodeSqlDriver(filePath = ':memory:'): SqlDriver {
  const connection = new DatabaseSync(filePath, { returnArrays: true });
  return {
    // The executor turns a synchronous SQLite error into a rejection.
    execute: (sql, params) =>
      new Promise((resolve) => {
        resolve(connection.prepare(sql).all(...params) as unknown as unknown[][]);
      }),
    isInTransaction: () => Promise.resolve(connection.isTransaction),
  };
}
