import { getTableName, sql } from 'drizzle-orm';
import type { Writer } from './database';
import { deviceStateEntries } from './schema/deviceState';
import { watchCommands } from './schema/watchCommands';
import { eraseWatchCommands } from './watchCommands';

const KEPT_TABLE_NAMES = [deviceStateEntries, watchCommands].map(getTableName);

/** Removes every row without tombstones. Only the device state and the watch command ids remain. */
export async function clearAllTables(writer: Writer): Promise<void> {
  const tableNames = await writer.orm.values<[string]>(
    sql`select name from sqlite_schema
        where type = 'table' and name not like 'sqlite%' and name not in ${KEPT_TABLE_NAMES}`,
  );
  for (const [tableName] of tableNames) {
    await writer.orm.run(sql`delete from ${sql.identifier(tableName)}`);
  }
  await eraseWatchCommands(writer);
  writer.changedTopics.add('records');
}
