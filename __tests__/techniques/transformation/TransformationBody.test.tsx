import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { getButton, renderEditor, submitText } from '../listTechniqueSupport';

const FILE = SAMPLE_FILES.transformation;

test('an end without a start does not enable "Add a stage"', async () => {
  await renderEditor({ ...FILE, entries: [{ section: 'end', text: 'Lawn' }] });

  expect(getButton('Add a stage')).toBeDisabled();
});

test('setting the start and the end enables "Add a stage"', async () => {
  const app = await renderEditor({ ...FILE, entries: [] });

  await submitText(app, 'Where are things now?', 'Yard');
  await submitText(app, 'Where do you want to end up?', 'Lawn');

  expect(getButton('Add a stage')).toBeEnabled();
  expect(screen.queryByText('Set start and end first')).toBeNull();
});

test('a new stage follows the others', async () => {
  const app = await renderEditor(FILE);

  await app.userEvent.press(getButton('Add a stage'));
  await submitText(app, 'Add a stage', 'Sow');

  expect(screen.getByLabelText('Sow')).toHaveTextContent('4Sow');
});

test('deleting the end closes the composer and keeps the stages', async () => {
  const app = await renderEditor(FILE);
  await app.userEvent.press(getButton('Add a stage'));

  await app.userEvent.longPress(getButton(/^Twelve seats/));
  await app.userEvent.press(getButton('Delete'));

  expect(screen.queryByPlaceholderText('Add a stage')).toBeNull();
  expect(getButton('Move the bins behind a screen')).toBeOnTheScreen();
});
