import type { SqlDriver } from '../services/sqlDriver';

export async function runTransaction<Result>(
  driver: SqlDriver,
  callback: () => Promise<Result>,
): Promise<Result> {
  await driver.execute('BEGIN IMMEDIATE', []);
  try {
    const result = await callback();
    await driver.execute('COMMIT', []);
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already. A second ROLLBACK
    // would fail and hide `error`.
    if (await driver.isInTransaction()) await driver.execute('ROLLBACK', []);
    throw error;
  }
}
