import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  chooseFromEntryMenu,
  chooseFromFileMenu,
  performAccessibilityAction,
  pressRadio,
  renderEditor,
  toggleCheckbox,
} from '../../support/editorSteps';
import { createBrainstorm, getStar, listIdeas } from './ideaQueries';

test('tapping a star scores the idea', async () => {
  await renderEditor(createBrainstorm(['Signal Box']));

  await fireEventAsync.press(getStar('Signal Box', '4 stars'));

  expect(getStar('Signal Box', '4 stars')).toBeChecked();
});

test('tapping the current score clears it', async () => {
  await renderEditor(createBrainstorm([{ text: 'Signal Box', score: 4 }]));

  await fireEventAsync.press(getStar('Signal Box', '4 stars'));

  expect(
    screen.queryByRole('radio', { name: /star/, checked: true }),
  ).toBeNull();
});

test('selecting an idea counts it in the summary', async () => {
  await renderEditor(createBrainstorm(['Signal Box', 'Slow Train']));

  await toggleCheckbox('Select Slow Train');

  expect(screen.getByText('2 ideas · 1 selected')).toBeOnTheScreen();
});

test('sorting by score is descending, with ties in list order', async () => {
  await renderEditor(
    createBrainstorm([
      'A',
      { text: 'B', score: 3 },
      { text: 'C', score: 5 },
      { text: 'D', score: 3 },
    ]),
  );

  await pressRadio('Score');

  expect(listIdeas()).toEqual(['C', 'B', 'D', 'A']);
});

test('a list sorted by score has no drag handles', async () => {
  await renderEditor(createBrainstorm(['A', 'B']));

  await pressRadio('Score');

  expect(screen.queryByRole('button', { name: /^Reorder/ })).toBeNull();
});

test('a new score re-sorts the list only after a delay', async () => {
  await renderEditor(createBrainstorm(['A', 'B']));
  await pressRadio('Score');

  await fireEventAsync.press(getStar('B', '5 stars'));

  expect(listIdeas()).toEqual(['A', 'B']);
  await waitFor(() => expect(listIdeas()).toEqual(['B', 'A']));
});

test('the Move down accessibility action reorders without a drag', async () => {
  await renderEditor(createBrainstorm(['A', 'B', 'C']));

  await performAccessibilityAction('Reorder A', 'moveDown');

  expect(listIdeas()).toEqual(['B', 'A', 'C']);
});

test('Move up in the menu reorders without a drag', async () => {
  await renderEditor(createBrainstorm(['A', 'B', 'C']));

  await chooseFromEntryMenu('C', 'Move up');

  expect(listIdeas()).toEqual(['A', 'C', 'B']);
});

test('Send as text shares Markdown with scores and selected marks', async () => {
  const app = await renderEditor(
    createBrainstorm([
      { text: 'Signal Box', score: 2, selected: true },
      '*Slow* Train',
    ]),
  );

  await chooseFromFileMenu('Send as text');

  expect(app.device.getState().sharedItems[0]?.content).toBe(
    '# Café names\n\n- Signal Box ★★ ✓\n- \\*Slow\\* Train\n',
  );
});
