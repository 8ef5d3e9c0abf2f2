import type { SqlDriver } from '../../src/services/sqlDriver';

export interface FakeDisk {
  /** While true, every statement that changes a row fails as SQLite does on a full disk. */
  isFull: boolean;
}

export function withFakeDisk(driver: SqlDriver, disk: FakeDisk): SqlDriver {
  return {
    ...driver,
    execute: (sql, params) =>
      disk.isFull && /^(insert|update|delete)/i.test(sql)
        ? Promise.reject(new Error('database or disk is full'))
        : driver.execute(sql, params),
  };
}
