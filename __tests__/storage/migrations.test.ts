import { createStandInDevice } from '../../dev/standIns/standInDevice';
import { NewerDatabaseError } from '../../src/domain/errors';
import { migrateDatabase } from '../../src/storage/migrations';

function openDatabase() {
  return createStandInDevice().services.openDatabase();
}

test('a database is new only at its first migration', async () => {
  const database = await openDatabase();

  const results = [
    await migrateDatabase(database),
    await migrateDatabase(database),
  ];

  expect(results).toEqual([{ isNewDatabase: true }, { isNewDatabase: false }]);
});

test('a database from a newer version is refused and left intact', async () => {
  const database = await openDatabase();
  await database.executeBatch([
    { sql: 'CREATE TABLE notes (text TEXT)' },
    { sql: "INSERT INTO notes VALUES ('kept')" },
    { sql: 'PRAGMA user_version = 99' },
  ]);

  await expect(migrateDatabase(database)).rejects.toThrow(NewerDatabaseError);

  expect(await database.query('SELECT * FROM notes')).toEqual([
    { text: 'kept' },
  ]);
});
