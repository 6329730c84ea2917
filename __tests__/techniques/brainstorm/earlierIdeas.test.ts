import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { createNumberedBrainstorm } from '../../../dev/seeds/sampleFiles';
import {
  getButton,
  pressButton,
  renderEditor,
  submitText,
} from '../../support/editorSteps';

const COMPOSER_LABEL = 'Add an idea';

async function startTyping(ideaCount: number) {
  const app = await renderEditor(createNumberedBrainstorm(ideaCount));
  await fireEventAsync(screen.getByLabelText(COMPOSER_LABEL), 'focus');
  await app.setDeviceState({ isKeyboardVisible: true });
  return app;
}

test('typing collapses a long list to its last five ideas', async () => {
  await startTyping(30);

  expect(getButton('Show 25 earlier ideas')).toBeOnTheScreen();
  expect(getButton('Idea 26')).toBeOnTheScreen();
  expect(screen.queryByText('Idea 25')).toBeNull();
});

test('typing leaves a list of 20 ideas whole', async () => {
  await startTyping(20);

  expect(getButton('Idea 1')).toBeOnTheScreen();
});

test('an idea keeps its number in the collapsed list', async () => {
  await startTyping(30);

  const row = screen.getByLabelText('Idea 26');
  expect(within(row).getByText('26')).toBeOnTheScreen();
});

test('adding an idea hides no further row', async () => {
  await startTyping(30);

  await submitText(COMPOSER_LABEL, 'Signal Box');

  expect(getButton('Show 25 earlier ideas')).toBeOnTheScreen();
});

test('the first row shows the earlier ideas', async () => {
  await startTyping(30);

  await pressButton('Show 25 earlier ideas');

  expect(getButton('Idea 1')).toBeOnTheScreen();
});

test('closing the keyboard shows the earlier ideas', async () => {
  const app = await startTyping(30);

  await app.setDeviceState({ isKeyboardVisible: false });

  expect(getButton('Idea 1')).toBeOnTheScreen();
});
