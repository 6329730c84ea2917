import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import {
  getButton,
  openFile,
  pressRadio,
  renderEditor,
  toggleCheckbox,
  typeAndBlur,
  typeText,
} from '../../support/editorSteps';

const FILE = {
  ...SAMPLE_FILES.qa,
  entries: [{ section: 'question', text: 'Who waits?' }],
};
const RESOLVED_LABEL = 'Resolved: Who waits?';

test('a question can be resolved', async () => {
  await renderEditor(FILE);

  await toggleCheckbox(RESOLVED_LABEL);

  expect(screen.getByRole('checkbox', { name: RESOLVED_LABEL })).toBeChecked();
});

test('resolving a question counts it in the summary', async () => {
  await renderEditor(FILE);

  await toggleCheckbox(RESOLVED_LABEL);

  expect(screen.getByText('1 of 1 resolved')).toBeOnTheScreen();
});

test('the Open filter hides only resolved questions', async () => {
  await renderEditor(SAMPLE_FILES.qa);

  await pressRadio('Open');

  expect(screen.queryByText('Where do people wait longest?')).toBeNull();
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

test('the Open filter says so when every question is resolved', async () => {
  await renderEditor(FILE);
  await toggleCheckbox(RESOLVED_LABEL);

  await pressRadio('Open');

  expect(screen.getByText('Every question is resolved')).toBeOnTheScreen();
});

test('an answer is saved when its field loses focus', async () => {
  await renderEditor(FILE);

  await typeAndBlur('Answer', 'All');

  expect(getButton('All')).toBeOnTheScreen();
});

test('an answer that is being typed survives a restart', async () => {
  const app = await renderEditor(FILE);
  await typeText('Answer', 'Most');

  await app.restart();
  await openFile(FILE.title);

  expect(getButton('Most')).toBeOnTheScreen();
});
