export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/**
 * SQL must run on SQLite 3.9 (Android 7): no UPSERT, RETURNING, JSON, FTS5,
 * window functions, RENAME COLUMN or DROP COLUMN.
 */
export interface Database {
  /** Android binds the parameters of a SELECT as strings, and null as "". */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs the statements in one transaction. Batches run in call order. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
