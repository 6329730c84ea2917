import { createMemoryServer } from '../../dev/memoryServer';
import { TEST_LOGINS } from '../../dev/testLogins';
import { createApiClient } from '../../src/api/client';
import { createId } from '../../src/domain/ids';
import { matchError, unwrapResult } from '../api/results';

const TIMEOUT_MS = 5_000;
const NEW_FILE = { title: 'Names', technique: 'brainstorm' } as const;
const UNREACHABLE = { ok: false, failure: { kind: 'unreachable' } };

function setUp() {
  const server = createMemoryServer();
  const { token } = server.signIn(TEST_LOGINS.owner.email);
  function createPhone() {
    const network = server.createNetwork();
    const clock = { getTime: Date.now };
    return {
      network,
      api: createApiClient({ network, clock, token, timeoutMs: TIMEOUT_MS }),
    };
  }
  const otherApi = createPhone().api;
  const countFiles = async () =>
    (await unwrapResult(otherApi.listFiles())).length;
  return { ...createPhone(), otherApi, countFiles };
}

async function setUpWithSocket() {
  const phones = setUp();
  const { id: fileId } = await unwrapResult(
    phones.api.putFile(createId(), NEW_FILE),
  );
  const handlers = { onEvent: jest.fn(), onClose: jest.fn() };
  phones.api.openLiveConnection(fileId, handlers);
  await jest.advanceTimersByTimeAsync(0);
  return { ...phones, fileId, handlers };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('request faults', () => {
  test.each([
    ['loseRequest', UNREACHABLE],
    ['serverError', matchError(500, 'server_error')],
    [
      'captivePortal',
      { ok: false, failure: { kind: 'unexpectedResponse', status: 200 } },
    ],
  ] as const)(
    '%s fails the request before the server commits',
    async (kind, expected) => {
      const { network, api, countFiles } = setUp();
      network.addFault({ kind });

      const result = await api.putFile(createId(), NEW_FILE);

      expect(result).toEqual(expected);
      expect(await countFiles()).toBe(0);
    },
  );

  test('loseResponse fails the request after the server commits', async () => {
    const { network, api, countFiles } = setUp();
    network.addFault({ kind: 'loseResponse' });

    const result = await api.putFile(createId(), NEW_FILE);

    expect(result).toEqual(UNREACHABLE);
    expect(await countFiles()).toBe(1);
  });

  test('hang leaves the client to time out', async () => {
    const { network, api } = setUp();
    network.addFault({ kind: 'hang' });

    const result = api.listFiles();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(await result).toEqual({ ok: false, failure: { kind: 'timeout' } });
  });

  test('refuse answers with the given code and Retry-After', async () => {
    const { network, api } = setUp();
    network.addFault({
      kind: 'refuse',
      code: 'rate_limited',
      retryAfterSeconds: 7,
    });

    const result = await api.listFiles();

    expect(result).toEqual(
      matchError(429, 'rate_limited', { retryAfterMs: 7_000 }),
    );
  });

  test('a fault affects only `count` requests that match its method and path', async () => {
    const { network, api } = setUp();
    network.addFault(
      { kind: 'loseRequest' },
      { count: 2, method: 'GET', path: /^\/files/ },
    );

    const results = [
      await api.listProjects(),
      await api.putFile(createId(), NEW_FILE),
      await api.listFiles(),
      await api.listFiles(),
      await api.listFiles(),
    ];

    expect(results.map(({ ok }) => ok)).toEqual([
      true,
      true,
      false,
      false,
      true,
    ]);
  });

  test('clearFaults ends an unlimited fault', async () => {
    const { network, api } = setUp();
    network.addFault({ kind: 'serverError' }, { count: Infinity });

    network.clearFaults();

    expect(await api.listFiles()).toEqual({ ok: true, value: [] });
  });
});

describe('latency', () => {
  test('a delayed request reaches the server when the delay has passed', async () => {
    const { network, api, countFiles } = setUp();
    network.setDelay(1_000);

    api.putFile(createId(), NEW_FILE);
    await jest.advanceTimersByTimeAsync(999);
    const countBefore = await countFiles();
    await jest.advanceTimersByTimeAsync(1);

    expect([countBefore, await countFiles()]).toEqual([0, 1]);
  });

  test('a held response arrives on release, after the server has committed', async () => {
    const { network, api, countFiles } = setUp();
    const release = network.holdResponses();
    const onResult = jest.fn();

    const call = api.putFile(createId(), NEW_FILE).then(onResult);
    await jest.advanceTimersByTimeAsync(0);

    expect(await countFiles()).toBe(1);
    expect(onResult).not.toHaveBeenCalled();
    release();
    await call;
    expect(onResult).toHaveBeenCalledWith(
      expect.objectContaining({ ok: true }),
    );
  });
});

describe('offline', () => {
  test('fails requests on this network only', async () => {
    const { network, api, countFiles } = setUp();
    network.setOffline(true);

    const result = await api.putFile(createId(), NEW_FILE);

    expect(result).toEqual(UNREACHABLE);
    expect(await countFiles()).toBe(0);
  });

  test('closes an open socket', async () => {
    const { network, handlers } = await setUpWithSocket();

    network.setOffline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(handlers.onClose).toHaveBeenCalledTimes(1);
  });
});

describe('sockets', () => {
  test('a dropped socket closes and receives nothing more', async () => {
    const { network, otherApi, fileId, handlers } = await setUpWithSocket();

    network.dropSockets();
    await otherApi.putFile(fileId, { title: 'Renamed' });

    expect(handlers.onClose).toHaveBeenCalledTimes(1);
    expect(network.getEventLog()).toEqual([
      { type: 'ready', revision: 1, databaseEpoch: expect.any(String) },
    ]);
  });

  test('dropped events leave the socket open, with a gap in its revisions', async () => {
    const { network, otherApi, fileId, handlers } = await setUpWithSocket();

    network.setDropsEvents(true);
    await otherApi.putFile(fileId, { title: 'First' });
    network.setDropsEvents(false);
    await otherApi.putFile(fileId, { title: 'Second' });

    expect(
      handlers.onEvent.mock.calls.map(([event]) => event.revision),
    ).toEqual([1, 3]);
  });
});

test('the request log holds each request with its response', async () => {
  const { network, api } = setUp();
  const fileId = createId();

  const file = await unwrapResult(api.putFile(fileId, NEW_FILE));

  expect(network.getRequestLog()).toEqual([
    {
      method: 'PUT',
      path: `/files/${fileId}`,
      body: NEW_FILE,
      status: 200,
      responseBody: file,
    },
  ]);
});
