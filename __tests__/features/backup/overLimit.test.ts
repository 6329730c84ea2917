import { TEST_LOGINS } from '../../../dev/testLogins';
import { parseBackup } from '../../../src/features/backup/readBackup';
import { restoreFiles } from '../../../src/features/backup/restoreModel';
import { serializeBackup } from '../../../src/features/backup/writeBackup';
import { selectOwnFiles, selectProjects } from '../../../src/store/selectors';
import type { AppState } from '../../../src/store/state';
import { unwrap, type Phone } from '../../sync/support/phone';
import {
  buildTexts,
  createFile,
  createProjects,
  launchPhone,
  setUpFileOverEntryLimit,
} from '../../sync/support/scenarios';
import { flushPromises } from '../../sync/support/time';
import { buildState } from '../home/buildState';

function createBackup(state: AppState) {
  return unwrap(parseBackup(unwrap(serializeBackup(state, 0))));
}

async function restoreOnNewPhone(
  state: AppState,
  login?: keyof typeof TEST_LOGINS,
) {
  const backup = createBackup(state);
  const phone = await launchPhone(login);
  unwrap(restoreFiles(phone.appStore, backup, backup.files));
  await flushPromises();
  return phone;
}

function listOwnTexts(phone: Phone) {
  return selectOwnFiles(phone.state).flatMap(({ id }) => phone.getTexts(id));
}

describe('a file over the entry limit', () => {
  test.each([
    ['signed out', undefined],
    ['signed in', 'outsider'],
  ] as const)('is restored with every entry while %s', async (_, login) => {
    const { second, fileId } = await setUpFileOverEntryLimit();

    const phone = await restoreOnNewPhone(second.state, login);

    expect(listOwnTexts(phone)).toHaveLength(101);
    expect(listOwnTexts(phone)).toEqual(second.getTexts(fileId));
  });

  test('parks only its excess entry when it is restored into an account', async () => {
    const { second } = await setUpFileOverEntryLimit();

    const phone = await restoreOnNewPhone(second.state, 'outsider');

    expect(phone.state.syncStatus).toMatchObject({
      cause: 'entryLimit',
      pendingCount: 1,
    });
  });

  test('is restored with every entry from its local copy after sign-out', async () => {
    const { second, fileId } = await setUpFileOverEntryLimit();
    const expectedTexts = second.getTexts(fileId);
    await second.actions.signOut({ keepLocalCopies: true });

    const phone = await restoreOnNewPhone(second.state);

    expect(listOwnTexts(phone)).toEqual(expectedTexts);
  });
});

test('a phone over the file limit backs up every file', async () => {
  const first = await launchPhone('owner');
  buildTexts(10).forEach(text => createFile(first, [text]));
  const phone = await launchPhone();
  createFile(phone, ['Local']);
  await phone.signIn(TEST_LOGINS.owner);

  const { files } = createBackup(phone.state);

  expect(files.map(file => file.entries[0]?.text).sort()).toEqual(
    [...buildTexts(10), 'Local'].sort(),
  );
});

test('a phone over the project limit is restored with every project', async () => {
  createProjects(await launchPhone('owner'), 100);
  const source = await launchPhone();
  createProjects(source, 1);
  await source.signIn(TEST_LOGINS.owner);

  const phone = await restoreOnNewPhone(source.state);

  expect(selectProjects(phone.state)).toHaveLength(101);
});

test('a file with more than six forced words is restored with all of them', async () => {
  const entries = buildTexts(8).map(text => ({ text, section: 'word' }));
  const state = buildState([{ technique: 'forced', entries }]);

  const phone = await restoreOnNewPhone(state);

  expect(listOwnTexts(phone)).toEqual(buildTexts(8));
});

test.each([
  { fileCount: 1, entryCount: 100, version: 1 },
  { fileCount: 1, entryCount: 101, version: 2 },
  { fileCount: 100, entryCount: 0, version: 1 },
  { fileCount: 101, entryCount: 0, version: 2 },
])(
  '$fileCount files of $entryCount entries are written as version $version',
  ({ fileCount, entryCount, version }) => {
    const file = { texts: buildTexts(entryCount) };

    const backup = createBackup(buildState(Array(fileCount).fill(file)));

    expect(backup.version).toBe(version);
  },
);

test('a backup too large to be read again is not written', () => {
  const file = { texts: Array(100).fill('😀'.repeat(2000)) };

  const result = serializeBackup(buildState(Array(27).fill(file)), 0);

  expect(result.ok).toBe(false);
});
