import { screen } from '@testing-library/react-native';
import { TEN_SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import type { SeedFile } from '../../../dev/seeds/seedTypes';
import { TECHNIQUES } from '../../../src/techniques/registry';
import { pressButton, typeText } from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';

async function renderHelpTopic(name: string, files: SeedFile[] = []) {
  await renderApp({ files, deviceState: { isConnected: false } });
  await pressButton('Help');
  await pressButton(name);
}

test.each(TECHNIQUES)('explains $name offline', async ({ name, help }) => {
  await renderHelpTopic(name);

  const { description, duration, steps, tips, example } = help;
  for (const text of [
    description,
    duration,
    ...steps,
    ...tips,
    example.problem,
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('starts a file whose Back leads to Home', async () => {
  await renderHelpTopic('Brainstorming');

  await pressButton('Start with this technique');
  await typeText('Title', 'Café names');
  await pressButton('Create file');
  await pressButton('Back');

  expect(screen.getByText('1 of 10 files')).toBeVisible();
});

test('states the file limit instead of asking for a title', async () => {
  await renderHelpTopic('Brainstorming', TEN_SAMPLE_FILES);

  await pressButton('Start with this technique');

  expect(screen.getByText(/basic edition holds 10 files/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).toBeNull();
});
