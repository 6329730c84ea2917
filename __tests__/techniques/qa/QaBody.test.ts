import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { applyStarter } from '../../../src/techniques/qa/questions';
import { openFile, renderEditor } from '../../support/editorSteps';
import { fillSlot, getButton, typeText } from '../listSteps';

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
  await renderEditor(FILE);

  fireEvent.press(getResolvedCheckbox());

  expect(getResolvedCheckbox()).toBeChecked();
  expect(screen.getByText('1 of 1 resolved')).toBeOnTheScreen();
});

test('the Open filter hides only resolved questions', async () => {
  await renderEditor(SAMPLE_FILES.qa);

  fireEvent.press(getOpenFilter());

  expect(screen.queryByText('Where do people wait longest?')).toBeNull();
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

test('the Open filter says so when every question is resolved', async () => {
  await renderEditor(FILE);
  fireEvent.press(getResolvedCheckbox());

  fireEvent.press(getOpenFilter());

  expect(screen.getByText('Every question is resolved')).toBeOnTheScreen();
});

test('an answer is saved when its field loses focus', async () => {
  await renderEditor(FILE);

  fillSlot('Answer', 'All');

  expect(getButton('All')).toBeOnTheScreen();
});

test('an answer that is being typed survives a restart', async () => {
  const app = await renderEditor(FILE);
  typeText('Answer', 'Most');

  await app.restart();
  await openFile(FILE.title);

  expect(getButton('Most')).toBeOnTheScreen();
});
