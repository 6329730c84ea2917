import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createMemoryServer } from '../../../dev/memoryServer';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createRemotePhone } from '../../support/createRemotePhone';
import { pressButton, submitText } from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';

async function renderGuestHome() {
  const server = createMemoryServer();
  const owner = await createRemotePhone(server, {
    user: TEST_LOGINS.owner,
    files: [{ ...SAMPLE_FILES.brainstorm, guestRole: 'editor' }],
  });
  const { id: fileId, joinCode } = owner.files[0]!;
  const app = await renderApp({
    server,
    user: TEST_LOGINS.editor,
    joinCodes: [joinCode],
  });
  return { app, owner, fileId };
}

function pullToRefresh() {
  return act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

function openFileMenu() {
  fireEvent(screen.getByRole('button', { name: 'Café names' }), 'longPress');
}

test('names the owner of a shared file', async () => {
  await renderGuestHome();

  expect(screen.getByRole('button', { name: 'Café names' })).toHaveTextContent(
    /From Owner/,
  );
});

test('offers a guest neither Rename nor Delete', async () => {
  await renderGuestHome();

  openFileMenu();

  expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Rename|Delete/ })).toBeNull();
});

test('removes a file that the guest leaves', async () => {
  await renderGuestHome();
  openFileMenu();
  await pressButton('Leave');

  await pressButton('Leave');

  await waitFor(() => expect(screen.queryByText('Shared with me')).toBeNull());
});

test('syncs on pull-to-refresh', async () => {
  const { owner, fileId } = await renderGuestHome();
  await owner.run(actions => actions.updateFile(fileId, { title: 'Bakery' }));

  await pullToRefresh();

  expect(await screen.findByRole('button', { name: 'Bakery' })).toBeVisible();
});

test('syncs on regaining focus', async () => {
  const { owner, fileId } = await renderGuestHome();
  await pressButton('Help');
  await owner.run(actions => actions.updateFile(fileId, { title: 'Bakery' }));

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Bakery' })).toBeVisible();
});

test('explains why a file whose collaboration is off does not open', async () => {
  const { owner, fileId } = await renderGuestHome();
  await owner.run(actions => actions.setCollaborative(fileId, false));
  await pullToRefresh();

  await pressButton(/Collaboration is off/);

  expect(screen.getByText(/owner turns Collaborative on/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'File menu' })).toBeNull();
});

test('leads to Recovered text once there is some', async () => {
  const { app, owner, fileId } = await renderGuestHome();
  await app.setDeviceState({ isConnected: false });
  await pressButton('Café names');
  submitText('Add an idea', 'Last Stop');
  await pressButton('Back');
  await owner.run(actions => actions.setCollaborative(fileId, false));

  await app.setDeviceState({ isConnected: true });

  expect(
    await screen.findByText('1 piece of your writing to look over'),
  ).toBeVisible();
});
