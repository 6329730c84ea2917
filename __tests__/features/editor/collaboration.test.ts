import { screen, waitFor } from '@testing-library/react-native';
import { getValue } from '../../../dev/seeds/applySeed';
import {
  getButton,
  longPressButton,
  pressButton,
  typeText,
} from '../../support/editorSteps';
import { renderGuestEditor } from '../../support/sharedEditor';
import {
  createBrainstorm,
  getStar,
  listIdeas,
} from '../../techniques/brainstorm/ideaQueries';

async function renderOwnersIdea(text: string) {
  const app = await renderGuestEditor(createBrainstorm());
  const result = await app.runAsOwner(actions =>
    actions.addEntry(app.fileId, { text }),
  );
  await screen.findByRole('button', { name: text });
  const entryId = getValue(result);
  return {
    changeAsOwner: (nextText: string) =>
      app.runAsOwner(actions =>
        actions.updateEntry(app.fileId, entryId, { text: nextText }),
      ),
  };
}

test('another member’s idea appears with its author', async () => {
  await renderOwnersIdea('Signal Box');

  expect(screen.getByText('Owner')).toBeOnTheScreen();
});

test('an unmodified open field shows a remote change', async () => {
  const { changeAsOwner } = await renderOwnersIdea('Signal');
  await pressButton('Signal');

  await changeAsOwner('Signal Box');

  await waitFor(() =>
    expect(screen.getByLabelText('Idea')).toHaveDisplayValue('Signal Box'),
  );
});

test('a field with unsaved text keeps it when a remote change arrives', async () => {
  const { changeAsOwner } = await renderOwnersIdea('Signal');
  await pressButton('Signal');
  await typeText('Idea', 'Signal House');

  await changeAsOwner('Signal Box');

  await waitFor(() => expect(listIdeas()).toEqual(['Signal House']));
  expect(screen.getByLabelText('Idea')).toHaveDisplayValue('Signal House');
});

test('an editor is not offered Delete on another member’s idea', async () => {
  await renderOwnersIdea('Signal Box');

  await longPressButton('Signal Box');

  expect(getButton('Copy')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('a viewer is told that the file is read-only', async () => {
  await renderGuestEditor(createBrainstorm(['A']), 'viewer');

  expect(
    screen.getByText('You can read this file but not change it.'),
  ).toBeOnTheScreen();
});

test('a viewer can’t add, reorder or score', async () => {
  await renderGuestEditor(createBrainstorm(['A', 'B']), 'viewer');

  expect(screen.queryByLabelText('Add an idea')).toBeNull();
  expect(screen.queryByRole('button', { name: /^Reorder/ })).toBeNull();
  expect(getStar('A', '1 star')).toBeDisabled();
});

test('the editor closes when the owner deletes the file', async () => {
  const app = await renderGuestEditor(createBrainstorm(['A']));

  await app.runAsOwner(actions => actions.deleteFile(app.fileId));
  await app.runAsOwner(actions => actions.syncNow());

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'File menu' })).toBeNull(),
  );
});
