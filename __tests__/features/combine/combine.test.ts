import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createNumberedBrainstorm,
  SAMPLE_FILES,
  TEN_SAMPLE_FILES,
} from '../../../dev/seeds/sampleFiles';
import type { SeedFile } from '../../../dev/seeds/seedTypes';
import {
  chooseFromFileMenu,
  getButton,
  openFile,
  pressButton,
  pressRadio,
  submitText,
  toggleCheckbox,
  typeText,
} from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import { renderGuestEditor } from '../../support/sharedEditor';

const { brainstorm, sixHats } = SAMPLE_FILES;

async function renderMerge(files: SeedFile[]) {
  await renderApp({ files });
  await pressButton(/^Combine files/);
  await pressRadio('Merge entries');
}

async function submitTitleTwice(title: string, buttonName: string) {
  await typeText('Title', title);
  const button = getButton(buttonName);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

async function openMergeSheet() {
  await renderMerge([brainstorm, sixHats]);
  await pressButton(/^Open on Sundays/);
  await toggleCheckbox(/miss the one quiet day/);
  await pressButton('Merge 1 entry');
}

test('a merged entry names its source', async () => {
  await openMergeSheet();

  await submitText('Title', 'Merged');

  expect(await screen.findByText('From Open on Sundays?')).toBeOnTheScreen();
});

test('a double tap merges once', async () => {
  await openMergeSheet();

  await submitTitleTwice('Merged', 'Create file');

  await screen.findByText('From Open on Sundays?');
  expect(
    screen.queryAllByRole('button', {
      name: 'File menu',
      includeHiddenElements: true,
    }),
  ).toHaveLength(1);
});

test('a double tap creates one project', async () => {
  await renderApp({ files: [brainstorm, sixHats] });
  await pressButton(/^Combine files/);
  await toggleCheckbox(/^Café names/);
  await pressButton('Group 1 file');

  await submitTitleTwice('Launch', 'Create project');

  await pressButton('Back');
  expect(
    await screen.findAllByRole('button', { name: /^Launch/ }),
  ).toHaveLength(1);
});

test('Combine opened from a file starts with that file’s results', async () => {
  await renderApp({ files: [brainstorm] });
  await openFile(brainstorm.title);
  await chooseFromFileMenu('Combine');

  await pressRadio('Merge entries');

  expect(screen.getByText('2 of 6 chosen')).toBeOnTheScreen();
  expect(
    screen.getByRole('checkbox', { name: 'All of Café names' }),
  ).toBePartiallyChecked();
});

test('more than 100 entries are refused before a title is asked for', async () => {
  await renderMerge([createNumberedBrainstorm(100), brainstorm]);
  await toggleCheckbox('All of Numbered ideas');
  await toggleCheckbox('All of Café names');

  await pressButton('Merge 106 entries');

  expect(
    screen.getByText('A file holds 100 entries. Choose 6 fewer.'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('a merge at the file limit is refused before a title is asked for', async () => {
  await renderMerge(TEN_SAMPLE_FILES);
  await toggleCheckbox('All of Café names');

  await pressButton('Merge 6 entries');

  expect(screen.getByText(/basic edition holds 10 files/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('an expanded file of 100 entries renders only the first rows', async () => {
  await renderMerge([createNumberedBrainstorm(100), brainstorm]);

  await pressButton(/^Numbered ideas/);

  expect(screen.getByRole('checkbox', { name: 'Idea 1' })).toBeOnTheScreen();
  expect(screen.queryByText('Idea 100')).toBeNull();
});

describe('during a silent round', () => {
  async function renderSilentRound() {
    const app = await renderGuestEditor({
      ...brainstorm,
      entries: ['Public idea'],
    });
    await app.runAsOwner(actions =>
      actions.startRound(app.fileId, { kind: 'silent', durationSeconds: 300 }),
    );
    await app.runAsOwner(actions =>
      actions.addEntry(app.fileId, { text: 'Secret idea' }),
    );
    await screen.findByText('Owner · 1 idea');
  }

  test('Combine offers none of the others’ new text', async () => {
    await renderSilentRound();

    await chooseFromFileMenu('Combine');

    expect(
      screen.getByRole('checkbox', { name: 'Public idea' }),
    ).toBeOnTheScreen();
    expect(
      screen.queryByText(/Secret/, { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('search finds none of the others’ new text', async () => {
    await renderSilentRound();
    await pressButton('Back');

    await typeText('Search files and ideas', 'idea');

    expect(await screen.findByText('1 match in 1 file')).toBeOnTheScreen();
    expect(
      screen.queryByText(/Secret/, { includeHiddenElements: true }),
    ).toBeNull();
  });
});
