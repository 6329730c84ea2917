import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES } from '../../../dev/seeds/sampleFiles';
import { renderApp } from '../../support/renderApp';

async function renderSearch(query: string) {
  const app = await renderApp({
    files: [
      SAMPLE_FILES.brainstorm,
      SAMPLE_FILES.sixHats,
      SAMPLE_FILES.randomWords,
    ],
  });
  await app.userEvent.paste(
    screen.getByLabelText('Search files and ideas'),
    query,
  );
  return app;
}

test('shows an entry with its context', async () => {
  await renderSearch('TOWPATH');

  expect(await screen.findByText('1 match in 1 file')).toBeVisible();
  expect(screen.getByRole('button', { name: /towpath/ })).toHaveTextContent(
    /Yellow/,
  );
});

test('opens the file of a result', async () => {
  const { userEvent } = await renderSearch('arches');

  await userEvent.press(await screen.findByRole('button', { name: /Arches/ }));

  expect(await screen.findByLabelText('Add an idea')).toBeVisible();
});

test('outlines the word chip of a result', async () => {
  const { userEvent } = await renderSearch('orchard');

  await userEvent.press(await screen.findByRole('button', { name: /orchard/ }));

  expect(
    await screen.findByRole('button', { name: 'Remove orchard' }),
  ).not.toHaveStyle({ borderColor: 'transparent' });
  expect(screen.getByRole('button', { name: 'Remove lantern' })).toHaveStyle({
    borderColor: 'transparent',
  });
});

test('says when nothing matches', async () => {
  await renderSearch('zeppelin');

  expect(await screen.findByText('Nothing found')).toBeVisible();
});

test('returns to the file list when cleared', async () => {
  const { userEvent } = await renderSearch('zeppelin');

  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(screen.getByText('3 of 10 files')).toBeVisible();
});
