import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES, TEN_SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { TEST_LOGINS } from '../../../dev/testLogins';
import {
  openFile,
  pressButton,
  submitText,
  typeText,
} from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import { findButton } from '../signIn/steps';

const { title } = SAMPLE_FILES.brainstorm;

function renderSignedIn() {
  return renderApp({
    user: TEST_LOGINS.owner,
    files: [{ ...SAMPLE_FILES.brainstorm, entries: ['Signal Box'] }],
  });
}

async function signOutWithUnsyncedIdea(choice: string) {
  const app = await renderSignedIn();
  await app.setDeviceState({ isConnected: false });
  await openFile(title);
  await submitText('Add an idea', 'Queued idea');
  await pressButton('Back');
  await pressButton('Account');
  await pressButton('Sign out');
  await screen.findByText(/You have 1 unsynced change/);
  await pressButton(choice);
}

describe('the sync status', () => {
  async function addIdeaAndOpenAccount() {
    await openFile(title);
    await submitText('Add an idea', 'Queued idea');
    await pressButton('Back');
    await pressButton(/^Account/);
  }

  test('is Offline, with the count of queued changes', async () => {
    const app = await renderSignedIn();
    await app.setDeviceState({ isConnected: false });

    await addIdeaAndOpenAccount();

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  });

  test('is Saving until the server answers', async () => {
    const app = await renderSignedIn();
    const releaseResponses = app.network.holdResponses();
    await addIdeaAndOpenAccount();
    await screen.findByText('Saving');

    releaseResponses();

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  test('is Error after a failed write, and Saved after Retry', async () => {
    const app = await renderSignedIn();
    app.device.setFailing('databaseWrite', true);
    await addIdeaAndOpenAccount();
    await screen.findByText('Error');
    app.device.setFailing('databaseWrite', false);

    await app.userEvent.press(
      screen.getAllByRole('button', { name: 'Retry' })[0]!,
    );

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });
});

test('the appearance survives a restart', async () => {
  const app = await renderApp();
  await pressButton('Account');

  await app.userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await app.restart();
  await pressButton('Account');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('at the file limit, Account leads to Make room', async () => {
  await renderApp({ files: TEN_SAMPLE_FILES });
  await pressButton('Account');

  await pressButton(/^Make room/);

  expect(screen.getByText('Oldest first')).toBeOnTheScreen();
});

test('a new name shows in the profile', async () => {
  await renderSignedIn();
  await pressButton('Account');
  await pressButton('Change your name');

  await typeText('Your name', '  Host ');
  await pressButton('Save');

  expect(await screen.findByText('Host')).toBeOnTheScreen();
});

test('a name that could not be saved stays in its field', async () => {
  const app = await renderSignedIn();
  await app.setDeviceState({ isConnected: false });
  await pressButton('Account');
  await pressButton('Change your name');

  await typeText('Your name', 'Host');
  await pressButton('Save');

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Host');
});

test('signing out can keep unsynced work as a local file', async () => {
  await signOutWithUnsyncedIdea('Keep a copy and sign out');

  await pressButton('Back');
  await openFile(title);

  expect(screen.getByText('Queued idea')).toBeOnTheScreen();
});

test('signing out can discard unsynced work', async () => {
  await signOutWithUnsyncedIdea('Discard and sign out');

  expect(await findButton('Sign in')).toBeOnTheScreen();
  expect(screen.getByText('0 of 10 files')).toBeOnTheScreen();
});

test('staying signed in keeps the queue', async () => {
  await signOutWithUnsyncedIdea('Stay signed in');

  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
});

test('a failed deletion keeps the session and the files', async () => {
  const app = await renderSignedIn();
  app.network.addFault({ kind: 'serverError' }, { method: 'DELETE' });
  await pressButton('Account');

  await pressButton('Delete my account and data');
  await pressButton('Delete everything');

  expect(
    await screen.findByText(/couldn’t reach the server/),
  ).toBeOnTheScreen();
  expect(await findButton('Sign out')).toBeEnabled();
  expect(screen.getByText('1 of 10 files')).toBeOnTheScreen();
});
