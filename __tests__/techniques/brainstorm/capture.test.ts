import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import { createNumberedBrainstorm } from '../../../dev/seeds/sampleFiles';
import {
  getButton,
  openFile,
  renderEditor,
  submitText,
  typeText,
} from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import { renderGuestEditor } from '../../support/sharedEditor';
import { createBrainstorm, listIdeas } from './ideaQueries';

const COMPOSER_LABEL = 'Add an idea';

test('Enter adds the trimmed idea', async () => {
  await renderEditor(createBrainstorm());

  await submitText(COMPOSER_LABEL, '  Signal Box ');

  expect(listIdeas()).toEqual(['Signal Box']);
});

test('adding an idea empties the composer', async () => {
  await renderEditor(createBrainstorm());

  await submitText(COMPOSER_LABEL, 'Signal Box');

  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('');
});

test('adding an idea plays a haptic', async () => {
  const app = await renderEditor(createBrainstorm());

  await submitText(COMPOSER_LABEL, 'Signal Box');

  expect(app.device.getState().playedHaptics).toEqual(['impact']);
});

test('white space alone adds nothing', async () => {
  await renderEditor(createBrainstorm());

  await submitText(COMPOSER_LABEL, ' \n ');

  expect(screen.getByText('No ideas yet')).toBeOnTheScreen();
});

test('two taps on Add within one frame add the idea once', async () => {
  await renderEditor(createBrainstorm());
  await typeText(COMPOSER_LABEL, 'Signal Box');
  const addButton = getButton('Add');

  await act(async () => {
    fireEvent.press(addButton);
    fireEvent.press(addButton);
  });

  expect(listIdeas()).toEqual(['Signal Box']);
});

test('a pasted list becomes one idea a line, without its markers', async () => {
  await renderEditor(createBrainstorm());

  await submitText(
    COMPOSER_LABEL,
    '• Lids\r\n\r\n2. Sleeves\r\n- Straws\r\n3.5 inch cups',
  );

  expect(listIdeas()).toEqual(['Lids', 'Sleeves', 'Straws', '3.5 inch cups']);
});

test('pasted lines past the entry limit stay in the composer', async () => {
  await renderEditor(createNumberedBrainstorm(99));

  await submitText(COMPOSER_LABEL, 'Fits\nToo many\nAlso too many');

  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(
    'Too many\nAlso too many',
  );
  expect(screen.getByText(/A file holds 100 entries/)).toBeOnTheScreen();
});

test('NUL and half a surrogate pair are left out of a pasted idea', async () => {
  await renderEditor(createBrainstorm());

  await submitText(COMPOSER_LABEL, 'Sig\0nal\uD83D Box');

  expect(listIdeas()).toEqual(['Signal Box']);
});

test('an idea that is too long is refused with its text intact', async () => {
  await renderEditor(createBrainstorm());
  const longText = 'a'.repeat(2001);

  await submitText(COMPOSER_LABEL, longText);

  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(longText);
  expect(screen.getByText(/This has 1 too many/)).toBeOnTheScreen();
});

test('an unsent draft survives a restart', async () => {
  const app = await renderEditor(createBrainstorm());
  await typeText(COMPOSER_LABEL, 'Half a thou');

  await app.restart();
  await openFile('Café names');

  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(
    'Half a thou',
  );
});

test('the entry count is hidden at 79 entries', async () => {
  await renderEditor(createNumberedBrainstorm(79));

  expect(screen.queryByText('79 of 100')).toBeNull();
});

test('the entry count shows from 80 entries', async () => {
  await renderEditor(createNumberedBrainstorm(80));

  expect(screen.getByText('80 of 100')).toBeOnTheScreen();
});

test('rows hide their stars while the user types in the composer', async () => {
  const app = await renderEditor(createBrainstorm(['Signal Box']));

  await fireEventAsync(screen.getByLabelText(COMPOSER_LABEL), 'focus');
  await app.setDeviceState({ isKeyboardVisible: true });

  expect(getButton('Signal Box')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Score for Signal Box')).toBeNull();
});

test('rows hide their stars if the keyboard was up before the file opened', async () => {
  await renderApp({
    files: [createBrainstorm(['Signal Box'])],
    deviceState: { isKeyboardVisible: true },
  });
  await openFile('Café names');

  await fireEventAsync(screen.getByLabelText(COMPOSER_LABEL), 'focus');

  expect(getButton('Signal Box')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Score for Signal Box')).toBeNull();
});

describe('on opening a file, the composer', () => {
  test('takes the focus in an empty file with no guests', async () => {
    await renderEditor(createBrainstorm());

    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveProp('autoFocus', true);
  });

  test('does not take the focus in a file with ideas', async () => {
    await renderEditor(createBrainstorm(['Signal Box']));

    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveProp(
      'autoFocus',
      false,
    );
  });

  test('does not take the focus in an empty file with a guest', async () => {
    await renderGuestEditor(createBrainstorm());

    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveProp(
      'autoFocus',
      false,
    );
  });
});
