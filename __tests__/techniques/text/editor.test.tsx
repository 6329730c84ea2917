import { screen } from '@testing-library/react-native';
import {
  blurInput,
  chooseFromFileMenu,
  openFile,
  pressButton,
  renderEditor,
  typeText,
} from '../../support/editorSteps';

const file = { technique: 'text', title: 'Morning pages' } as const;
const BODY_AT_LIMIT = `${'a'.repeat(19_999)}😀`;

test.each([
  ['words', '3 words'],
  ['characters', '17/20,000'],
])('counts %s while typing', async (_unit, expectedText) => {
  await renderEditor(file);

  await typeText('Text', 'Three short words');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('keeps text typed just before going back', async () => {
  await renderEditor(file);
  await typeText('Text', 'A last thought ');

  await pressButton('Back');
  await openFile(file.title);

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('A last thought ', {
    normalizer: text => text,
  });
});

test('keeps text typed just before the app is killed in the background', async () => {
  const app = await renderEditor(file);
  await typeText('Text', 'A last thought');

  await app.restart();
  await openFile(file.title);

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('A last thought');
});

test('saves 20,000 code points', async () => {
  const app = await renderEditor(file);

  await typeText('Text', BODY_AT_LIMIT);
  await blurInput('Text');
  await chooseFromFileMenu('Send as text');

  expect(app.device.getState().sharedItems[0]?.content).toContain(
    BODY_AT_LIMIT,
  );
});

test('says by how much a text is past the limit', async () => {
  await renderEditor(file);

  await typeText('Text', `${BODY_AT_LIMIT}!!`);

  expect(await screen.findByText(/This has 2 too many/)).toBeOnTheScreen();
});

test('keeps text past the limit whole after a restart', async () => {
  const app = await renderEditor(file);
  await typeText('Text', `${BODY_AT_LIMIT}👨‍👩‍👧`);

  await app.restart();
  await openFile(file.title);

  expect(screen.getByLabelText('Text')).toHaveDisplayValue(
    `${BODY_AT_LIMIT}👨‍👩‍👧`,
  );
  expect(screen.getByText(/too long to save/)).toBeOnTheScreen();
});

test('sends each paragraph as escaped Markdown', async () => {
  const app = await renderEditor({ ...file, body: '# One\n*two*' });

  await chooseFromFileMenu('Send as text');

  expect(app.device.getState().sharedItems[0]?.content).toBe(
    '# Morning pages\n\n\\# One\n\n\\*two\\*\n',
  );
});
