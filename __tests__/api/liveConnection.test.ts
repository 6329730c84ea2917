import { openLiveConnection } from '../../src/api/liveConnection';
import type { SocketHandlers } from '../../src/services/network';

const READY = { type: 'ready', revision: 3 };

function setUp() {
  const socket = { send: jest.fn(), close: jest.fn() };
  const openSocket = jest.fn(
    (_path: string, _token: string, _handlers: SocketHandlers) => socket,
  );
  const handlers = { onEvent: jest.fn(), onClose: jest.fn() };
  const network = {
    baseUrl: 'https://api.sparkfold.test',
    fetch: jest.fn(),
    openSocket,
  };
  const connection = openLiveConnection(network, 'secret', 'file-id', handlers);
  const [path, token, peer] = openSocket.mock.calls[0]!;
  return { connection, socket, handlers, path, token, peer };
}

test("the socket opens at the file's path, with the token outside the URL", () => {
  const { path, token } = setUp();

  expect({ path, token }).toEqual({
    path: '/files/file-id/live',
    token: 'secret',
  });
});

test('a message is delivered as a parsed event', () => {
  const { peer, handlers } = setUp();

  peer.onMessage(JSON.stringify(READY));

  expect(handlers.onEvent.mock.calls).toEqual([[READY]]);
});

test.each([
  '{"type":',
  'null',
  '7',
  '{}',
  '{"type":"added.later"}',
  '{"type":"constructor"}',
])('the message %s is ignored', data => {
  const { peer, handlers } = setUp();

  peer.onMessage(data);

  expect(handlers.onEvent).not.toHaveBeenCalled();
});

test('a ping is sent only between ready and the close', () => {
  const { connection, peer, socket } = setUp();

  connection.sendPing();
  peer.onMessage(JSON.stringify(READY));
  connection.sendPing();
  peer.onClose();
  connection.sendPing();

  expect(socket.send.mock.calls).toEqual([['{"type":"ping"}']]);
});

test('a dropped socket is reported once', () => {
  const { peer, handlers } = setUp();

  peer.onClose();
  peer.onClose();

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

test('no handler is called after close()', () => {
  const { connection, peer, socket, handlers } = setUp();

  connection.close();
  peer.onMessage(JSON.stringify(READY));
  peer.onClose();

  expect(socket.close).toHaveBeenCalledTimes(1);
  expect(handlers.onEvent).not.toHaveBeenCalled();
  expect(handlers.onClose).not.toHaveBeenCalled();
});
