import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import {
  getButton,
  openFile,
  pressButton,
  renderEditor,
  submitText,
  typeText,
} from '../../support/editorSteps';

const EMPTY_FILE = { ...SAMPLE_FILES.sixHats, entries: [] };
const COMPOSER_LABEL = 'Add a note';

function getComposer() {
  return screen.getByLabelText(COMPOSER_LABEL);
}

async function renderWithDraft(text: string) {
  const app = await renderEditor(EMPTY_FILE);
  await pressButton('Add a note to Red');
  await typeText(COMPOSER_LABEL, text);
  return app;
}

test('the introduction is hidden once the file has a note', async () => {
  await renderEditor(EMPTY_FILE);
  const introduction = screen.getByText(/^Wear one hat at a time/);

  await pressButton('Add a note to White');
  await submitText(COMPOSER_LABEL, 'Fact');

  expect(introduction).not.toBeOnTheScreen();
});

test('each line of a pasted list becomes a note of the section', async () => {
  await renderWithDraft('- Glad\r\n\r\n- Uneasy');

  await pressButton('Add');

  expect(getButton('Red, 2 notes')).toBeOnTheScreen();
  expect(getButton('Uneasy')).toBeOnTheScreen();
});

test('Next moves the composer to the following section', async () => {
  await renderEditor({ ...SAMPLE_FILES.scamper, entries: [] });
  await pressButton('Add a note to Substitute');

  await pressButton('Next: Combine');
  await submitText(COMPOSER_LABEL, 'Join');

  expect(getButton('Combine, 1 note')).toBeOnTheScreen();
});

test('a draft stays with its own section', async () => {
  await renderWithDraft('Uneasy');

  await pressButton('Add a note to White');

  expect(getComposer()).toHaveDisplayValue('');
  expect(getButton('Add a note to Red')).toHaveTextContent('Unsent: Uneasy');
});

test('closing the composer keeps its draft', async () => {
  await renderWithDraft('Uneasy');

  await pressButton('Close');

  expect(screen.queryByLabelText(COMPOSER_LABEL)).toBeNull();
  expect(getButton('Add a note to Red')).toHaveTextContent('Unsent: Uneasy');
});

test('after a restart, the composer is open on the section with a draft', async () => {
  const app = await renderWithDraft('Uneasy');

  await app.restart();
  await openFile(EMPTY_FILE.title);
  await pressButton('Add');

  expect(getButton('Red, 1 note')).toBeOnTheScreen();
  expect(getButton('Uneasy')).toBeOnTheScreen();
});

test('at the entry limit, a note is refused and its text stays', async () => {
  const entries = Array.from({ length: 100 }, (_, index) => ({
    section: 'blue',
    text: `Note ${index}`,
  }));
  await renderEditor({ ...EMPTY_FILE, entries });
  await pressButton('Add a note to White');

  await submitText(COMPOSER_LABEL, 'More');

  expect(screen.getByText(/100 entries/)).toBeOnTheScreen();
  expect(getComposer()).toHaveDisplayValue('More');
});
