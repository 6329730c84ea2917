import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import {
  chooseFromEntryMenu,
  getButton,
  pressButton,
  renderEditor,
  submitText,
  typeAndBlur,
} from '../../support/editorSteps';

const FILE = SAMPLE_FILES.transformation;

test('an end without a start does not enable "Add a stage"', async () => {
  await renderEditor({ ...FILE, entries: [{ section: 'end', text: 'Lawn' }] });

  expect(getButton('Add a stage')).toBeDisabled();
});

test('setting the start and the end enables "Add a stage"', async () => {
  await renderEditor({ ...FILE, entries: [] });

  await typeAndBlur('Start', 'Yard');
  await typeAndBlur('End', 'Lawn');

  expect(getButton('Add a stage')).toBeEnabled();
  expect(screen.queryByText('Set start and end first')).toBeNull();
});

test('a new stage follows the others', async () => {
  await renderEditor(FILE);

  await pressButton('Add a stage');
  await submitText('Describe the stage', 'Sow');

  expect(screen.getByLabelText('Sow')).toHaveTextContent('4Sow');
});

test('deleting the end closes the composer and keeps the stages', async () => {
  await renderEditor(FILE);
  await pressButton('Add a stage');

  await chooseFromEntryMenu(
    'Twelve seats in the shade, with herbs for the kitchen',
    'Delete',
  );

  expect(screen.queryByLabelText('Describe the stage')).toBeNull();
  expect(getButton('Move the bins behind a screen')).toBeOnTheScreen();
});
