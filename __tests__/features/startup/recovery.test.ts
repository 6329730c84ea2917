import { screen, waitFor } from '@testing-library/react-native';
import * as starRating from '../../../src/techniques/brainstorm/StarRating';
import {
  openFile,
  pressButton,
  renderEditor,
  submitText,
} from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import {
  createBrainstorm,
  listIdeas,
} from '../../techniques/brainstorm/ideaQueries';

afterEach(() => jest.restoreAllMocks());

test('a database that failed to open has its files after Try again', async () => {
  const app = await renderApp({ files: [createBrainstorm(['Signal Box'])] });
  app.device.setFailing('databaseOpen', true);
  await app.restart();
  await screen.findByText('Your files didn’t open');
  app.device.setFailing('databaseOpen', false);

  await pressButton('Try again');

  await openFile('Café names');
  expect(listIdeas()).toEqual(['Signal Box']);
});

test('a second Try again during an attempt opens the database once', async () => {
  const app = await renderApp();
  app.device.setFailing('databaseOpen', true);
  await app.restart();
  const openDatabaseSpy = jest
    .spyOn(app.device.services, 'openDatabase')
    .mockReturnValue(new Promise(() => undefined));

  await pressButton('Try again');
  await pressButton('Try again');

  expect(openDatabaseSpy).toHaveBeenCalledTimes(1);
});

test('a database from a newer version asks for an update', async () => {
  const app = await renderApp();
  const database = await app.device.services.openDatabase();
  await database.executeBatch([{ sql: 'PRAGMA user_version = 999' }]);

  await app.restart();

  expect(screen.getByText('Update Sparkfold')).toBeOnTheScreen();
});

test('Try again after a render error returns with the files', async () => {
  await renderEditor(createBrainstorm());
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const ratingSpy = jest
    .spyOn(starRating, 'StarRating')
    .mockImplementation(() => {
      throw new Error('Simulated render error');
    });
  await submitText('Add an idea', 'Signal Box');
  await screen.findByText('Something went wrong');
  ratingSpy.mockRestore();

  await pressButton('Try again');

  await openFile('Café names');
  expect(listIdeas()).toEqual(['Signal Box']);
});

describe('a failed write', () => {
  async function addIdeaWhileWritesFail() {
    const app = await renderEditor(createBrainstorm());
    app.device.setFailing('databaseWrite', true);
    await submitText('Add an idea', 'Signal Box');
    await screen.findByText('This phone couldn’t save your changes');
    return app;
  }

  test('leaves the text on screen', async () => {
    await addIdeaWhileWritesFail();

    expect(listIdeas()).toEqual(['Signal Box']);
  });

  test('is stored by Retry', async () => {
    const app = await addIdeaWhileWritesFail();
    app.device.setFailing('databaseWrite', false);

    await app.userEvent.press(
      screen.getAllByRole('button', { name: 'Retry' })[0]!,
    );

    await waitFor(() =>
      expect(screen.getByRole('status')).toHaveTextContent(
        'Saved on this phone',
      ),
    );
  });
});
