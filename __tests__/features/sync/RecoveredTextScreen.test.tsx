import { act, screen } from '@testing-library/react-native';
import { createMemoryServer } from '../../../dev/memoryServer';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createRemotePhone } from '../../support/createRemotePhone';
import { openFile, pressButton, typeText } from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';

const DRAFT = 'Half an idea';

/** The owner deletes a file while its guest is typing, and the guest follows the toast. */
async function renderRecoveredDraft() {
  const server = createMemoryServer();
  const owner = await createRemotePhone(server, {
    user: TEST_LOGINS.owner,
    files: [{ ...SAMPLE_FILES.brainstorm, guestRole: 'editor' }],
  });
  const app = await renderApp({
    server,
    user: TEST_LOGINS.editor,
    joinCodes: [owner.files[0]!.joinCode],
  });
  await openFile(SAMPLE_FILES.brainstorm.title);
  await typeText('Add an idea', DRAFT);
  await act(() => owner.run(actions => actions.deleteAccount()));
  await screen.findByRole('button', { name: 'View' });
  await pressButton('View');
  return app;
}

test('Copy puts the text on the clipboard', async () => {
  const app = await renderRecoveredDraft();

  await pressButton('Copy');

  expect(app.device.getState().clipboardText).toBe(DRAFT);
});

test('Add back makes a new file when the original is gone', async () => {
  await renderRecoveredDraft();

  await pressButton('Add back');
  await pressButton('Open');

  expect(await screen.findByDisplayValue(DRAFT)).toBeOnTheScreen();
});

test('Dismiss removes the text after a confirmation', async () => {
  await renderRecoveredDraft();

  await pressButton('Dismiss');
  await pressButton('Dismiss for good');

  expect(screen.getByText('Nothing to recover')).toBeOnTheScreen();
});
