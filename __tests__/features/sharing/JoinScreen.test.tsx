import { screen } from '@testing-library/react-native';
import { createMemoryServer } from '../../../dev/memoryServer';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import type { SeedUser } from '../../../dev/seeds/seedTypes';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createRemotePhone } from '../../support/createRemotePhone';
import { pressButton, typeText } from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import { findButton, signIn, submitName } from '../signIn/steps';

const { owner, editor } = TEST_LOGINS;

async function renderWithRemoteFile(user?: SeedUser) {
  const server = createMemoryServer();
  const ownerPhone = await createRemotePhone(server, {
    user: owner,
    files: [{ ...SAMPLE_FILES.brainstorm, guestRole: 'editor' }],
  });
  const { id, joinCode } = ownerPhone.files[0]!;
  const app = await renderApp({ server, user });
  return {
    app,
    ownerPhone,
    id,
    joinCode,
    link: `sparkfold://join/${joinCode}`,
  };
}

test('a link opens the file for a signed-in user', async () => {
  const { app, link } = await renderWithRemoteFile(editor);

  await app.openLink(link);

  expect(await screen.findByLabelText('Add an idea')).toBeOnTheScreen();
});

test('a link without a code leaves the current screen open', async () => {
  const app = await renderApp();
  await pressButton('Account');

  await app.openLink('sparkfold://');

  expect(await findButton('Back up and restore')).toBeOnTheScreen();
});

test('Paste joins with a web link from the clipboard', async () => {
  const { app, joinCode } = await renderWithRemoteFile(editor);
  await app.setDeviceState({
    clipboardText: `https://example.com/j/${joinCode}`,
  });
  await pressButton('Join');

  await pressButton('Paste');

  expect(await screen.findByLabelText('Add an idea')).toBeOnTheScreen();
});

test('pressing Join while the code is being sent makes no second request', async () => {
  const { app, joinCode } = await renderWithRemoteFile(editor);
  await pressButton('Join');
  const releaseResponses = app.network.holdResponses();

  await typeText('Join code', joinCode);
  await pressButton('Join');
  releaseResponses();

  await screen.findByLabelText('Add an idea');
  expect(
    app.network.getRequestLog().filter(({ path }) => path === '/join'),
  ).toHaveLength(1);
});

test('a full file says that it has no free guest places', async () => {
  const { app, ownerPhone, id, link } = await renderWithRemoteFile(editor);
  await ownerPhone.run(async actions => {
    for (const index of [1, 2, 3]) {
      await actions.inviteGuest(id, `guest${index}@example.com`, 'viewer');
    }
  });

  await app.openLink(link);

  expect(
    await screen.findByText('This file has no free guest places'),
  ).toBeOnTheScreen();
});

test('a second link replaces a code that was not found', async () => {
  const { app, link } = await renderWithRemoteFile(editor);
  await app.openLink('sparkfold://join/ZZZZZZ');
  await screen.findByText('Code not found');

  await app.openLink(link);

  expect(await screen.findByLabelText('Add an idea')).toBeOnTheScreen();
});

test('a restart before the name step resumes there and then joins', async () => {
  const { app, link } = await renderWithRemoteFile();
  await app.openLink(link);
  await signIn(app, editor.email);
  await screen.findByLabelText('Your name');

  await app.restart();
  await submitName('Editor');

  expect(await screen.findByLabelText('Add an idea')).toBeOnTheScreen();
});

test('leaving Join File forgets the code', async () => {
  const { app, link } = await renderWithRemoteFile();
  await app.openLink(link);
  await screen.findByText('Sign in to join');

  await pressButton('Back');
  await findButton('Sign in and join');
  await pressButton('Back');
  await app.restart();

  expect(await findButton('New file')).toBeOnTheScreen();
});
