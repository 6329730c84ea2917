import { createStandInDevice } from '../../dev/standIns/standInDevice';
import { buildFileCopy } from '../../src/domain/copies';
import { migrateDatabase } from '../../src/storage/migrations';
import { Repository } from '../../src/storage/repository';

const { file, entries } = buildFileCopy(
  {
    technique: 'brainstorm',
    title: `'); DROP TABLE files; --`,
    entries: [{ text: '123', selected: true }, { text: '카페 😀' }],
  },
  null,
  Date.UTC(2027, 0, 1),
);

async function setUp() {
  const onDatabaseCommit = jest.fn();
  const device = createStandInDevice({ onDatabaseCommit });
  const database = await device.services.openDatabase();
  await migrateDatabase(database);
  onDatabaseCommit.mockClear();
  const repository = await Repository.load(database);
  return { device, database, repository, onDatabaseCommit };
}

function insertRows(repository: Repository) {
  repository.transact(() => {
    repository.files.put(file);
    entries.forEach(entry => repository.entries.put(entry));
  });
}

test('rows load exactly as they were stored', async () => {
  const { database, repository } = await setUp();
  insertRows(repository);
  await repository.flush();

  const reloaded = await Repository.load(database);

  expect(reloaded.files.listAll()).toEqual([file]);
  expect(reloaded.entries.listByFile(file.id)).toEqual(entries);
});

test('a transaction is one SQL commit and one notification', async () => {
  const { repository, onDatabaseCommit } = await setUp();
  const listener = jest.fn();
  repository.changes.subscribe(listener);

  insertRows(repository);
  await repository.flush();

  expect(onDatabaseCommit).toHaveBeenCalledTimes(1);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('storing an equal row keeps its identity', async () => {
  const { repository } = await setUp();
  insertRows(repository);

  repository.files.put({ ...file, members: [] });

  expect(repository.files.get(file.id)).toBe(file);
});

test('the next write includes the rows of a failed one', async () => {
  const { device, database, repository } = await setUp();
  device.setFailing('databaseWrite', true);
  insertRows(repository);
  expect(await repository.flush()).toBe(false);
  device.setFailing('databaseWrite', false);

  repository.setSetting('appearance', 'dark');
  await repository.flush();

  expect((await Repository.load(database)).entries.listAll()).toEqual(entries);
});
