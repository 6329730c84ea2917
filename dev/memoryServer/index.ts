import type { ApiSession } from '../../src/api/types';
import { createEmitter } from '../../src/domain/emitter';
import type { Clock, Unsubscribe } from '../../src/services/device';
import { findSignInCode, type MailMessage } from '../mail';
import { authenticateToken } from './access';
import type { ServerContext } from './context';
import { createSession, renameUser, revokeToken } from './handlers/accounts';
import { closeSockets } from './live';
import { createMemoryNetwork, type MemoryNetwork } from './network';
import { createRandom } from './random';
import { createEmptyState } from './state';

export type { Fault, MemoryNetwork } from './network';

interface MemoryServerOptions {
  clock?: Clock;
  /** Makes ids, tokens and codes repeatable. */
  seed?: number;
}

/**
 * The API, in memory, for Jest and the preview. It has no rate limits: a
 * network's `refuse` fault stands in for them.
 */
export interface MemoryServer {
  /** Each phone takes its own, so that it can fail alone. */
  createNetwork(): MemoryNetwork;
  /** Starts a session without a sign-in code, creating the account on first use. */
  signIn(email: string, displayName?: string): ApiSession;
  revokeToken(token: string): void;
  getMail(): MailMessage[];
  /** The code in the latest sign-in message to `email`. Throws if there is none. */
  getSignInCode(email: string): string;
  /** Calls `listener` whenever the state or the mail may have changed. */
  subscribe(listener: () => void): Unsubscribe;
  /** A backup of everything except the mail. */
  saveState(): string;
  /** Replaces the state, changes the epoch and closes every socket, as restarting on a backup does. */
  restoreState(savedState: string): void;
}

export function createMemoryServer({
  clock = { getTime: () => Date.now() },
  seed,
}: MemoryServerOptions = {}): MemoryServer {
  const context: ServerContext = {
    state: createEmptyState(),
    restoreCount: 0,
    clock,
    random: createRandom(seed),
    mail: [],
    subscriptions: new Set(),
    changes: createEmitter(),
  };

  return {
    createNetwork: () => createMemoryNetwork(context),
    signIn(email, displayName) {
      const { token } = createSession(context, email.trim().toLowerCase());
      const caller = authenticateToken(context, token);
      renameUser(caller, displayName ?? caller.user.displayName);
      context.changes.emit();
      return { token, user: { ...caller.user } };
    },
    revokeToken(token) {
      revokeToken(context, token);
      context.changes.emit();
    },
    getMail: () => [...context.mail],
    getSignInCode(email) {
      const code = findSignInCode(context.mail, email);
      if (!code) {
        throw new Error(`No sign-in code was sent to ${email}`);
      }
      return code;
    },
    subscribe: context.changes.subscribe,
    saveState: () => JSON.stringify(context.state),
    restoreState(savedState) {
      closeSockets(context, () => true);
      context.state = JSON.parse(savedState);
      context.restoreCount += 1;
      context.changes.emit();
    },
  };
}
