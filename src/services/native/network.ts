import Config from 'react-native-config';

import type { Network, Socket, SocketHandlers } from '../network';

const DEVELOPMENT_API_URL = 'http://localhost:8000';
// The reserved .invalid domain never resolves, so each request fails as it does
// offline and signed-out use continues.
const UNREACHABLE_API_URL = 'https://api.invalid';

function getBaseUrl(): string {
  const apiUrl = (Config.API_URL ?? '').replace(/\/+$/, '');
  if (__DEV__) {
    return apiUrl || DEVELOPMENT_API_URL;
  }
  return apiUrl.startsWith('https://') ? apiUrl : UNREACHABLE_API_URL;
}

const baseUrl = getBaseUrl();

function openSocket(
  path: string,
  token: string,
  handlers: SocketHandlers,
): Socket {
  const socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + path, null, {
    headers: { Authorization: `Bearer ${token}` },
  });
  socket.onmessage = event => handlers.onMessage(String(event.data));
  // React Native follows every error event with a close event.
  socket.onclose = () => handlers.onClose();

  return {
    send(data) {
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(data);
      }
    },

    close() {
      socket.onmessage = null;
      socket.onclose = null;
      // Android ignores close() during the handshake, and opens the socket.
      socket.onopen = () => socket.close();
      socket.close();
    },
  };
}

export const network: Network = {
  baseUrl,
  fetch: request => fetch(request),
  openSocket,
};
