import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { HATS } from '../../../src/techniques/sixHats/hats';
import {
  getButton,
  pressButton,
  renderEditor,
} from '../../support/editorSteps';

const WHITE_PROMPTS = HATS[0]!.prompts;

function listVisiblePrompts() {
  return WHITE_PROMPTS.filter(prompt => screen.queryByText(prompt));
}

async function renderWhiteComposer() {
  await renderEditor({ ...SAMPLE_FILES.sixHats, entries: [] });
  await pressButton('Add a note to White');
}

test('no prompt shows until one is requested', async () => {
  await renderWhiteComposer();

  expect(listVisiblePrompts()).toEqual([]);
});

test('a hat’s prompts show one at a time, without repeats', async () => {
  await renderWhiteComposer();
  const shownPrompts: string[] = [];

  await pressButton('Show a prompt');
  for (let index = 0; index < WHITE_PROMPTS.length; index++) {
    shownPrompts.push(...listVisiblePrompts());
    await pressButton('Another prompt');
  }

  expect(shownPrompts.sort()).toEqual([...WHITE_PROMPTS].sort());
});

test.each(['Hide the prompt', 'Next: Red'])(
  '"%s" removes the card',
  async buttonName => {
    await renderWhiteComposer();
    await pressButton('Show a prompt');

    await pressButton(buttonName);

    expect(listVisiblePrompts()).toEqual([]);
    expect(getButton('Show a prompt')).toBeOnTheScreen();
  },
);
