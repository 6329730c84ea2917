import { screen, waitFor } from '@testing-library/react-native';
import * as controls from '../../../src/components/ui/Touchable';
import {
  chooseFromFileMenu,
  openFile,
  pressButton,
  pressRadio,
  renderEditor,
  submitText,
  typeText,
} from '../../support/editorSteps';
import { createBrainstorm } from '../../techniques/brainstorm/ideaQueries';

const MINUTE_MS = 60_000;

async function renderRunningTimer(goalLabel = 'No goal') {
  const app = await renderEditor(createBrainstorm(['Earlier idea']));
  await app.setDeviceState({ isConnected: false });
  await chooseFromFileMenu('Start a round');
  await pressRadio(goalLabel);
  await pressButton('Start');
  await screen.findByRole('timer');

  async function suspendFor(durationMs: number) {
    await app.setDeviceState({ isForeground: false, clockOffset: durationMs });
    await app.setDeviceState({ isForeground: true });
  }
  return { ...app, suspendFor };
}

afterEach(() => jest.restoreAllMocks());

test('a timer starts signed out and offline', async () => {
  await renderRunningTimer();

  expect(screen.getByRole('timer')).toHaveTextContent(/^(5:00|4:\d\d)$/);
});

test('a silent round and a vote are unavailable in a file that isn’t collaborative', async () => {
  await renderEditor(createBrainstorm(['A', 'B']));

  await chooseFromFileMenu('Start a round');

  expect(screen.getByRole('radio', { name: 'Silent round' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Vote' })).toBeDisabled();
});

test('only ideas from the round count towards its goal', async () => {
  await renderRunningTimer('10');

  await submitText('Add an idea', 'One\nTwo');

  expect(screen.getByText('2 of 10 ideas')).toBeOnTheScreen();
});

test('"+1 minute" extends the timer', async () => {
  await renderRunningTimer();

  await pressButton('+1 minute');

  expect(screen.getByRole('timer')).toHaveTextContent(/^(6:00|5:[1-5]\d)$/);
});

test('the timer keeps running across a restart', async () => {
  const app = await renderRunningTimer();
  await app.setDeviceState({ clockOffset: 2 * MINUTE_MS });

  await app.restart();
  await openFile('Café names');

  expect(screen.getByRole('timer')).toHaveTextContent(/^(3:00|2:\d\d)$/);
});

test('time that runs out in the background ends with a summary', async () => {
  const app = await renderRunningTimer();
  await submitText('Add an idea', 'One');

  await app.suspendFor(6 * MINUTE_MS);

  expect(await screen.findByText('Time’s up · 1 idea')).toBeOnTheScreen();
});

test('the end of the time plays a haptic', async () => {
  const app = await renderRunningTimer();

  await app.suspendFor(6 * MINUTE_MS);

  await screen.findByRole('button', { name: 'Five more?' });
  expect(app.device.getState().playedHaptics).toContain('notification');
});

test('the end of the time keeps the draft', async () => {
  const app = await renderRunningTimer();
  await typeText('Add an idea', 'Half a thou');

  await app.suspendFor(6 * MINUTE_MS);

  await screen.findByRole('button', { name: 'Five more?' });
  expect(screen.getByLabelText('Add an idea')).toHaveDisplayValue(
    'Half a thou',
  );
});

test('"Five more?" starts a round for five more ideas', async () => {
  await renderRunningTimer();
  await pressButton('End round');

  await pressButton('Five more?');

  expect(screen.getByText('0 of 5 ideas')).toBeOnTheScreen();
});

test('a tick renders no control or row', async () => {
  const app = await renderRunningTimer();
  await waitFor(() =>
    expect(
      screen.queryByText('Start a round', { includeHiddenElements: true }),
    ).toBeNull(),
  );
  const touchableSpy = jest.spyOn(controls, 'Touchable');

  await app.setDeviceState({ clockOffset: MINUTE_MS });

  await waitFor(() =>
    expect(screen.getByRole('timer')).toHaveTextContent(/^(4:00|3:\d\d)$/),
  );
  expect(touchableSpy).not.toHaveBeenCalled();
});
