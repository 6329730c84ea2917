import { createMemoryServer } from '../../dev/memoryServer';
import { TEST_LOGINS } from '../../dev/testLogins';
import { createApiClient } from '../../src/api/client';
import { createId } from '../../src/domain/ids';
import { matchError, unwrapResult } from '../api/results';

const { email, displayName } = TEST_LOGINS.owner;
const NEW_FILE = { title: 'Names', technique: 'brainstorm' } as const;

function setUp(seed?: number) {
  const clock = { time: Date.UTC(2026, 0, 1), getTime: () => clock.time };
  const server = createMemoryServer({ clock, seed });
  const session = server.signIn(email, displayName);
  const api = createApiClient({
    network: server.createNetwork(),
    clock,
    token: session.token,
  });
  return { clock, server, session, api };
}

test('signIn returns a session for a named account', async () => {
  const { api } = setUp();

  expect(await unwrapResult(api.getAccount())).toMatchObject({
    email,
    displayName,
  });
});

test('the same seed yields the same ids, tokens and codes', async () => {
  const [first, second] = [setUp(7), setUp(7)];

  await first.api.requestSignInCode(email);
  await second.api.requestSignInCode(email);

  expect(first.session).toEqual(second.session);
  expect(first.server.getSignInCode(email)).toBe(
    second.server.getSignInCode(email),
  );
});

test('a sign-in code expires after 10 minutes of the injected clock', async () => {
  const { clock, server, api } = setUp();
  await api.requestSignInCode(email);

  clock.time += 10 * 60_000;
  const result = await api.verifySignInCode(email, server.getSignInCode(email));

  expect(result).toEqual(matchError(401, 'invalid_code'));
});

test('a revoked token is not authenticated', async () => {
  const { server, session, api } = setUp();

  server.revokeToken(session.token);

  expect(await api.getAccount()).toEqual(matchError(401, 'not_authenticated'));
});

test('restoring a saved state discards later writes', async () => {
  const { server, api } = setUp();
  const file = await unwrapResult(api.putFile(createId(), NEW_FILE));
  const savedState = server.saveState();
  await api.putFile(file.id, { title: 'Renamed' });
  await api.putFile(createId(), NEW_FILE);

  server.restoreState(savedState);

  expect(await unwrapResult(api.listFiles())).toEqual([file]);
});

test('a saved state restores into another server, sessions included', async () => {
  const { clock, server, session, api } = setUp();
  const file = await unwrapResult(api.putFile(createId(), NEW_FILE));
  const otherServer = createMemoryServer();

  otherServer.restoreState(server.saveState());

  const network = otherServer.createNetwork();
  const otherApi = createApiClient({ network, clock, token: session.token });
  expect(await unwrapResult(otherApi.listFiles())).toEqual([file]);
});

test('subscribers hear of a write but not of a read', async () => {
  const { server, api } = setUp();
  const listener = jest.fn();
  server.subscribe(listener);

  await api.listFiles();
  await api.putFile(createId(), NEW_FILE);

  expect(listener).toHaveBeenCalledTimes(1);
});
