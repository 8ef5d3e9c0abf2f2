export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlDriver {
  /** Runs one statement, and returns its rows as arrays of column values. */
  execute(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  isInTransaction(): Promise<boolean>;
}
