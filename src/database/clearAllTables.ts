import { getTableName, sql } from 'drizzle-orm';
import type { Writer } from './database';
import { deviceStateEntries } from './schema/deviceState';

/** Removes every row outright, without tombstones, from each table except the device state. */
export async function clearAllTables(writer: Writer): Promise<void> {
  const tableNames = await writer.orm.values<[string]>(
    sql`select name from sqlite_schema
        where type = 'table' and name not like 'sqlite%' and name != ${getTableName(deviceStateEntries)}`,
  );
  for (const [tableName] of tableNames)
    await writer.orm.run(sql`delete from ${sql.identifier(tableName)}`);
  writer.changedTopics.add('records');
}
