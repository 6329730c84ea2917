import type { LiveEvent } from '../../src/api/types';
import {
  authenticateToken,
  findFile,
  findPendingGuest,
  findRefusal,
  getAuthorizedFile,
} from './access';
import {
  getDatabaseEpoch,
  getTimestamp,
  type CallerContext,
  type ServerContext,
  type SocketPeer,
  type Subscription,
} from './context';
import { RequestError } from './errors';
import type { FileRow } from './state';

const LIVE_PATH = /^\/files\/([^/]+)\/live$/;
const PING_MESSAGE = /^\s*\{\s*"type"\s*:\s*"ping"\s*\}\s*$/;

/** The server's end of a socket. */
export interface ServerSocket {
  receive(data: string): void;
  close(): void;
}

type BuildEvent = (revision: number, recipientId: string) => LiveEvent;

/** Returns null if the handshake is refused. */
export function acceptSocket(
  context: ServerContext,
  path: string,
  token: string,
  peer: SocketPeer,
): ServerSocket | null {
  const fileId = LIVE_PATH.exec(path)?.[1] ?? '';
  const authorization = authorizeSocket(context, token, fileId);
  if (!authorization) {
    return null;
  }
  const subscription = { fileId, userId: authorization.userId, token, peer };
  peer.send({
    type: 'ready',
    revision: authorization.revision,
    databaseEpoch: getDatabaseEpoch(context),
  });
  for (const { userId } of listOtherUsersSubscriptions(context, subscription)) {
    peer.send({ type: 'presence', userId, isOnline: true });
  }
  context.subscriptions.add(subscription);
  publishPresence(context, subscription);

  return {
    receive(data) {
      const current =
        PING_MESSAGE.test(data) && authorizeSocket(context, token, fileId);
      if (current) {
        peer.send({ type: 'pong', revision: current.revision });
        publishPresence(context, subscription);
      } else {
        closeSockets(context, other => other === subscription);
      }
    },
    close: () => closeSockets(context, other => other === subscription),
  };
}

/**
 * Raises the revision and sends one event to each socket of the file. A socket
 * that lost access through this change gets the event, which must then hold no
 * content, and is closed.
 */
export function recordChange(
  context: ServerContext,
  file: FileRow,
  buildEvent: BuildEvent = revision => ({ type: 'file.changed', revision }),
): void {
  file.revision += 1;
  file.updatedAt = getTimestamp(context);
  for (const { fileId, userId, peer } of context.subscriptions) {
    if (fileId === file.id) {
      peer.send(buildEvent(file.revision, userId));
    }
  }
  closeSockets(
    context,
    ({ fileId, userId }) =>
      fileId === file.id &&
      (!findFile(context, fileId) ||
        findRefusal(file, userId, 'read') !== null),
  );
}

/** Shows a pending guest's name to the file's members. */
export function acceptInvitation(caller: CallerContext, file: FileRow): void {
  const guest = findPendingGuest(file, caller.user.id);
  if (guest) {
    guest.isPending = false;
    recordChange(caller, file);
    caller.changes.emit();
  }
}

export function closeSockets(
  context: ServerContext,
  isAffected: (subscription: Subscription) => boolean,
): void {
  const affected = [...context.subscriptions].filter(isAffected);
  for (const subscription of affected) {
    context.subscriptions.delete(subscription);
    subscription.peer.close();
  }
  affected.forEach(subscription => publishPresence(context, subscription));
}

function authorizeSocket(
  context: ServerContext,
  token: string,
  fileId: string,
): { userId: string; revision: number } | null {
  try {
    const caller = authenticateToken(context, token);
    const file = getAuthorizedFile(caller, fileId, 'read');
    acceptInvitation(caller, file);
    return { userId: caller.user.id, revision: file.revision };
  } catch (error) {
    if (error instanceof RequestError) {
      return null;
    }
    throw error;
  }
}

function listOtherUsersSubscriptions(
  context: ServerContext,
  { fileId, userId }: Subscription,
): Subscription[] {
  return [...context.subscriptions].filter(
    other => other.fileId === fileId && other.userId !== userId,
  );
}

function publishPresence(
  context: ServerContext,
  subscription: Subscription,
): void {
  const { fileId, userId } = subscription;
  const isOnline = [...context.subscriptions].some(
    other => other.fileId === fileId && other.userId === userId,
  );
  for (const { peer } of listOtherUsersSubscriptions(context, subscription)) {
    peer.send({ type: 'presence', userId, isOnline });
  }
}
