import type {
  ParkedCause,
  SyncErrorCause,
  SyncStatus,
} from '../domain/syncStatus';
import type { Session } from '../domain/types';
import type { RuntimeState } from './runtimeState';

interface StatusInput {
  runtime: RuntimeState;
  /** Null for data that no account owns. */
  session: Session | null;
  pendingCount: number;
  /** The cause of any one parked row. */
  parkedCause: ParkedCause | null;
  isFailing: boolean;
}

function findErrorCause(input: StatusInput): SyncErrorCause | null {
  const { runtime, session, parkedCause, isFailing } = input;
  if (runtime.hasStorageFailure) {
    return 'storageFailed';
  }
  if (session?.isExpired) {
    return 'signInRequired';
  }
  if (!session || !runtime.isConnected) {
    return null;
  }
  return isFailing ? 'serverUnavailable' : parkedCause;
}

export function computeSyncStatus(input: StatusInput): SyncStatus {
  const { pendingCount } = input;
  const cause = findErrorCause(input);
  if (cause) {
    return { state: 'error', cause, pendingCount };
  }
  if (!input.session) {
    return { state: 'savedLocally', cause, pendingCount };
  }
  if (!input.runtime.isConnected) {
    return { state: 'offline', cause, pendingCount };
  }
  return { state: pendingCount > 0 ? 'saving' : 'saved', cause, pendingCount };
}
