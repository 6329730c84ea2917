import { act, screen } from '@testing-library/react-native';
import { createMemoryServer } from '../../dev/memoryServer';
import { SAMPLE_FILES, TEN_SAMPLE_FILES } from '../../dev/seeds/sampleFiles';
import { TEST_LOGINS } from '../../dev/testLogins';
import { createRemotePhone } from './createRemotePhone';
import { renderApp } from './renderApp';

test('the server accepts the sample file of every technique', async () => {
  const app = await renderApp({
    user: TEST_LOGINS.owner,
    files: TEN_SAMPLE_FILES,
  });

  const responses = JSON.stringify(app.network.getRequestLog());

  expect(responses).toContain('Give the free drink first');
  expect(responses).not.toContain('validation_error');
});

test('a restart picks up a change made on a remote phone', async () => {
  const server = createMemoryServer();
  const owner = await createRemotePhone(server, {
    user: TEST_LOGINS.owner,
    files: [{ ...SAMPLE_FILES.brainstorm, guestRole: 'viewer' }],
  });
  const { id, joinCode } = owner.files[0]!;
  const app = await renderApp({
    server,
    user: TEST_LOGINS.viewer,
    joinCodes: [joinCode],
  });
  await act(() =>
    owner.run(actions => actions.updateFile(id, { title: 'Renamed' })),
  );

  await app.restart();

  expect(await screen.findAllByText('Renamed')).not.toHaveLength(0);
});
