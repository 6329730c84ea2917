import { act, fireEvent, screen } from '@testing-library/react-native';
import { createNumberedBrainstorm } from '../../../dev/seeds/sampleFiles';
import { openFile, renderEditor, submitText } from '../../support/editorSteps';
import { createBrainstorm, listIdeas } from './ideaQueries';

const COMPOSER = 'Add an idea';

test('Enter adds the idea and empties the composer', async () => {
  await renderEditor(createBrainstorm());

  submitText(COMPOSER, '  Signal Box ');

  expect(listIdeas()).toEqual(['Signal Box']);
  expect(screen.getByLabelText(COMPOSER)).toHaveDisplayValue('');
});

test('adding an idea plays a haptic', async () => {
  const app = await renderEditor(createBrainstorm());

  submitText(COMPOSER, 'Signal Box');

  expect(app.device.getState().playedHaptics).toEqual(['impact']);
});

test('white space alone adds nothing', async () => {
  await renderEditor(createBrainstorm());

  submitText(COMPOSER, ' \n ');

  expect(screen.getByText('No ideas yet')).toBeOnTheScreen();
});

test('two taps on Add within one frame add the idea once', async () => {
  await renderEditor(createBrainstorm());
  fireEvent.changeText(screen.getByLabelText(COMPOSER), 'Signal Box');
  const addButton = screen.getByRole('button', { name: 'Add' });

  act(() => {
    fireEvent.press(addButton);
    fireEvent.press(addButton);
  });

  expect(listIdeas()).toEqual(['Signal Box']);
});

test('a pasted list becomes one idea a line, without its markers', async () => {
  await renderEditor(createBrainstorm());

  submitText(COMPOSER, '• Lids\r\n\r\n2. Sleeves\r\n- Straws\r\n3.5 inch cups');

  expect(listIdeas()).toEqual(['Lids', 'Sleeves', 'Straws', '3.5 inch cups']);
});

test('pasted lines past the entry limit stay in the composer', async () => {
  await renderEditor(createNumberedBrainstorm(99));

  submitText(COMPOSER, 'Fits\nToo many\nAlso too many');

  expect(screen.getByLabelText(COMPOSER)).toHaveDisplayValue(
    'Too many\nAlso too many',
  );
  expect(screen.getByText(/A file holds 100 entries/)).toBeOnTheScreen();
});

test('NUL and half a surrogate pair are left out of a pasted idea', async () => {
  await renderEditor(createBrainstorm());

  submitText(COMPOSER, 'Sig\0nal\uD83D Box');

  expect(listIdeas()).toEqual(['Signal Box']);
});

test('an idea that is too long is refused with its text intact', async () => {
  await renderEditor(createBrainstorm());
  const longText = 'a'.repeat(2001);

  submitText(COMPOSER, longText);

  expect(screen.getByLabelText(COMPOSER)).toHaveDisplayValue(longText);
  expect(screen.getByText(/This has 1 too many/)).toBeOnTheScreen();
});

test('an unsent draft survives a restart', async () => {
  const app = await renderEditor(createBrainstorm());
  fireEvent.changeText(screen.getByLabelText(COMPOSER), 'Half a thou');

  await app.restart();
  await openFile('Café names');

  expect(screen.getByLabelText(COMPOSER)).toHaveDisplayValue('Half a thou');
});

test.each([
  [79, false],
  [80, true],
])(
  'with %i entries, the count against the limit shows: %s',
  async (count, isShown) => {
    await renderEditor(createNumberedBrainstorm(count));

    expect(screen.queryByText(`${count} of 100`) !== null).toBe(isShown);
  },
);

test('rows lose their stars while the keyboard is up for the composer', async () => {
  const app = await renderEditor(createBrainstorm(['Signal Box']));

  fireEvent(screen.getByLabelText(COMPOSER), 'focus');
  await app.setDeviceState({ isKeyboardVisible: true });

  expect(screen.getByRole('button', { name: 'Signal Box' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Score for Signal Box')).toBeNull();
});
