import type { Network } from '../../src/services/network';
import type { DeviceStore } from './deviceState';

function createNetworkError(): Error {
  return new TypeError('Network request failed');
}

export const unreachableNetwork: Network = {
  baseUrl: 'https://api.sparkfold.test',
  fetch: () => Promise.reject(createNetworkError()),
  openSocket(_path, _token, handlers) {
    const timer = setTimeout(() => handlers.onClose(), 0);
    return { send() {}, close: () => clearTimeout(timer) };
  },
};

/** Passes traffic to `server` only while the device is connected. */
export function createNetworkStandIn(
  store: DeviceStore,
  server: Network,
): Network {
  const getRoute = () =>
    store.getState().isConnected ? server : unreachableNetwork;

  return {
    baseUrl: server.baseUrl,

    async fetch(request) {
      const response = await getRoute().fetch(request);
      if (!store.getState().isConnected) {
        throw createNetworkError();
      }
      return response;
    },

    openSocket(path, token, handlers) {
      const unsubscribe = store.subscribe((state, previousState) => {
        if (state.processId !== previousState.processId) {
          closeSocket();
        } else if (previousState.isConnected && !state.isConnected) {
          closeSocket();
          handlers.onClose();
        }
      });
      const socket = getRoute().openSocket(path, token, {
        onMessage: data => handlers.onMessage(data),
        onClose() {
          unsubscribe();
          handlers.onClose();
        },
      });
      function closeSocket() {
        unsubscribe();
        socket.close();
      }
      return { send: data => socket.send(data), close: closeSocket };
    },
  };
}
