import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { brainstorm } from '../../../src/techniques/brainstorm';
import {
  getButton,
  longPressButton,
  pressButton,
  submitText,
  typeText,
} from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';

function getRecentFileCard() {
  return getButton('Pick up where you left off');
}

async function renderFileMenu() {
  await renderApp({ files: [SAMPLE_FILES.brainstorm] });
  await longPressButton('Café names');
}

afterEach(() => jest.restoreAllMocks());

describe('the list', () => {
  test('starts a file from a first step', async () => {
    await renderApp();

    await pressButton('Random words');

    expect(screen.getByText('New Random words file')).toBeVisible();
  });

  test('shows the size and the updated time of a file', async () => {
    await renderApp({ files: [SAMPLE_FILES.brainstorm] });

    expect(screen.getByText('6 ideas · 2 min ago')).toBeVisible();
  });

  test('is not recomputed for an edit while the editor covers it', async () => {
    await renderApp({
      files: [{ ...SAMPLE_FILES.brainstorm, entries: ['Signal Box'] }],
    });
    await pressButton('Café names');
    const listResults = jest.spyOn(brainstorm, 'listResults');

    await submitText('Add an idea', 'Last Stop');

    expect(await screen.findByText('Last Stop')).toBeVisible();
    expect(listResults).not.toHaveBeenCalled();
  });

  test('shows an edit after going back', async () => {
    await renderApp({ files: [SAMPLE_FILES.brainstorm] });
    await pressButton('Café names');
    await submitText('Add an idea', 'Last Stop');

    await pressButton('Back');

    expect(screen.getByText('7 ideas · just now')).toBeVisible();
  });
});

describe('the recent file card', () => {
  test('shows the best results of the most recent file', async () => {
    await renderApp({ files: [SAMPLE_FILES.sixHats, SAMPLE_FILES.brainstorm] });

    expect(getRecentFileCard()).toHaveTextContent(
      /Café namesSignal BoxThe Slow Train$/,
    );
  });

  test('shows only the last segment of an Exquisite Corpse', async () => {
    await renderApp({ files: [SAMPLE_FILES.corpse] });

    expect(getRecentFileCard()).toHaveTextContent(
      /ferryBy morning the passengers had all agreed to$/,
    );
  });
});

describe('the file menu', () => {
  test('renames a file', async () => {
    await renderFileMenu();

    await pressButton('Rename');
    await typeText('Title', 'Bakery names');
    await pressButton('Save');

    expect(getButton('Bakery names')).toBeVisible();
  });

  test('refuses a blank title', async () => {
    await renderFileMenu();

    await pressButton('Rename');
    await typeText('Title', ' ');
    await pressButton('Save');

    expect(screen.getByText('Give it a title.')).toBeVisible();
  });

  test('duplicates a file', async () => {
    await renderFileMenu();

    await pressButton('Duplicate');

    expect(getButton('Café names (copy)')).toBeVisible();
  });

  test('deletes a file', async () => {
    await renderFileMenu();

    await pressButton('Delete');

    expect(screen.getByText('0 of 10 files')).toBeVisible();
  });

  test('restores a deleted file on Undo', async () => {
    await renderFileMenu();
    await pressButton('Delete');

    await pressButton('Undo');

    expect(getButton('Café names')).toBeVisible();
  });
});
