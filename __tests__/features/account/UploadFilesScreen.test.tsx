import { screen } from '@testing-library/react-native';
import { createMemoryServer } from '../../../dev/memoryServer';
import { TEN_SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { parseBackup } from '../../../src/features/backup/readBackup';
import { createRemotePhone } from '../../support/createRemotePhone';
import { pressButton } from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import { unwrap } from '../../sync/support/phone';
import { FIXTURE_TEXT } from '../backup/fixtureText';
import { findButton, openSignIn, signIn } from '../signIn/steps';

const { owner } = TEST_LOGINS;

async function signInWithLocalFiles(accountFileCount: number) {
  const server = createMemoryServer();
  await createRemotePhone(server, {
    user: owner,
    files: TEN_SAMPLE_FILES.slice(0, accountFileCount),
  });
  const app = await renderApp({
    server,
    files: [
      { technique: 'brainstorm', title: 'Newer draft', ageMinutes: 1 },
      { technique: 'brainstorm', title: 'Older draft', ageMinutes: 9 },
    ],
  });
  await openSignIn();
  await signIn(app, owner.email);
  return app;
}

test('offers every local file when they all fit', async () => {
  const app = await signInWithLocalFiles(0);
  await findButton('Upload 2 files');

  await pressButton('Upload 2 files');

  await screen.findByText('Your account is up to date');
  expect(app.server.saveState()).toContain('Newer draft');
  expect(app.server.saveState()).toContain('Older draft');
});

test('uploads only the chosen file when one fits', async () => {
  const app = await signInWithLocalFiles(9);
  await findButton('Upload 1 file');

  await app.userEvent.press(
    screen.getByRole('checkbox', { name: /Newer draft/ }),
  );
  await app.userEvent.press(
    screen.getByRole('checkbox', { name: /Older draft/ }),
  );
  await pressButton('Upload 1 file');

  await screen.findByText('Your account is up to date');
  expect(app.server.saveState()).toContain('Older draft');
  expect(app.server.saveState()).not.toContain('Newer draft');
});

test('says so when the account is full', async () => {
  await signInWithLocalFiles(10);

  expect(await screen.findByText('Your account is full')).toBeOnTheScreen();
});

test('a full account leads to Make room, which marks the local files', async () => {
  await signInWithLocalFiles(10);
  await findButton('Make room');

  await pressButton('Make room');

  expect(await screen.findAllByText(/Only on this phone/)).toHaveLength(2);
});

test('doesn’t preselect restored files that the account already has', async () => {
  const server = createMemoryServer();
  const oldPhone = await createRemotePhone(server, { user: owner });
  const backup = { name: 'backup.json', text: FIXTURE_TEXT };
  const [firstFile] = unwrap(parseBackup(FIXTURE_TEXT)).files;
  await oldPhone.run(actions =>
    actions.importCopies({ files: [firstFile!], projects: [] }),
  );
  const app = await renderApp({
    server,
    deviceState: { pickedDocument: backup },
  });
  await pressButton('Restore a backup');
  await pressButton('Restore 10 files and 1 project');

  await openSignIn();
  await signIn(app, owner.email);

  await findButton('Upload 9 files');
  expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent(
    /Already in your account/,
  );
});
