import { pollUntil } from '../../../scripts/support/pollUntil';
import type { ApiClient } from '../../../src/api/client';
import type { LiveConnection } from '../../../src/api/liveConnection';
import type { LiveEvent } from '../../../src/api/types';

type EventOfType<Type> = Extract<LiveEvent, { type: Type }>;

const openConnections = new Set<LiveConnection>();

export function closeAllSockets(): void {
  openConnections.forEach(connection => connection.close());
  openConnections.clear();
}

/** Opens a socket that records its events. */
export function openSocket({ api }: { api: ApiClient }, fileId: string) {
  const events: LiveEvent[] = [];
  let isClosed = false;
  const connection = api.openLiveConnection(fileId, {
    onEvent: event => events.push(event),
    onClose: () => (isClosed = true),
  });
  openConnections.add(connection);

  return {
    ...connection,
    events,
    waitForClose: () => pollUntil('the socket to close', () => isClosed),
    waitForEvent: <Type extends LiveEvent['type']>(
      type: Type,
      isMatch: (event: EventOfType<Type>) => boolean = () => true,
    ) =>
      pollUntil(`an event of type ${type}`, () =>
        events
          .filter((event): event is EventOfType<Type> => event.type === type)
          .find(isMatch),
      ),
    waitForRevision: (revision: number) =>
      pollUntil(`revision ${revision}`, () =>
        events.find(
          event => 'revision' in event && event.revision === revision,
        ),
      ),
  };
}

/** Resolves once the server has subscribed the socket. */
export async function subscribe(member: { api: ApiClient }, fileId: string) {
  const socket = openSocket(member, fileId);
  const { revision } = await socket.waitForEvent('ready');
  return { ...socket, readyRevision: revision };
}
