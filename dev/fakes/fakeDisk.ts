import type { SqlDriver } from '../../src/services/sqlDriver';

export interface FakeDisk {
  /** While true, every statement that changes a row fails. */
  isFull: boolean;
  /** While true, every statement fails. */
  isCorrupt: boolean;
}

/** The errors have SQLite's own messages. */
export function withFakeDisk(driver: SqlDriver, disk: FakeDisk): SqlDriver {
  return {
    ...driver,
    async execute(sql, params) {
      if (disk.isCorrupt) throw new Error('database disk image is malformed');
      if (disk.isFull && /^(insert|update|delete)/i.test(sql))
        throw new Error('database or disk is full');
      return driver.execute(sql, params);
    },
  };
}
