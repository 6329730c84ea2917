import type { SqlJsStatic } from 'sql.js';
import type { Database, SqlValue } from '../../src/services/database';
import {
  assertSqliteCompatibility,
  convertParametersAsAndroid,
} from './sqliteCompatibility';

export interface SqlJsDatabase extends Database {
  /** The bytes of the SQLite file, which `createSqlJsDatabase` can reopen. */
  exportBytes(): Uint8Array;
  close(): void;
}

export function createSqlJsDatabase(
  sqlJs: SqlJsStatic,
  bytes?: Uint8Array,
): SqlJsDatabase {
  const connection = new sqlJs.Database(bytes);

  function runStatement<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    assertSqliteCompatibility(sql, parameters);
    const statement = connection.prepare(sql);
    try {
      statement.bind(convertParametersAsAndroid(sql, parameters));
      // getAsObject() would decode the column names again for every row.
      const columnNames = statement.getColumnNames();
      const rows: Row[] = [];
      while (statement.step()) {
        const row: Record<string, unknown> = {};
        statement.get().forEach((value, index) => {
          row[columnNames[index]!] = value;
        });
        rows.push(row as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    query: async (sql, parameters) => runStatement(sql, parameters),

    async executeBatch(statements) {
      connection.run('BEGIN');
      try {
        statements.forEach(({ sql, parameters }) =>
          runStatement(sql, parameters),
        );
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
    },

    exportBytes() {
      // export() reopens the connection, which resets this pragma.
      const [pragma] = runStatement<{ foreign_keys: number }>(
        'PRAGMA foreign_keys',
      );
      const exportedBytes = connection.export();
      connection.run(`PRAGMA foreign_keys = ${pragma?.foreign_keys ?? 0}`);
      return exportedBytes;
    },

    close: () => connection.close(),
  };
}
