import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { getButton, pressButton, typeText } from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';

async function renderSearch(query: string) {
  await renderApp({
    files: [
      SAMPLE_FILES.brainstorm,
      SAMPLE_FILES.sixHats,
      SAMPLE_FILES.randomWords,
    ],
  });
  await typeText('Search files and ideas', query);
}

test('shows an entry with its context', async () => {
  await renderSearch('TOWPATH');

  expect(await screen.findByText('1 match in 1 file')).toBeVisible();
  expect(getButton(/towpath/)).toHaveTextContent(/Yellow/);
});

test('opens the file of a result', async () => {
  await renderSearch('arches');

  await pressButton(/Arches/);

  expect(await screen.findByLabelText('Add an idea')).toBeVisible();
});

test('outlines the word chip of a result', async () => {
  await renderSearch('orchard');

  await pressButton(/orchard/);

  expect(
    await screen.findByRole('button', { name: 'Remove orchard' }),
  ).not.toHaveStyle({ borderColor: 'transparent' });
  expect(getButton('Remove lantern')).toHaveStyle({
    borderColor: 'transparent',
  });
});

test('says when nothing matches', async () => {
  await renderSearch('zeppelin');

  expect(await screen.findByText('Nothing found')).toBeVisible();
});

test('returns to the file list when cleared', async () => {
  await renderSearch('zeppelin');

  await pressButton('Clear search');

  expect(screen.getByText('3 of 10 files')).toBeVisible();
});
