import { screen, within } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import {
  chooseFromEntryMenu,
  getButton,
  openFile,
  performAccessibilityAction,
  pressButton,
  renderEditor,
  submitText,
  typeText,
} from '../../support/editorSteps';

const FILE = SAMPLE_FILES.attributes;

test('the composer adds a part by default', async () => {
  await renderEditor({ ...FILE, entries: [] });

  await submitText('Add a part or step', 'Rim');

  expect(getButton('Add an improvement to Rim')).toBeOnTheScreen();
});

test('an improvement goes under the chosen part', async () => {
  await renderEditor(FILE);

  await pressButton('Add an improvement to Deposit');
  await submitText('Add an improvement', 'Less');

  const card = within(screen.getByLabelText('Deposit'));
  expect(card.getByText('Less')).toBeOnTheScreen();
});

test('deleting the chosen part returns the composer to parts', async () => {
  await renderEditor(FILE);
  await pressButton('Add an improvement to Lid');

  await chooseFromEntryMenu('Lid', 'Delete');

  expect(screen.getByLabelText('Add a part or step')).toBeOnTheScreen();
});

test('Undo restores a deleted part with its improvements', async () => {
  await renderEditor(FILE);
  await chooseFromEntryMenu('Lid', 'Delete');
  expect(screen.queryByText('Hinge it to the cup')).toBeNull();

  await pressButton('Undo');

  expect(screen.getByText('Hinge it to the cup')).toBeOnTheScreen();
});

test('an unsent improvement is in the composer after a restart', async () => {
  const app = await renderEditor(FILE);
  await pressButton('Add an improvement to Sleeve');
  await typeText('Add an improvement', 'Cork');

  await app.restart();
  await openFile(FILE.title);

  expect(screen.getByLabelText('Add an improvement')).toHaveDisplayValue(
    'Cork',
  );
});

test('the accessibility action "Move down" reorders a part', async () => {
  await renderEditor(FILE);

  await performAccessibilityAction('Reorder Lid', 'moveDown');

  expect(screen.getByLabelText('Lid')).toHaveTextContent(/^2Lid/);
});
