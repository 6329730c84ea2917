import type { ApiUser, LiveEvent } from '../../src/api/types';
import type { Emitter } from '../../src/domain/emitter';
import type { Clock } from '../../src/services/device';
import type { MailMessage } from '../mail';
import type { Random } from './random';
import type { ServerState } from './state';

/** The client's end of a socket. */
export interface SocketPeer {
  send(event: LiveEvent): void;
  close(): void;
}

export interface Subscription {
  fileId: string;
  userId: string;
  token: string;
  peer: SocketPeer;
}

export interface ServerContext {
  state: ServerState;
  /** Stands for the database epoch, so it is not part of the saved state. */
  restoreCount: number;
  clock: Clock;
  random: Random;
  mail: MailMessage[];
  subscriptions: Set<Subscription>;
  changes: Emitter<void>;
}

/** The context of an authenticated request. */
export interface CallerContext extends ServerContext {
  user: ApiUser;
  token: string;
}

export function getDatabaseEpoch({ restoreCount }: ServerContext): string {
  return `epoch-${restoreCount}`;
}

export function formatTime(time: number): string {
  return new Date(time).toISOString();
}

export function getTimestamp({ clock }: ServerContext): string {
  return formatTime(clock.getTime());
}

/** Returns the current time in place of a missing or future `timestamp`. */
export function clampToPresent(
  context: ServerContext,
  timestamp?: string,
): string {
  const now = context.clock.getTime();
  return formatTime(timestamp ? Math.min(Date.parse(timestamp), now) : now);
}
