import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { applyStarter } from '../../../src/techniques/qa/questions';
import {
  getButton,
  openFile,
  renderEditor,
  submitText,
} from '../listTechniqueSupport';

const FILE = {
  ...SAMPLE_FILES.qa,
  entries: [{ section: 'question', text: 'Who waits?' }],
};

function getResolvedCheckbox() {
  return screen.getByRole('checkbox', { name: 'Resolved: Who waits?' });
}

function getOpenFilter() {
  return screen.getByRole('radio', { name: 'Open' });
}

test.each([
  ['', 'Why', 'Why '],
  ['is it slow?', 'Why', 'Why is it slow?'],
  ['Why is it slow?', 'When', 'When is it slow?'],
  ['what if ', 'Who', 'Who '],
  ['Whole milk?', 'Why', 'Why Whole milk?'],
])('applyStarter(%j, %j) is %j', (draft, starter, expected) => {
  expect(applyStarter(draft, starter)).toBe(expected);
});

test('a question can be resolved', async () => {
  const app = await renderEditor(FILE);

  await app.userEvent.press(getResolvedCheckbox());

  expect(getResolvedCheckbox()).toBeChecked();
  expect(screen.getByText('1 of 1 resolved')).toBeOnTheScreen();
});

test('the Open filter hides only resolved questions', async () => {
  const app = await renderEditor(SAMPLE_FILES.qa);

  await app.userEvent.press(getOpenFilter());

  expect(screen.queryByText('Where do people wait longest?')).toBeNull();
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

test('the Open filter says so when every question is resolved', async () => {
  const app = await renderEditor(FILE);
  await app.userEvent.press(getResolvedCheckbox());

  await app.userEvent.press(getOpenFilter());

  expect(screen.getByText('Every question is resolved')).toBeOnTheScreen();
});

test('an answer is saved when its field loses focus', async () => {
  const app = await renderEditor(FILE);

  await submitText(app, 'Write an answer', 'All');

  expect(getButton('All')).toBeOnTheScreen();
});

test('an answer that is being typed survives a restart', async () => {
  const app = await renderEditor(FILE);
  await app.userEvent.type(
    screen.getByPlaceholderText('Write an answer'),
    'Most',
    { skipBlur: true },
  );

  await app.restart();
  await openFile(app, FILE.title);

  expect(getButton('Most')).toBeOnTheScreen();
});
