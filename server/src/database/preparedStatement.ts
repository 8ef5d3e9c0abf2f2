import { fillPlaceholders, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { QueryConfig } from 'pg';

/**
 * Compiles `statement` once, and returns a function that binds its placeholders. drizzle cannot
 * name a raw statement, and PostgreSQL plans an unnamed one again on every request.
 */
export function prepareStatement(name: string, statement: SQL) {
  const { sql: text, params } = new PgDialect().sqlToQuery(statement);
  return (values: Record<string, unknown>): QueryConfig => ({
    name,
    text,
    values: fillPlaceholders(params, values),
  });
}
