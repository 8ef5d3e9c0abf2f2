import { getTableColumns } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqlValue } from '../services/sqlDriver';
import type { Reader } from './database';

type PlaceholderValues = Record<string, SqlValue>;

interface PreparedQuery {
  values(placeholderValues?: PlaceholderValues): Promise<unknown>;
}

/**
 * Returns a function that turns the values of all columns of `table` into a row. Without a JIT,
 * drizzle's own mapping takes three times as long as the statement, because it resolves the decoder
 * of each cell anew.
 */
function createRowMapper<Table extends SQLiteTable>(table: Table) {
  const columns = Object.entries(getTableColumns<SQLiteTable>(table));
  const names = columns.map(([name]) => name);
  const emptyRow: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  const encodedColumns = columns.filter(
    ([, { dataType }]) => dataType === 'json' || dataType === 'boolean',
  );
  return (values: unknown[]): Table['$inferSelect'] => {
    const row = { ...emptyRow };
    names.forEach((name, index) => {
      row[name] = values[index];
    });
    encodedColumns.forEach(([name, column]) => {
      if (row[name] !== null) row[name] = column.mapFromDriverValue(row[name]);
    });
    return row;
  };
}

/**
 * Returns a function that runs the query of `buildQuery`, which selects every column of `table`.
 * The SQL is built once per connection: building it takes longer than running a small query.
 */
export function prepareRowQuery<Table extends SQLiteTable>(
  table: Table,
  buildQuery: (orm: Reader['orm']) => { prepare(): PreparedQuery },
) {
  const queries = new WeakMap<Reader['orm'], PreparedQuery>();
  const toRow = createRowMapper(table);
  return async ({ orm }: Reader, placeholderValues?: PlaceholderValues) => {
    const query = queries.get(orm) ?? buildQuery(orm).prepare();
    queries.set(orm, query);
    return ((await query.values(placeholderValues)) as unknown[][]).map(toRow);
  };
}
