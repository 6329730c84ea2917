import type { Network } from '../../../src/services/network';
import { API_PATH, SOCKET_TOKEN_PARAMETER } from '../routes';

const baseUrl = window.location.origin + API_PATH;

/** Reaches Django through the preview server's proxy. */
export const browserNetwork: Network = {
  baseUrl,
  fetch: request => window.fetch(request),

  openSocket(path, token, handlers) {
    const url = new URL(baseUrl.replace(/^http/, 'ws') + path);
    url.searchParams.set(SOCKET_TOKEN_PARAMETER, token);
    const socket = new WebSocket(url);
    socket.onmessage = event => handlers.onMessage(event.data);
    socket.onclose = () => handlers.onClose();
    return {
      send: data => socket.send(data),
      close() {
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      },
    };
  },
};
