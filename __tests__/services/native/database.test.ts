import initSqlJs, { type Database as Connection } from 'sql.js';

import type { Database, SqlValue } from '../../../src/services/database';
import { loadAdapter } from './loadAdapter';

type Callback = (result: unknown) => void;
type Statement = { sql: string; params: SqlValue[] };

function executeStatement(connection: Connection, { sql, params }: Statement) {
  try {
    const [table] = connection.exec(sql, params);
    const rows = table?.values.map(values =>
      Object.fromEntries(
        table.columns.map((column, index) => [column, values[index]]),
      ),
    );
    return { type: 'success', result: { rows } };
  } catch (error) {
    return { type: 'error', result: { message: String(error) } };
  }
}

async function loadDatabaseAdapter() {
  const connection = new (await initSqlJs()).Database();
  connection.run('CREATE TABLE notes (text TEXT UNIQUE, position REAL)');
  const SQLite = {
    open: jest.fn((_options: object, onSuccess: Callback, _onError: Callback) =>
      setImmediate(onSuccess, 'Database opened'),
    ),
    // Like both platforms, this continues after a statement fails.
    backgroundExecuteSqlBatch: (
      { executes }: { executes: Statement[] },
      onSuccess: Callback,
    ) =>
      setImmediate(
        onSuccess,
        executes.map(statement => executeStatement(connection, statement)),
      ),
  };
  const { openDatabase } = loadAdapter<{
    openDatabase(): Promise<Database>;
  }>('database', { SQLite });
  return { SQLite, openDatabase };
}

async function openTestDatabase() {
  const { openDatabase } = await loadDatabaseAdapter();
  return openDatabase();
}

function createInsert(text: string, position: number | null = null) {
  return {
    sql: 'INSERT INTO notes VALUES (?, ?)',
    parameters: [text, position],
  };
}

describe('openDatabase', () => {
  test('opens the file in a directory that iOS backs up', async () => {
    const { SQLite, openDatabase } = await loadDatabaseAdapter();

    await openDatabase();

    expect(SQLite.open.mock.calls[0]?.[0]).toMatchObject({
      name: 'sparkfold.db',
      dblocation: 'libs',
    });
  });

  test('rejects when the file does not open', async () => {
    const { SQLite, openDatabase } = await loadDatabaseAdapter();
    SQLite.open.mockImplementationOnce((_options, _onSuccess, onError) =>
      setImmediate(onError, 'Unable to open database'),
    );

    await expect(openDatabase()).rejects.toThrow('Could not open database');
  });
});

describe('query', () => {
  test('returns the rows that match its parameters', async () => {
    const database = await openTestDatabase();
    await database.executeBatch([createInsert('a'), createInsert('b', 1.5)]);

    const rows = await database.query('SELECT * FROM notes WHERE text = ?', [
      'b',
    ]);

    expect(rows).toEqual([{ text: 'b', position: 1.5 }]);
  });

  test('returns an empty array when no row matches', async () => {
    const database = await openTestDatabase();

    expect(await database.query('SELECT * FROM notes')).toEqual([]);
  });

  test('rejects invalid SQL', async () => {
    const database = await openTestDatabase();

    await expect(database.query('SELECT * FROM missing')).rejects.toMatchObject(
      { message: expect.stringContaining('no such table') },
    );
  });

  test('runs outside a transaction, where a PRAGMA takes effect', async () => {
    const database = await openTestDatabase();

    await database.query('PRAGMA foreign_keys = ON');

    expect(await database.query('PRAGMA foreign_keys')).toEqual([
      { foreign_keys: 1 },
    ]);
  });
});

describe('executeBatch', () => {
  test('rolls back every statement when one fails', async () => {
    const database = await openTestDatabase();

    const batch = database.executeBatch(
      ['a', 'a', 'b'].map(text => createInsert(text)),
    );

    await expect(batch).rejects.toMatchObject({
      message: expect.stringContaining('UNIQUE'),
    });
    expect(await database.query('SELECT * FROM notes')).toEqual([]);
  });

  test('runs batches in call order, also after a failed one', async () => {
    const database = await openTestDatabase();

    await Promise.allSettled(
      ['a', 'a', 'b'].map(text => database.executeBatch([createInsert(text)])),
    );

    expect(
      await database.query('SELECT text FROM notes ORDER BY rowid'),
    ).toEqual([{ text: 'a' }, { text: 'b' }]);
  });

  test('resolves for an empty batch', async () => {
    const database = await openTestDatabase();

    await expect(database.executeBatch([])).resolves.toBeUndefined();
  });
});
