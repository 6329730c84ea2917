import { fireEventAsync, screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import {
  getButton,
  pressButton,
  submitText,
  toggleCheckbox,
} from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';

const { brainstorm, corpse } = SAMPLE_FILES;

/** Opens a new project that holds the files whose titles match `memberTitles`. */
async function renderProject(memberTitles: RegExp[]) {
  await renderApp({ files: [brainstorm, corpse] });
  await pressButton(/^Combine files/);
  for (const title of memberTitles) {
    await toggleCheckbox(title);
  }
  await pressButton(/^Group \d|^Start an empty project/);
  await submitText('Title', 'Launch');
  await screen.findByRole('button', { name: 'Project menu' });
}

test('an empty project says what to do', async () => {
  await renderProject([]);

  expect(screen.getByText('No files yet')).toBeOnTheScreen();
});

test('an empty project offers no merge', async () => {
  await renderProject([]);

  expect(screen.queryByRole('button', { name: 'Merge results' })).toBeNull();
});

test('a project shows a file’s results', async () => {
  await renderProject([/^Café names/]);

  expect(screen.getByText('Signal Box · The Slow Train')).toBeOnTheScreen();
});

test('a project shows only the last segment of an Exquisite Corpse', async () => {
  await renderProject([/^The night ferry/]);

  expect(
    screen.getByText('By morning the passengers had all agreed to'),
  ).toBeOnTheScreen();
});

test('one sheet adds and removes existing files', async () => {
  await renderProject([/^Café names/]);
  await pressButton('Add a file');
  await pressButton(/^Existing file/);

  await toggleCheckbox(/^Café names/);
  await toggleCheckbox(/^The night ferry/);
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /^The night ferry/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Café names/ })).toBeNull();
});

test('a new file started from a project belongs to it', async () => {
  await renderProject([]);
  await pressButton('Add a file');
  await pressButton(/^New file/);
  await pressButton(/^SCAMPER/);
  await submitText('Title', 'The cup');
  await screen.findByRole('button', { name: 'File menu' });

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /^The cup/ }),
  ).toBeOnTheScreen();
});

test('Undo puts a removed file back in the project', async () => {
  await renderProject([/^Café names/]);
  await fireEventAsync(getButton(/^Café names/), 'longPress');
  await pressButton('Remove from project');
  await screen.findByText('No files yet');

  await pressButton('Undo');

  expect(getButton(/^Café names/)).toBeOnTheScreen();
});

test('the title can be edited', async () => {
  await renderProject([]);
  await pressButton(/^Launch/);

  await submitText('Title', 'Opening day');

  expect(
    await screen.findByRole('button', { name: /^Opening day/ }),
  ).toBeOnTheScreen();
});

test('deleting a project returns to Home with its files', async () => {
  await renderProject([/^Café names/]);
  await pressButton('Project menu');
  await pressButton('Delete project');

  await pressButton('Delete');

  expect(await screen.findByText('2 of 10 files')).toBeOnTheScreen();
  expect(screen.queryByText('Projects')).toBeNull();
});
