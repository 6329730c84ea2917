import { WebSocket } from 'ws';
import type { Network } from '../../../src/services/network';

let networkCount = 0;

/** One phone's connection to a real server, with its own address for the per-IP rate limits. */
export function createNodeNetwork(baseUrl: string): Network {
  networkCount += 1;
  // The server counts each IPv6 /64 as one client.
  const clientAddress = `2001:db8:${networkCount.toString(16)}::1`;

  return {
    baseUrl,

    fetch(request) {
      request.headers.set('X-Forwarded-For', clientAddress);
      return fetch(request);
    },

    openSocket(path, token, handlers) {
      const socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + path, {
        headers: { Authorization: `Bearer ${token}` },
      });
      socket.on('message', data => handlers.onMessage(data.toString()));
      socket.on('close', () => handlers.onClose());
      // `close` follows every error, and an error without a listener would throw.
      socket.on('error', () => {});
      return {
        send: data => socket.send(data),
        close() {
          socket.removeAllListeners('message').removeAllListeners('close');
          socket.close();
        },
      };
    },
  };
}
