import { fireEventAsync, screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import {
  blurInput,
  getButton,
  openFile,
  pressButton,
  renderEditor,
  submitText,
  toggleCheckbox,
  typeText,
} from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';

const sample = SAMPLE_FILES.forced;
const EMPTY_LINK_LABEL = 'Link between bicycle and seed';

function createFile(words: string[]) {
  return { ...sample, entries: words.map(text => ({ section: 'word', text })) };
}

async function typeWords(text: string) {
  await pressButton('Type a word');
  await submitText('Add a word', text);
}

test('one word has no link field, and a hint says why', async () => {
  await renderEditor(createFile(['library']));

  expect(screen.queryByLabelText(/^Link between/)).not.toBeOnTheScreen();
  expect(screen.getByText(/Add at least two words/)).toBeOnTheScreen();
});

test('a second word enables the link field', async () => {
  await renderEditor(createFile(['library']));

  await typeWords('kite');

  expect(
    screen.getByLabelText('Link between library and kite'),
  ).toBeOnTheScreen();
});

test('words past the sixth stay in the composer', async () => {
  await renderEditor(createFile(['acorn', 'bell', 'comet', 'drum', 'easel']));

  await typeWords('- fern\n- gate');

  expect(screen.getByText('6 of 6')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a word')).toHaveDisplayValue('gate');
});

test('a repeated word is refused', async () => {
  await renderEditor(sample);

  await typeWords('Seed');

  expect(screen.getByText('You already have “Seed”.')).toBeOnTheScreen();
});

test('"Pick one" adds one word', async () => {
  await renderEditor(sample);

  await pressButton('Pick one at random');

  expect(screen.getByText('4 of 6')).toBeOnTheScreen();
});

test('words can be taken from a Random words file', async () => {
  await renderApp({ files: [SAMPLE_FILES.randomWords, sample] });
  await openFile(sample.title);
  await pressButton('From Random words');

  await toggleCheckbox('orchard');
  await pressButton('Add words');

  expect(getButton('Remove orchard')).toBeOnTheScreen();
});

test('From Random words says what to do when no word is kept', async () => {
  await renderEditor(sample);

  await pressButton('From Random words');

  expect(
    screen.getByText(/Keep some in a Random words file/),
  ).toBeOnTheScreen();
});

test('a link note is saved when its field loses focus', async () => {
  await renderEditor(sample);

  await typeText(EMPTY_LINK_LABEL, 'Seeds by bike');
  await blurInput(EMPTY_LINK_LABEL);

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('removing a word removes its links', async () => {
  await renderEditor(sample);

  await pressButton('Remove bicycle');

  expect(screen.queryByText(/Lend tools/)).not.toBeOnTheScreen();
  expect(screen.getByText(/A drawer of seeds/)).toBeOnTheScreen();
});

test('Undo restores a word with its links', async () => {
  await renderEditor(sample);
  await pressButton('Remove bicycle');

  await pressButton('Undo');

  expect(screen.getByText(/Lend tools/)).toBeOnTheScreen();
});

test('Undo restores a link note that was still being typed', async () => {
  await renderEditor(sample);
  await typeText(EMPTY_LINK_LABEL, 'Seeds by');
  await pressButton('Remove bicycle');

  await pressButton('Undo');

  expect(screen.getByLabelText(EMPTY_LINK_LABEL)).toHaveDisplayValue(
    'Seeds by',
  );
});

test('Undo does not restore a word once six others exist', async () => {
  await renderEditor(
    createFile(['acorn', 'bell', 'comet', 'drum', 'easel', 'fern']),
  );
  await pressButton('Remove fern');
  const undoButton = getButton('Undo');
  await typeWords('gate');

  await fireEventAsync.press(undoButton);

  expect(screen.getByText('6 of 6')).toBeOnTheScreen();
});
