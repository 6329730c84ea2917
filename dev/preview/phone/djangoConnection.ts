import type { Network } from '../../../src/services/network';
import type { ServerConnection } from '../phoneControls';
import { API_PATH, MAIL_PATH, SOCKET_TOKEN_PARAMETER } from '../routes';

const baseUrl = window.location.origin + API_PATH;

const network: Network = {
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

/** Reaches Django through the preview server's proxy. */
export const djangoConnection: ServerConnection = {
  network,
  readMail: async () => (await fetch(MAIL_PATH)).json(),
};
