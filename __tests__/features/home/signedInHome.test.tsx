import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import {
  getButton,
  longPressButton,
  pressButton,
  submitText,
} from '../../support/editorSteps';
import { renderGuestHome } from '../../support/sharedEditor';

const FILE = SAMPLE_FILES.brainstorm;

function pullToRefresh() {
  return act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

test('names the owner of a shared file', async () => {
  await renderGuestHome(FILE);

  expect(getButton('Café names')).toHaveTextContent(/From Owner/);
});

test('offers a guest neither Rename nor Delete', async () => {
  await renderGuestHome(FILE);

  await longPressButton('Café names');

  expect(getButton('Leave')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Rename|Delete/ })).toBeNull();
});

test('removes a file that the guest leaves', async () => {
  await renderGuestHome(FILE);
  await longPressButton('Café names');
  await pressButton('Leave');

  await pressButton('Leave');

  await waitFor(() => expect(screen.queryByText('Shared with me')).toBeNull());
});

test('syncs on pull-to-refresh', async () => {
  const { runAsOwner, fileId } = await renderGuestHome(FILE);
  await runAsOwner(actions => actions.updateFile(fileId, { title: 'Bakery' }));

  await pullToRefresh();

  expect(await screen.findByRole('button', { name: 'Bakery' })).toBeVisible();
});

test('syncs on regaining focus', async () => {
  const { runAsOwner, fileId } = await renderGuestHome(FILE);
  await pressButton('Help');
  await runAsOwner(actions => actions.updateFile(fileId, { title: 'Bakery' }));

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Bakery' })).toBeVisible();
});

test('explains why a file whose collaboration is off does not open', async () => {
  const { runAsOwner, fileId } = await renderGuestHome(FILE);
  await runAsOwner(actions => actions.setCollaborative(fileId, false));
  await pullToRefresh();

  await pressButton(/Collaboration is off/);

  expect(screen.getByText(/owner turns Collaborative on/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'File menu' })).toBeNull();
});

test('shows the Recovered text row after a refused offline edit', async () => {
  const { setDeviceState, runAsOwner, fileId } = await renderGuestHome(FILE);
  await setDeviceState({ isConnected: false });
  await pressButton('Café names');
  await submitText('Add an idea', 'Last Stop');
  await pressButton('Back');
  await runAsOwner(actions => actions.setCollaborative(fileId, false));

  await setDeviceState({ isConnected: true });

  expect(
    await screen.findByText('1 piece of your writing to look over'),
  ).toBeVisible();
});
