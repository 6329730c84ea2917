import type { Network } from '../../../src/services/network';
import {
  createEventEmitterMethods,
  emitNativeEvent,
  loadAdapter,
} from './loadAdapter';

const API_URL = 'https://api.example.com';

function loadNetworkAdapter(apiUrl: string | undefined, isDebugBuild = true) {
  Object.assign(globalThis, { __DEV__: isDebugBuild });
  const WebSocketModule = {
    ...createEventEmitterMethods(),
    connect: jest.fn(),
    send: jest.fn(),
    close: jest.fn(),
  };
  const { network } = loadAdapter<{ network: Network }>('network', {
    RNCConfigModule: { getConfig: () => ({ config: { API_URL: apiUrl } }) },
    WebSocketModule,
  });
  return { network, WebSocketModule };
}

function openTestSocket() {
  const { network, WebSocketModule } = loadNetworkAdapter(API_URL);
  // Jest's preset does not install React Native's globals.
  globalThis.WebSocket = jest.requireActual(
    'react-native/Libraries/WebSocket/WebSocket',
  ).default;
  const handlers = { onMessage: jest.fn(), onClose: jest.fn() };
  const socket = network.openSocket('/live', 'secret', handlers);
  const id = WebSocketModule.connect.mock.calls[0][3];
  const emitSocketEvent = (eventName: string, payload: object = {}) =>
    emitNativeEvent(eventName, { id, ...payload });
  return { socket, handlers, WebSocketModule, emitSocketEvent };
}

afterEach(() => jest.restoreAllMocks());

describe('baseUrl', () => {
  test('has no trailing slash', () => {
    expect(loadNetworkAdapter(`${API_URL}/`, false).network.baseUrl).toBe(
      API_URL,
    );
  });

  test.each([undefined, ''])('is the dev server in debug for %p', apiUrl => {
    expect(loadNetworkAdapter(apiUrl).network.baseUrl).toBe(
      'http://localhost:8000',
    );
  });

  test('may use http in debug', () => {
    const apiUrl = 'http://dev.example.com';

    expect(loadNetworkAdapter(apiUrl).network.baseUrl).toBe(apiUrl);
  });

  test.each([undefined, '', 'http://api.example.com', 'api.example.com'])(
    'is unreachable in release for %p',
    apiUrl => {
      expect(loadNetworkAdapter(apiUrl, false).network.baseUrl).toBe(
        'https://api.invalid',
      );
    },
  );
});

describe('fetch', () => {
  test('sends the request with the global fetch', async () => {
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue(new Response());
    const request = new Request(`${API_URL}/health`);

    await loadNetworkAdapter(API_URL).network.fetch(request);

    expect(fetchSpy).toHaveBeenCalledWith(request);
  });
});

describe('openSocket', () => {
  test('sends the token in a header and not in the URL', () => {
    const { WebSocketModule } = openTestSocket();

    expect(WebSocketModule.connect).toHaveBeenCalledWith(
      'wss://api.example.com/live',
      null,
      { headers: { Authorization: 'Bearer secret' } },
      expect.any(Number),
    );
  });

  test('delivers a text message', () => {
    const { handlers, emitSocketEvent } = openTestSocket();

    emitSocketEvent('websocketMessage', { type: 'text', data: 'pong' });

    expect(handlers.onMessage.mock.calls).toEqual([['pong']]);
  });

  test('sends only after the handshake', () => {
    const { socket, WebSocketModule, emitSocketEvent } = openTestSocket();

    socket.send('before');
    emitSocketEvent('websocketOpen');
    socket.send('after');

    expect(WebSocketModule.send.mock.calls).toEqual([
      ['after', expect.any(Number)],
    ]);
  });

  test.each(['websocketFailed', 'websocketClosed'])(
    'calls onClose once on %s',
    eventName => {
      const { handlers, emitSocketEvent } = openTestSocket();

      emitSocketEvent(eventName);

      expect(handlers.onClose).toHaveBeenCalledTimes(1);
    },
  );

  test('calls no handler after close()', () => {
    const { socket, handlers, emitSocketEvent } = openTestSocket();

    socket.close();
    emitSocketEvent('websocketMessage', { type: 'text', data: 'pong' });
    emitSocketEvent('websocketClosed');

    expect(handlers.onMessage).not.toHaveBeenCalled();
    expect(handlers.onClose).not.toHaveBeenCalled();
  });

  test('closes a socket whose handshake completes after close()', () => {
    const { socket, WebSocketModule, emitSocketEvent } = openTestSocket();
    socket.close();
    WebSocketModule.close.mockClear();

    emitSocketEvent('websocketOpen');

    expect(WebSocketModule.close).toHaveBeenCalledTimes(1);
  });
});
