import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../services/sqlDriver';

export async function openExpoSqlDriver(databaseName: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(databaseName);
  return {
    async execute(sql, params) {
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        // sqlite3_finalize repeats the error of a failed step, which is already propagating.
        await Promise.allSettled([statement.finalizeAsync()]);
      }
    },
    isInTransaction: () => connection.isInTransactionAsync(),
  };
}
