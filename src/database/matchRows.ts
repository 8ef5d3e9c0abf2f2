import type { Envelope } from '@shift-planner/protocol';
import { sql, type Column, type SQL } from 'drizzle-orm';

/**
 * A condition that holds where the values of `columns` equal one of `rows`. It binds one parameter,
 * so `rows` needs no batches.
 */
export function matchRows(columns: Column[], rows: (string | number)[][]): SQL {
  const values = columns.map((_, index) => sql.raw(`value ->> ${index}`));
  return sql`(${sql.join(columns, sql`, `)}) in (select ${sql.join(values, sql`, `)} from json_each(${JSON.stringify(rows)}))`;
}

export function matchKeys(
  table: { type: Column; id: Column },
  keys: readonly Pick<Envelope, 'type' | 'id'>[],
): SQL {
  return matchRows(
    [table.type, table.id],
    keys.map(({ type, id }) => [type, id]),
  );
}
