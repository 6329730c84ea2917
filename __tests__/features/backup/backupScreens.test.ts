import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES, TEN_SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import type { SeedFile } from '../../../dev/seeds/seedTypes';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createRemotePhone } from '../../support/createRemotePhone';
import { pressButton, toggleCheckbox } from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import { FIXTURE_TEXT } from './fixtureText';

async function openBackupScreen() {
  await pressButton(/^Account/);
  await pressButton('Back up and restore');
}

describe('Restore', () => {
  async function renderRestore(text: string, files: SeedFile[] = []) {
    await renderApp({
      files,
      deviceState: { pickedDocument: { name: 'backup.json', text } },
    });
    await openBackupScreen();
    await pressButton('Choose a backup');
  }

  test('names the cause of a refusal', async () => {
    await renderRestore(FIXTURE_TEXT.slice(0, 500));

    expect(await screen.findByText(/cut short/)).toBeOnTheScreen();
    expect(screen.getByText('Nothing was restored')).toBeOnTheScreen();
  });

  test('goes from the empty Home screen to the preview in one tap', async () => {
    await renderApp({
      deviceState: {
        pickedDocument: { name: 'backup.json', text: FIXTURE_TEXT },
      },
    });

    await pressButton('Restore a backup');

    expect(await screen.findByText('Restore this backup?')).toBeOnTheScreen();
  });

  test('lets the user choose when the backup doesn’t fit', async () => {
    await renderRestore(FIXTURE_TEXT, [SAMPLE_FILES.text]);
    await screen.findByText(/room for 9 more files/);

    await toggleCheckbox(/^The night ferry/);
    await toggleCheckbox(/^The loyalty card/);
    await pressButton('Restore 9 files and 1 project');

    expect(await screen.findByText('10 of 10 files')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^The loyalty card/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('The night ferry')).toBeNull();
  });

  test('doesn’t preselect a file that an earlier restore added', async () => {
    await renderRestore(FIXTURE_TEXT);
    await toggleCheckbox(/^The night ferry/);
    await pressButton('Restore 9 files and 1 project');
    await openBackupScreen();

    await pressButton('Choose a backup');

    expect(
      await screen.findByRole('checkbox', { checked: true }),
    ).toHaveTextContent(/^The night ferry/);
  });
});

describe('Make room', () => {
  async function renderMakeRoom(options: Parameters<typeof renderApp>[0] = {}) {
    const app = await renderApp({ files: TEN_SAMPLE_FILES, ...options });
    await pressButton('New file');
    await pressButton('Make room');
    await toggleCheckbox(/^Café names/);
    return app;
  }

  test('deletes the chosen file once the user confirms that its copy is saved', async () => {
    const app = await renderMakeRoom();

    await pressButton('Save a copy of 1 file');
    await pressButton('Yes, delete 1 file');

    expect(await screen.findByText('9 of 10 files')).toBeOnTheScreen();
    const [sharedItem] = app.device.getState().sharedItems;
    expect(JSON.parse(sharedItem!.content).files).toMatchObject([
      { title: 'Café names' },
    ]);
  });

  test.each(['shared', 'dismissed'] as const)(
    'asks, and deletes nothing without a yes, when the share sheet reports %s',
    async shareOutcome => {
      await renderMakeRoom({ deviceState: { shareOutcome } });

      await pressButton('Save a copy of 1 file');
      await pressButton('No, delete nothing');

      expect(await screen.findByText('10 of 10 files')).toBeOnTheScreen();
    },
  );

  test('doesn’t offer to delete when the copy couldn’t be written', async () => {
    const app = await renderMakeRoom();
    app.device.setFailing('fileCache', true);

    await pressButton('Save a copy of 1 file');

    expect(
      await screen.findByText(/backup couldn’t be saved/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Did you save the copy?')).toBeNull();
  });

  test('keeps a file that changed after its copy was made', async () => {
    const app = await renderMakeRoom({ user: TEST_LOGINS.owner });
    const otherPhone = await createRemotePhone(app.server, {
      user: TEST_LOGINS.owner,
    });
    await pressButton('Save a copy of 1 file');
    await otherPhone.run(actions =>
      actions.addEntry(app.files[0]!.id, { text: 'Late idea' }),
    );
    await app.setDeviceState({ isForeground: false });
    await app.setDeviceState({ isForeground: true });
    await screen.findByText(/^7 ideas/, { includeHiddenElements: true });

    await pressButton('Yes, delete 1 file');

    expect(await screen.findByText(/nothing was deleted/)).toBeOnTheScreen();
    expect(screen.getByText('10 of 10 files')).toBeOnTheScreen();
  });

  test('doesn’t offer a file whose silent round withholds ideas', async () => {
    const [firstFile, ...otherFiles] = TEN_SAMPLE_FILES;
    const app = await renderMakeRoom({
      user: TEST_LOGINS.owner,
      files: [{ ...firstFile!, guestRole: 'editor' }, ...otherFiles],
    });
    const otherPhone = await createRemotePhone(app.server, {
      user: TEST_LOGINS.owner,
    });

    await otherPhone.run(actions =>
      actions.startRound(app.files[0]!.id, {
        kind: 'silent',
        durationSeconds: 300,
      }),
    );
    await app.setDeviceState({ isForeground: false });
    await app.setDeviceState({ isForeground: true });

    expect(
      await screen.findByRole('checkbox', {
        name: /A silent round is running/,
      }),
    ).toBeDisabled();
    expect(
      screen.getByRole('button', { name: 'Choose files to put away' }),
    ).toBeDisabled();
  });
});
