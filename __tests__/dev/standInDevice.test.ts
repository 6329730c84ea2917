import { createStandInDevice } from '../../dev/standIns/standInDevice';

const INSERT_NOTE = { sql: 'INSERT INTO notes VALUES (?)', parameters: ['a'] };

async function openNotesDatabase() {
  const device = createStandInDevice();
  const database = await device.services.openDatabase();
  await database.executeBatch([{ sql: 'CREATE TABLE notes (text UNIQUE)' }]);
  return { device, database };
}

describe('database', () => {
  test('rolls back the whole batch when a statement fails', async () => {
    const { database } = await openNotesDatabase();

    const batch = database.executeBatch([INSERT_NOTE, INSERT_NOTE]);

    await expect(batch).rejects.toThrow('UNIQUE');
    expect(await database.query('SELECT * FROM notes')).toEqual([]);
  });

  test('reopens exported bytes on another device', async () => {
    const { device, database } = await openNotesDatabase();
    await database.executeBatch([INSERT_NOTE]);

    const copy = await createStandInDevice({
      databaseBytes: device.exportDatabase(),
    }).services.openDatabase();

    expect(await copy.query('SELECT * FROM notes')).toEqual([{ text: 'a' }]);
  });

  test('ignores writes from a terminated app', async () => {
    const { device, database } = await openNotesDatabase();
    device.terminateApp();

    database.executeBatch([INSERT_NOTE]);

    const reopened = await device.services.openDatabase();
    expect(await reopened.query('SELECT * FROM notes')).toEqual([]);
  });

  test('rejects writes while databaseWrite is failing', async () => {
    const { device, database } = await openNotesDatabase();

    device.setFailing('databaseWrite', true);

    await expect(database.executeBatch([INSERT_NOTE])).rejects.toThrow(
      'databaseWrite',
    );
  });

  test('binds SELECT parameters as strings, as Android does', async () => {
    const { database } = await openNotesDatabase();

    const rows = await database.query('SELECT ? AS a, ? AS b', [1, null]);

    expect(rows).toEqual([{ a: '1', b: '' }]);
  });

  test.each([
    "INSERT INTO notes VALUES ('a') ON CONFLICT (text) DO NOTHING",
    "INSERT INTO notes VALUES ('a') RETURNING text",
    "SELECT json_extract(text, '$.a') FROM notes",
    'SELECT row_number() OVER () FROM notes',
    'ALTER TABLE notes RENAME COLUMN text TO body',
    'ALTER TABLE notes DROP COLUMN text',
    'SELECT * FROM notes WHERE text IS TRUE',
  ])('rejects SQL that SQLite 3.9 lacks: %s', async sql => {
    const { database } = await openNotesDatabase();

    await expect(database.executeBatch([{ sql }])).rejects.toThrow(
      'SQLite 3.9',
    );
  });

  test('accepts an unsupported keyword inside a string literal', async () => {
    const { database } = await openNotesDatabase();

    const rows = await database.query("SELECT 'RETURNING' AS word");

    expect(rows).toEqual([{ word: 'RETURNING' }]);
  });
});

describe('network', () => {
  function createConnectedDevice() {
    return createStandInDevice({
      network: {
        baseUrl: 'https://api.sparkfold.test',
        fetch: async () => new Response(),
        openSocket: () => ({ send() {}, close() {} }),
      },
    });
  }

  test('rejects a request while the device is offline', async () => {
    const device = createConnectedDevice();
    const { network } = device.services;

    device.setState({ isConnected: false });

    await expect(network.fetch(new Request(network.baseUrl))).rejects.toThrow(
      'Network request failed',
    );
  });

  test('closes an open socket when the device goes offline', () => {
    const device = createConnectedDevice();
    const handlers = { onMessage: jest.fn(), onClose: jest.fn() };
    device.services.network.openSocket('/live', 'token', handlers);

    device.setState({ isConnected: false });

    expect(handlers.onClose).toHaveBeenCalledTimes(1);
  });
});
