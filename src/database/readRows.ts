import { getTableColumns } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/**
 * Runs `query`, which selects every column of `table`, and returns the rows that awaiting it would.
 * Without a JIT, drizzle's own mapping takes three times as long as the statement, because it
 * resolves the decoder of each cell anew.
 */
export async function readRows<Table extends SQLiteTable>(
  table: Table,
  query: { values(): Promise<unknown> },
): Promise<Table['$inferSelect'][]> {
  const columns = Object.entries(getTableColumns<SQLiteTable>(table));
  const names = columns.map(([name]) => name);
  const encodedColumns = columns.filter(
    ([, { dataType }]) => dataType === 'json' || dataType === 'boolean',
  );
  const valueRows = (await query.values()) as unknown[][];
  return valueRows.map((values) => {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => {
      row[name] = values[index];
    });
    encodedColumns.forEach(([name, column]) => {
      if (row[name] !== null) row[name] = column.mapFromDriverValue(row[name]);
    });
    return row;
  });
}
