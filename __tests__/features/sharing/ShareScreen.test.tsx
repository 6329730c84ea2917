import { screen, waitFor } from '@testing-library/react-native';
import { encode } from 'uqr';
import { createMemoryServer } from '../../../dev/memoryServer';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import type { SeedFile } from '../../../dev/seeds/seedTypes';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createRemotePhone } from '../../support/createRemotePhone';
import {
  chooseFromFileMenu,
  openFile,
  pressButton,
  typeText,
} from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import { findButton, signIn, submitName } from '../signIn/steps';

jest.mock('uqr', () => ({ encode: jest.fn(jest.requireActual('uqr').encode) }));

const { owner, editor } = TEST_LOGINS;
const { brainstorm } = SAMPLE_FILES;

async function renderShareScreen(file: SeedFile) {
  const app = await renderApp({ user: owner, files: [file] });
  await openFile(file.title);
  await chooseFromFileMenu('Share');
  return app;
}

async function inviteGuest(email: string) {
  await typeText('Guest’s e-mail address', email);
  await pressButton('Invite');
}

async function renderWithGuest(guestRole: SeedFile['guestRole']) {
  const app = await renderShareScreen({ ...brainstorm, guestRole });
  await inviteGuest('guest@example.com');
  await screen.findByText('1 of 3');
  return app;
}

test('a signed-out user signs in, uploads the file and can then share it', async () => {
  const app = await renderApp({ files: [brainstorm] });
  await openFile(brainstorm.title);
  await chooseFromFileMenu('Share');

  await pressButton('Sign in');
  await signIn(app, owner.email);
  await submitName('Owner');
  await findButton('Not now');
  await pressButton('Not now');
  await pressButton('Upload and share');
  await findButton('Collaborate and get a code');
  await pressButton('Collaborate and get a code');

  expect(
    await screen.findByText('People who use it join as editors'),
  ).toBeOnTheScreen();
});

test('the QR code encodes the join link', async () => {
  const app = await renderShareScreen({ ...brainstorm, guestRole: 'editor' });

  await findButton('Enlarge the QR code');

  expect(jest.mocked(encode).mock.lastCall?.[0]).toBe(
    `${app.network.baseUrl}/j/${app.files[0]!.joinCode}`,
  );
});

test('a technique without collaboration admits viewers', async () => {
  await renderShareScreen({ technique: 'text', title: 'Notes' });

  await pressButton('Get a code');

  expect(
    await screen.findByText('People who use it join as viewers'),
  ).toBeOnTheScreen();
});

test('a technique without collaboration has no switch', async () => {
  await renderShareScreen({ technique: 'text', title: 'Notes' });

  await findButton('Get a code');

  expect(screen.queryByRole('switch')).toBeNull();
});

test('Send shares the join link', async () => {
  const app = await renderShareScreen({ ...brainstorm, guestRole: 'editor' });

  await pressButton('Send');

  expect(app.device.getState().sharedItems[0]?.content).toContain(
    `${app.network.baseUrl}/j/${app.files[0]!.joinCode}`,
  );
});

test('New code replaces the code', async () => {
  const app = await renderShareScreen({ ...brainstorm, guestRole: 'editor' });

  await pressButton('New code');

  await screen.findByText('The old code no longer works.');
  expect(screen.queryByText(app.files[0]!.joinCode)).toBeNull();
});

test('turning the code off voids it on the server', async () => {
  const app = await renderShareScreen({ ...brainstorm, guestRole: 'editor' });

  await pressButton('Turn off the join code');

  await findButton('Get a code');
  expect(app.server.saveState()).not.toContain(app.files[0]!.joinCode);
});

test('a refused switch returns to its position', async () => {
  const app = await renderShareScreen(brainstorm);
  app.network.addFault({ kind: 'serverError' }, { method: 'PUT' });

  await app.userEvent.press(screen.getByRole('switch'));

  await screen.findByText(/couldn’t reach the server/);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('switching collaboration on offers to promote viewers', async () => {
  const app = await renderWithGuest('viewer');

  await app.userEvent.press(screen.getByRole('switch'));
  await findButton('Let them edit');
  await pressButton('Let them edit');

  expect(await findButton('Role of guest: Editor')).toBeOnTheScreen();
});

test('switching collaboration off can keep editors as viewers', async () => {
  const app = await renderWithGuest('editor');

  await app.userEvent.press(screen.getByRole('switch'));
  await pressButton('Switch off and let them read');

  await findButton('Role of guest: Viewer');
  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
});

test('the role menu demotes an editor', async () => {
  await renderWithGuest('editor');

  await pressButton('Role of guest: Editor');
  await pressButton(/^Viewer/);

  expect(await findButton('Role of guest: Viewer')).toBeOnTheScreen();
});

test('a fourth invitation is refused and its address is kept', async () => {
  await renderShareScreen(brainstorm);
  for (const guestCount of [1, 2, 3]) {
    await inviteGuest(`guest${guestCount}@example.com`);
    await screen.findByText(`${guestCount} of 3`);
  }

  await inviteGuest('guest4@example.com');

  expect(
    await screen.findByText('This file has no free guest places'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Guest’s e-mail address')).toHaveDisplayValue(
    'guest4@example.com',
  );
});

test('offline, the code can be copied', async () => {
  const app = await renderShareScreen({ ...brainstorm, guestRole: 'editor' });
  await app.setDeviceState({ isConnected: false });

  await pressButton('Copy');

  expect(app.device.getState().clipboardText).toBe(app.files[0]!.joinCode);
});

test('offline, the code can’t be replaced', async () => {
  const app = await renderShareScreen({ ...brainstorm, guestRole: 'editor' });

  await app.setDeviceState({ isConnected: false });

  expect(await findButton('New code')).toBeDisabled();
});

test('an expired session is asked to sign in again', async () => {
  const app = await renderShareScreen({ ...brainstorm, guestRole: 'editor' });
  app.server.revokeToken(app.device.getState().token!);

  await pressButton('New code');

  expect(await screen.findByText(/Sign in again to see/)).toBeOnTheScreen();
});

test('a guest who leaves returns to Home without the file', async () => {
  const server = createMemoryServer();
  const { files } = await createRemotePhone(server, {
    user: owner,
    files: [{ ...brainstorm, guestRole: 'editor' }],
  });
  await renderApp({ server, user: editor, joinCodes: [files[0]!.joinCode] });
  await openFile(brainstorm.title);
  await chooseFromFileMenu('Guests');

  await pressButton('Leave this file');
  await pressButton('Leave');

  await findButton('New file');
  expect(screen.queryByRole('button', { name: /^Café names/ })).toBeNull();
});
