import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { HATS } from '../../../src/techniques/sixHats/hats';
import { getButton, renderEditor } from '../listTechniqueSupport';

const WHITE_PROMPTS = HATS[0]!.prompts;

function listVisiblePrompts() {
  return WHITE_PROMPTS.filter(prompt => screen.queryByText(prompt));
}

async function renderWhiteComposer() {
  const app = await renderEditor({ ...SAMPLE_FILES.sixHats, entries: [] });
  await app.userEvent.press(getButton('Add a note to White'));
  return app;
}

test('no prompt shows until one is requested', async () => {
  await renderWhiteComposer();

  expect(listVisiblePrompts()).toEqual([]);
});

test('a hat’s prompts show one at a time, without repeats', async () => {
  const app = await renderWhiteComposer();
  const shownPrompts: string[] = [];

  await app.userEvent.press(getButton('Show a prompt'));
  for (let index = 0; index < WHITE_PROMPTS.length; index++) {
    shownPrompts.push(...listVisiblePrompts());
    await app.userEvent.press(getButton('Another prompt'));
  }

  expect(shownPrompts.sort()).toEqual([...WHITE_PROMPTS].sort());
});

test.each(['Hide the prompt', 'Next: Red'])(
  '"%s" removes the card',
  async buttonName => {
    const app = await renderWhiteComposer();
    await app.userEvent.press(getButton('Show a prompt'));

    await app.userEvent.press(getButton(buttonName));

    expect(listVisiblePrompts()).toEqual([]);
    expect(getButton('Show a prompt')).toBeOnTheScreen();
  },
);
