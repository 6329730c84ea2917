import { screen } from '@testing-library/react-native';
import { createMemoryServer } from '../../../dev/memoryServer';
import { SAMPLE_FILES, TEN_SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createRemotePhone } from '../../support/createRemotePhone';
import {
  openFile,
  pressButton,
  submitText,
  typeText,
} from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import {
  findButton,
  openSignIn,
  requestCode,
  signIn,
  submitName,
} from './steps';

const { owner, outsider } = TEST_LOGINS;

describe('signing in', () => {
  test('a code pasted with a space is accepted', async () => {
    const app = await renderApp();
    await openSignIn();
    await requestCode(' Owner@Example.com ');
    const code = app.server.getSignInCode(owner.email);

    await typeText('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });

  test('the name from the first sign-in shows in Account', async () => {
    const app = await renderApp();
    await openSignIn();
    await signIn(app, owner.email);

    await submitName('Owner');

    expect(await findButton('Sign out')).toBeOnTheScreen();
    expect(screen.getByText('Owner')).toBeOnTheScreen();
  });

  test('Paste signs in with the code in a copied sentence', async () => {
    const app = await renderApp();
    await openSignIn();
    await requestCode(owner.email);
    await app.setDeviceState({
      clipboardText: `Your code is ${app.server.getSignInCode(owner.email)}.`,
    });

    await pressButton('Paste');

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });

  test('Paste says so when the clipboard holds no code', async () => {
    await renderApp({ deviceState: { clipboardText: 'Room 101' } });
    await openSignIn();
    await requestCode(owner.email);

    await pressButton('Paste');

    expect(
      await screen.findByText('Copy the code from the e-mail first.'),
    ).toBeOnTheScreen();
  });

  test('signing in from the empty Home screen shows the account’s files', async () => {
    const server = createMemoryServer();
    await createRemotePhone(server, { user: owner, files: TEN_SAMPLE_FILES });
    const app = await renderApp({ server });

    await pressButton('Sign in');
    await signIn(app, owner.email);

    expect(await screen.findByText('10 of 10 files')).toBeOnTheScreen();
  });

  test('an incomplete address is refused without a request', async () => {
    const app = await renderApp();
    await openSignIn();

    await requestCode('owner@example');

    expect(
      screen.getByText('Enter a complete e-mail address.'),
    ).toBeOnTheScreen();
    expect(app.network.getRequestLog()).toEqual([]);
  });

  test('an unreachable server is reported and the address is kept', async () => {
    const app = await renderApp();
    app.network.addFault({ kind: 'loseRequest' });
    await openSignIn();

    await requestCode(owner.email);

    expect(
      await screen.findByText(/couldn’t reach the server/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
      owner.email,
    );
  });

  test('a rate-limited address can still enter an earlier code', async () => {
    const app = await renderApp();
    app.network.addFault({ kind: 'refuse', code: 'rate_limited' });
    await openSignIn();
    await requestCode(owner.email);

    await pressButton('I already have a code');

    expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
  });

  test('a new code can’t be sent during the countdown', async () => {
    await renderApp();
    await openSignIn();

    await requestCode(owner.email);

    expect(await findButton(/^Send a new code in 0:/)).toBeDisabled();
  });

  test('a new code can be sent once the countdown ends', async () => {
    const app = await renderApp();
    await openSignIn();
    await requestCode(owner.email);
    await screen.findByLabelText('6-digit code');
    await app.setDeviceState({ clockOffset: 30_000 });
    await findButton('Send a new code');

    await pressButton('Send a new code');

    expect(app.server.getMail()).toHaveLength(2);
  });
});

describe('after the token is revoked', () => {
  async function expireSessionWithQueuedIdea() {
    const app = await renderApp({
      user: owner,
      files: [SAMPLE_FILES.brainstorm],
    });
    await openFile(SAMPLE_FILES.brainstorm.title);
    await app.setDeviceState({ isConnected: false });
    await submitText('Add an idea', 'Queued idea');
    app.server.revokeToken(app.device.getState().token!);
    await app.setDeviceState({ isConnected: true });
    await findButton('Sign in again');
    await pressButton('Sign in again');
    return app;
  }

  test('the same user returns to the file and the queue is sent', async () => {
    const app = await expireSessionWithQueuedIdea();

    await signIn(app, owner.email);

    await screen.findByRole('status', { name: 'Saved' });
    expect(app.server.saveState()).toContain('Queued idea');
  });

  test('a different user can keep the unsynced work as a local file', async () => {
    const app = await expireSessionWithQueuedIdea();
    await signIn(app, outsider.email);
    await screen.findByText(/1 unsynced change from owner@example.com/);

    await pressButton('Keep on this phone and switch');
    await submitName('Outsider');

    expect(
      await screen.findByRole('checkbox', { name: /Café names/ }),
    ).toBeOnTheScreen();
    expect(app.server.saveState()).not.toContain('Queued idea');
  });

  test('declining the switch returns to the previous address', async () => {
    const app = await expireSessionWithQueuedIdea();
    await signIn(app, outsider.email);
    await findButton('Go back');

    await pressButton('Go back');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
      owner.email,
    );
  });
});
