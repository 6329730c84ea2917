import type { Network } from '../services/network';
import type { LiveEvent, PingMessage } from './types';

export interface LiveHandlers {
  onEvent(event: LiveEvent): void;
  /** Called once when the handshake is refused or the socket drops, never after `close()`. */
  onClose(): void;
}

export interface LiveConnection {
  /** Does nothing before the `ready` event or after the connection has closed. */
  sendPing(): void;
  close(): void;
}

const PING: PingMessage = { type: 'ping' };

const EVENT_TYPES: Record<LiveEvent['type'], true> = {
  ready: true,
  'entry.upsert': true,
  'entry.delete': true,
  'file.changed': true,
  'file.shared': true,
  'guest.removed': true,
  'round.progress': true,
  presence: true,
  pong: true,
};

/** Opens one socket. Reconnecting is the caller's responsibility. */
export function openLiveConnection(
  network: Network,
  token: string,
  fileId: string,
  handlers: LiveHandlers,
): LiveConnection {
  // WebSocket.send throws while the socket is still connecting.
  let isReady = false;
  let isClosed = false;

  const socket = network.openSocket(`/files/${fileId}/live`, token, {
    onMessage(data) {
      const event = parseEvent(data);
      if (event && !isClosed) {
        isReady ||= event.type === 'ready';
        handlers.onEvent(event);
      }
    },
    onClose() {
      if (!isClosed) {
        isClosed = true;
        handlers.onClose();
      }
    },
  });

  return {
    sendPing() {
      if (isReady && !isClosed) {
        socket.send(JSON.stringify(PING));
      }
    },
    close() {
      if (!isClosed) {
        isClosed = true;
        socket.close();
      }
    },
  };
}

/** Returns null for malformed JSON, and for an event type that a newer server has added. */
function parseEvent(data: string): LiveEvent | null {
  try {
    const event: LiveEvent = JSON.parse(data);
    return EVENT_TYPES[event.type] === true ? event : null;
  } catch {
    return null;
  }
}
