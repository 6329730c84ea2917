import { createApiClient } from '../../src/api/client';
import type { Network } from '../../src/services/network';
import { matchError } from './results';

const TIMEOUT_MS = 5_000;
const SERVER_TIME = '2026-01-01T00:00:00.000Z';
const FILE_ID = '11111111-1111-4111-8111-111111111111';

type FetchClasses = Pick<typeof globalThis, 'Headers' | 'Request' | 'Response'>;

const nodeClasses = { Headers, Request, Response };
const reactNativeClasses: FetchClasses = jest.requireActual('whatwg-fetch');
const reactNativeAbort = jest.requireActual(
  'abort-controller/dist/abort-controller',
);

function setUp(respond: Network['fetch'], token: string | null = 'secret') {
  const fetch = jest.fn(respond);
  const onClockOffset = jest.fn();
  const api = createApiClient({
    network: {
      baseUrl: 'https://api.sparkfold.test',
      fetch,
      openSocket: jest.fn(),
    },
    clock: { getTime: () => Date.now() },
    token,
    onClockOffset,
    timeoutMs: TIMEOUT_MS,
  });
  return { api, onClockOffset, getRequest: () => fetch.mock.calls[0]![0] };
}

function createApiResponse(
  status: number,
  body: string | null,
  headers: Record<string, string> = {},
) {
  return new Response(body, {
    status,
    headers: { 'Server-Time': SERVER_TIME, ...headers },
  });
}

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

// A phone has these polyfills in place of the standard classes, and no complete URL class.
describe.each([
  ['Node', { ...nodeClasses, AbortController, URL }],
  [
    'React Native',
    {
      Headers: reactNativeClasses.Headers,
      Request: reactNativeClasses.Request,
      Response: reactNativeClasses.Response,
      AbortController: reactNativeAbort.AbortController,
      URL: undefined,
    },
  ],
])('with the fetch classes of %s', (_name, globals) => {
  const originalGlobals = {
    ...nodeClasses,
    AbortController,
    URL,
  };

  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse(SERVER_TIME) });
    Object.assign(globalThis, globals);
  });

  afterEach(() => {
    Object.assign(globalThis, originalGlobals);
    jest.useRealTimers();
  });

  test('a request has its path, JSON body and bearer token', async () => {
    const { api, getRequest } = setUp(async () => createApiResponse(200, '{}'));

    await api.putFile(FILE_ID, { title: 'Café 😀' });

    const request = getRequest();
    expect(`${request.method} ${request.url}`).toBe(
      `PUT https://api.sparkfold.test/files/${FILE_ID}`,
    );
    expect(request.headers.get('Authorization')).toBe('Bearer secret');
    expect(request.headers.get('Content-Type')).toBe('application/json');
    expect(await request.json()).toEqual({ title: 'Café 😀' });
  });

  test('a client without a token sends no Authorization header', async () => {
    const { api, getRequest } = setUp(
      async () => createApiResponse(204, null),
      null,
    );

    await api.requestSignInCode('owner@example.com');

    expect(getRequest().headers.has('Authorization')).toBe(false);
  });

  test('a JSON response becomes the value', async () => {
    const { api } = setUp(async () =>
      createApiResponse(200, '{"joinCode":"AB3K9Z"}'),
    );

    expect(await api.createJoinCode(FILE_ID)).toEqual({
      ok: true,
      value: 'AB3K9Z',
    });
  });

  test('a 204 succeeds without a value', async () => {
    const { api } = setUp(async () => createApiResponse(204, null));

    expect(await api.deleteFile(FILE_ID)).toEqual({
      ok: true,
      value: undefined,
    });
  });

  test('an API error keeps its status, code, message and fields', async () => {
    const body = {
      code: 'validation_error',
      message: 'Invalid fields: title',
      fields: { title: ['Too long.'] },
    };
    const { api } = setUp(async () =>
      createApiResponse(400, JSON.stringify(body)),
    );

    expect(await api.putFile(FILE_ID, {})).toEqual({
      ok: false,
      failure: { ...body, kind: 'api', status: 400, retryAfterMs: null },
    });
  });

  test.each([
    ['30', 30_000],
    ['0', 0],
    ['-5', null],
    ['soon', null],
  ])('Retry-After %p becomes retryAfterMs %p', async (header, retryAfterMs) => {
    const body = '{"code":"rate_limited","message":""}';
    const { api } = setUp(async () =>
      createApiResponse(429, body, { 'Retry-After': header }),
    );

    expect(await api.listFiles()).toEqual(
      matchError(429, 'rate_limited', { retryAfterMs }),
    );
  });

  test('a failed connection is unreachable', async () => {
    const { api } = setUp(() =>
      Promise.reject(new TypeError('Network request failed')),
    );

    expect(await api.listFiles()).toEqual({
      ok: false,
      failure: { kind: 'unreachable' },
    });
  });

  test.each([
    ["a captive portal's page", 200, '<html>Sign in to Wi-Fi</html>'],
    ["a captive portal's JSON", 200, '{"captive":true}'],
    ["a captive portal's 204", 204, null],
    ["a proxy's error page", 502, '<html>Bad Gateway</html>'],
    ["a proxy's JSON 401", 401, '{"code":"not_authenticated","message":""}'],
  ])(
    '%s, which lacks Server-Time, is an unexpected response',
    async (_description, status, body) => {
      const { api } = setUp(async () => new Response(body, { status }));

      expect(await api.deleteFile(FILE_ID)).toEqual({
        ok: false,
        failure: { kind: 'unexpectedResponse', status },
      });
    },
  );

  test.each([
    ['a truncated body', 200, '{"files":['],
    ['an empty body', 200, ''],
    ['an error without a code', 500, 'Internal Server Error'],
  ])('%s is an unexpected response', async (_description, status, body) => {
    const { api } = setUp(async () => createApiResponse(status, body));

    expect(await api.listFiles()).toEqual({
      ok: false,
      failure: { kind: 'unexpectedResponse', status },
    });
  });

  test('a request without a response times out and is aborted', async () => {
    const { api, getRequest } = setUp(waitForever);

    const result = api.listFiles();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(await result).toEqual({ ok: false, failure: { kind: 'timeout' } });
    expect(getRequest().signal.aborted).toBe(true);
  });

  test('a body that stalls after the headers times out', async () => {
    const { api } = setUp(async () =>
      Object.assign(createApiResponse(200, ''), { text: waitForever }),
    );

    const result = api.listFiles();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(await result).toEqual({ ok: false, failure: { kind: 'timeout' } });
  });

  test('a finished request leaves no timer running', async () => {
    const { api } = setUp(async () => createApiResponse(204, null));

    await api.signOut();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('the clock offset is server time minus phone time', async () => {
    const { api, onClockOffset } = setUp(async () =>
      createApiResponse(204, null),
    );
    jest.setSystemTime(Date.parse(SERVER_TIME) + 71_000);

    await api.signOut();

    expect(onClockOffset.mock.calls).toEqual([[-71_000]]);
  });

  test('a response without Server-Time reports no clock offset', async () => {
    const { api, onClockOffset } = setUp(
      async () => new Response('<html></html>'),
    );

    await api.signOut();

    expect(onClockOffset).not.toHaveBeenCalled();
  });
});
