import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';

import type { Database, SqlStatement, SqlValue } from '../database';

// This module uses the library's callbacks: its promise mode resolves
// openDatabase() before the file has opened, which hides a failure.

function openConnection(): Promise<SQLiteDatabase> {
  return new Promise((resolve, reject) => {
    const connection: SQLiteDatabase = SQLite.openDatabase(
      // iOS leaves the 'default' location out of backups.
      { name: 'sparkfold.db', location: 'Library' },
      () => resolve(connection),
      reject,
    );
  });
}

function runQuery<Row>(
  connection: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<Row[]> {
  return new Promise((resolve, reject) => {
    let rows: Row[] = [];
    // A read-only transaction sends no BEGIN, so it can also run a PRAGMA.
    connection.readTransaction(
      transaction =>
        transaction.executeSql(sql, parameters, (_transaction, resultSet) => {
          rows = resultSet.rows.raw();
        }),
      reject,
      () => resolve(rows),
    );
  });
}

function runBatch(
  connection: SQLiteDatabase,
  statements: SqlStatement[],
): Promise<void> {
  return new Promise((resolve, reject) => {
    connection.transaction(
      // The library commits when this callback returns, so it must not await.
      transaction =>
        statements.forEach(({ sql, parameters }) =>
          transaction.executeSql(sql, parameters),
        ),
      reject,
      () => resolve(),
    );
  });
}

export async function openDatabase(): Promise<Database> {
  const connection = await openConnection();
  return {
    query: (sql, parameters = []) => runQuery(connection, sql, parameters),
    executeBatch: statements => runBatch(connection, statements),
  };
}
