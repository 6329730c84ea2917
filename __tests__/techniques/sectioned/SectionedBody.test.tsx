import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import {
  getButton,
  openFile,
  renderEditor,
  submitText,
} from '../listTechniqueSupport';

const EMPTY_FILE = { ...SAMPLE_FILES.sixHats, entries: [] };
const PLACEHOLDER = 'Add a note';

function getComposer() {
  return screen.getByPlaceholderText(PLACEHOLDER);
}

async function renderWithDraft(text: string) {
  const app = await renderEditor(EMPTY_FILE);
  await app.userEvent.press(getButton('Add a note to Red'));
  await app.userEvent.paste(getComposer(), text);
  return app;
}

test('the introduction goes once the file has a note', async () => {
  const app = await renderEditor(EMPTY_FILE);
  const introduction = screen.getByText(/^Wear one hat at a time/);

  await app.userEvent.press(getButton('Add a note to White'));
  await submitText(app, PLACEHOLDER, 'Fact');

  expect(introduction).not.toBeOnTheScreen();
});

test('each line of a pasted list becomes a note of the section', async () => {
  const app = await renderWithDraft('- Glad\r\n\r\n- Uneasy');

  await app.userEvent.press(getButton('Add'));

  expect(getButton('Red, 2 notes')).toBeOnTheScreen();
  expect(getButton('Uneasy')).toBeOnTheScreen();
});

test('Next points the composer at the following section', async () => {
  const app = await renderEditor({ ...SAMPLE_FILES.scamper, entries: [] });
  await app.userEvent.press(getButton('Add a note to Substitute'));

  await app.userEvent.press(getButton('Next: Combine'));
  await submitText(app, PLACEHOLDER, 'Join');

  expect(getButton('Combine, 1 note')).toBeOnTheScreen();
});

test('a draft stays with its own section', async () => {
  const app = await renderWithDraft('Uneasy');

  await app.userEvent.press(getButton('Add a note to White'));

  expect(getComposer()).toHaveDisplayValue('');
  expect(getButton('Add a note to Red')).toHaveTextContent('Unsent: Uneasy');
});

test('closing the composer keeps its draft', async () => {
  const app = await renderWithDraft('Uneasy');

  await app.userEvent.press(getButton('Close'));

  expect(screen.queryByPlaceholderText(PLACEHOLDER)).toBeNull();
  expect(getButton('Add a note to Red')).toHaveTextContent('Unsent: Uneasy');
});

test('after a restart, the composer is open on the section with a draft', async () => {
  const app = await renderWithDraft('Uneasy');

  await app.restart();
  await openFile(app, EMPTY_FILE.title);
  await app.userEvent.press(getButton('Add'));

  expect(getButton('Red, 1 note')).toBeOnTheScreen();
  expect(getButton('Uneasy')).toBeOnTheScreen();
});

test('at the entry limit, a note is refused and its text stays', async () => {
  const entries = Array.from({ length: 100 }, (_, index) => ({
    section: 'blue',
    text: `Note ${index}`,
  }));
  const app = await renderEditor({ ...EMPTY_FILE, entries });
  await app.userEvent.press(getButton('Add a note to White'));

  await submitText(app, PLACEHOLDER, 'More');

  expect(screen.getByText(/100 entries/)).toBeOnTheScreen();
  expect(getComposer()).toHaveDisplayValue('More');
});
