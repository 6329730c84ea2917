import { act, screen } from '@testing-library/react-native';
import { createMemoryServer } from '../../../dev/memoryServer';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createRemotePhone } from '../../support/createRemotePhone';
import { openFile, pressButton } from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';

const { brainstorm, sixHats } = SAMPLE_FILES;

/** The owner brings the guest, who has the first file open, to a second one. */
async function renderInvitation() {
  const server = createMemoryServer();
  const owner = await createRemotePhone(server, {
    user: TEST_LOGINS.owner,
    files: [{ ...brainstorm, guestRole: 'editor' }, sixHats],
  });
  const [source, target] = owner.files;
  await renderApp({
    server,
    user: TEST_LOGINS.editor,
    joinCodes: [source!.joinCode],
  });
  await openFile(brainstorm.title);
  await act(() =>
    owner.run(actions => actions.copyGuests(source!.id, target!.id)),
  );
}

test('the toast names the owner and the file', async () => {
  await renderInvitation();

  expect(
    await screen.findByText(
      `${TEST_LOGINS.owner.displayName} shared “${sixHats.title}” with you.`,
    ),
  ).toBeOnTheScreen();
});

test('Open shows the shared file', async () => {
  await renderInvitation();

  await pressButton('Open');

  expect(await screen.findByText('Six Thinking Hats')).toBeOnTheScreen();
});
