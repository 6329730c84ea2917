import { screen } from '@testing-library/react-native';
import { SAMPLE_FILES, TEN_SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { TEST_LOGINS } from '../../dev/testLogins';
import { renderApp } from './renderApp';
import { renderGuestHome } from './sharedEditor';

test('the server accepts the sample file of every technique', async () => {
  const app = await renderApp({
    user: TEST_LOGINS.owner,
    files: TEN_SAMPLE_FILES,
  });

  const responses = JSON.stringify(
    app.network.getRequestLog().map(request => request.responseBody),
  );

  expect(responses).toContain('Give the free drink first');
  expect(responses).not.toContain('validation_error');
});

test('a restart downloads a change made on a remote phone', async () => {
  const app = await renderGuestHome(SAMPLE_FILES.brainstorm, 'viewer');
  await app.runAsOwner(actions =>
    actions.updateFile(app.fileId, { title: 'Renamed' }),
  );

  await app.restart();

  expect(await screen.findAllByText('Renamed')).not.toHaveLength(0);
});
