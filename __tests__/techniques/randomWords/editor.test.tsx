import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  within,
} from '@testing-library/react-native';
import { SAMPLE_FILES, TEN_SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import {
  chooseFromEntryMenu,
  getButton,
  openFile,
  pressButton,
  pressRadio,
  renderEditor,
  submitText,
  toggleCheckbox,
} from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import { renderGuestEditor } from '../../support/sharedEditor';

const sample = SAMPLE_FILES.randomWords;
const emptyFile = { ...sample, entries: [] };
const fullFile = {
  ...sample,
  entries: Array.from({ length: 100 }, (_, index) => `word ${index}`),
};
const SEVEN_WORDS = ['acorn', 'bell', 'comet', 'drum', 'easel', 'fern', 'gate'];

function getKeepButtons() {
  return screen.getAllByRole('button', { name: /^Keep / });
}

test('random characters mode shows the letters that it drew', async () => {
  await renderEditor(emptyFile);

  await pressRadio('Random characters');
  await pressButton('Generate');

  expect(
    screen.getByLabelText(/^Letters drawn: [A-Z](, [A-Z]){4}$/),
  ).toBeOnTheScreen();
});

test('a double tap on Keep stores the word once', async () => {
  await renderEditor(emptyFile);
  await submitText('Starting word', 'coffee');
  const keepButton = getKeepButtons()[0]!;

  await act(async () => {
    fireEvent.press(keepButton);
    fireEvent.press(keepButton);
  });

  expect(screen.getByText('Kept · 1')).toBeOnTheScreen();
});

test('Discard removes a word from the generated five', async () => {
  await renderEditor(emptyFile);
  await pressButton('Generate');

  await fireEventAsync.press(
    screen.getAllByRole('button', { name: /^Discard / })[0]!,
  );

  expect(getKeepButtons()).toHaveLength(4);
});

test('Keep is refused at the entry limit', async () => {
  await renderEditor(fullFile);
  await pressButton('Generate');

  await fireEventAsync.press(getKeepButtons()[0]!);

  expect(screen.getByText(/A file holds 100 entries/)).toBeOnTheScreen();
  expect(screen.getByText('Kept · 100')).toBeOnTheScreen();
});

test('all of 100 kept words are shown', async () => {
  await renderEditor(fullFile);

  expect(screen.getAllByText(/^word \d+$/)).toHaveLength(100);
});

test('an empty file shows the introduction', async () => {
  await renderEditor(emptyFile);

  expect(screen.getByText('Five words at a time')).toBeOnTheScreen();
});

test('a file with kept words shows no introduction', async () => {
  await renderEditor(sample);

  expect(screen.queryByText('Five words at a time')).toBeNull();
});

test('Undo restores a removed word', async () => {
  await renderEditor(sample);
  await pressButton('Remove orchard');

  await pressButton('Undo');

  expect(getButton('Remove orchard')).toBeOnTheScreen();
});

test('a kept word can be edited from its menu', async () => {
  await renderEditor(sample);
  await chooseFromEntryMenu('Remove orchard', 'Edit');

  await submitText('Word', 'orchid');

  expect(
    await screen.findByRole('button', { name: 'Remove orchid' }),
  ).toBeOnTheScreen();
});

test('an edit that repeats another word is refused', async () => {
  await renderEditor(sample);
  await chooseFromEntryMenu('Remove orchard', 'Edit');

  await submitText('Word', 'Lantern');

  expect(
    await screen.findByText('You already have “Lantern”.'),
  ).toBeOnTheScreen();
});

test('a viewer sees the kept words, and can neither generate nor remove', async () => {
  await renderGuestEditor(sample, 'viewer');

  expect(getButton('orchard')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Generate|Remove)/ }),
  ).not.toBeOnTheScreen();
});

describe('Link words', () => {
  test('starts a Forced relationship file with the kept words', async () => {
    await renderEditor(sample);

    await pressButton('Link words');
    await pressButton('Create file');

    const words = within(await screen.findByLabelText('Words'));
    expect(words.getAllByRole('button')).toHaveLength(4);
  });

  test('carries only the chosen words when more than six are kept', async () => {
    await renderEditor({ ...sample, entries: SEVEN_WORDS });
    await pressButton('Link words');

    await toggleCheckbox('gate');
    await toggleCheckbox('bell');
    await pressButton('Continue');
    await pressButton('Create file');

    expect(await screen.findByLabelText('Words')).toHaveTextContent('gatebell');
  });

  test('offers no seventh word', async () => {
    await renderEditor({ ...sample, entries: SEVEN_WORDS });
    await pressButton('Link words');

    for (const word of SEVEN_WORDS.slice(0, 6)) {
      await toggleCheckbox(word);
    }

    expect(screen.getByRole('checkbox', { name: 'gate' })).toBeDisabled();
  });

  test('asks for a second word', async () => {
    await renderEditor({ ...sample, entries: ['acorn'] });

    await pressButton('Link words');

    expect(
      screen.getByText('It takes two kept words to make a link.'),
    ).toBeOnTheScreen();
  });

  test('stays in the editor at the file limit', async () => {
    await renderApp({ files: TEN_SAMPLE_FILES });
    await openFile(sample.title);

    await pressButton('Link words');

    expect(
      screen.getByText(/The basic edition holds 10 files/),
    ).toBeOnTheScreen();
    expect(getButton('Generate')).toBeOnTheScreen();
  });
});
