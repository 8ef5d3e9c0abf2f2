import type { SqlDriver } from '../services/sqlDriver';
import migrations from './migrations/statements.json';
import { runTransaction } from './runTransaction';

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

/** Applies the pending migrations in one transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(driver: SqlDriver): Promise<void> {
  const rows = await driver.execute('PRAGMA user_version', []);
  const version = Number(rows[0]?.[0]);
  if (version > migrations.length) {
    throw new NewerDatabaseError(
      `user_version ${version} exceeds the supported version ${migrations.length}`,
    );
  }
  if (version === migrations.length) return;
  await runTransaction(driver, async () => {
    for (const statement of migrations.slice(version).flat()) await driver.execute(statement, []);
    await driver.execute(`PRAGMA user_version = ${migrations.length}`, []);
  });
}
