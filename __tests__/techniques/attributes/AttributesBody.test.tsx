import { fireEvent, screen, within } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import {
  getButton,
  openFile,
  renderEditor,
  submitText,
} from '../listTechniqueSupport';

const FILE = SAMPLE_FILES.attributes;

async function deleteLid(app: Awaited<ReturnType<typeof renderEditor>>) {
  await app.userEvent.longPress(getButton('Lid'));
  await app.userEvent.press(getButton('Delete'));
}

test('the composer adds a part by default', async () => {
  const app = await renderEditor({ ...FILE, entries: [] });

  await submitText(app, 'Add a part or step', 'Rim');

  expect(getButton('Add an improvement to Rim')).toBeOnTheScreen();
});

test('an improvement goes under the chosen part', async () => {
  const app = await renderEditor(FILE);

  await app.userEvent.press(getButton('Add an improvement to Deposit'));
  await submitText(app, 'Add an improvement', 'Less');

  const card = within(screen.getByLabelText('Deposit'));
  expect(card.getByText('Less')).toBeOnTheScreen();
});

test('deleting the chosen part returns the composer to parts', async () => {
  const app = await renderEditor(FILE);
  await app.userEvent.press(getButton('Add an improvement to Lid'));

  await deleteLid(app);

  expect(screen.getByPlaceholderText('Add a part or step')).toBeOnTheScreen();
});

test('Undo restores a deleted part with its improvements', async () => {
  const app = await renderEditor(FILE);
  await deleteLid(app);
  expect(screen.queryByText('Hinge it to the cup')).toBeNull();

  await app.userEvent.press(getButton('Undo'));

  expect(screen.getByText('Hinge it to the cup')).toBeOnTheScreen();
});

test('an unsent improvement is in the composer after a restart', async () => {
  const app = await renderEditor(FILE);
  await app.userEvent.press(getButton('Add an improvement to Sleeve'));
  await app.userEvent.paste(
    screen.getByPlaceholderText('Add an improvement'),
    'Cork',
  );

  await app.restart();
  await openFile(app, FILE.title);

  expect(screen.getByPlaceholderText('Add an improvement')).toHaveDisplayValue(
    'Cork',
  );
});

test('the accessibility action "Move down" reorders a part', async () => {
  await renderEditor(FILE);

  fireEvent(getButton('Reorder Lid'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  expect(screen.getByLabelText('Lid')).toHaveTextContent(/^2Lid/);
});
