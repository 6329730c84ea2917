import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  DownloadProgress,
  SyncErrorCause,
  SyncStatus,
} from '../domain/syncStatus';
import type { Session } from '../domain/types';
import type { OutboxItem } from '../storage/rows';

/** The state of sync that doesn't outlive the process. */
export interface RuntimeState {
  isConnected: boolean;
  isForeground: boolean;
  hasStorageFailure: boolean;
  /** The queues (a file id, or the account's) whose requests keep failing. */
  failingQueueIds: readonly string[];
  onlineUserIdsByFileId: Readonly<Record<string, readonly string[]>>;
  downloadProgress: DownloadProgress | null;
  /** Votes that show at once, while the server has yet to confirm them. */
  pendingBallotsByFileId: Readonly<Record<string, readonly string[]>>;
}

export type RuntimeStore = StoreApi<RuntimeState>;

export function createRuntimeStore(): RuntimeStore {
  return createStore<RuntimeState>(() => ({
    isConnected: true,
    isForeground: true,
    hasStorageFailure: false,
    failingQueueIds: [],
    onlineUserIdsByFileId: {},
    downloadProgress: null,
    pendingBallotsByFileId: {},
  }));
}

interface StatusInput {
  runtime: RuntimeState;
  /** Null for data that no account owns. */
  session: Session | null;
  items: readonly OutboxItem[];
  isFailing: boolean;
}

function findErrorCause(input: StatusInput): SyncErrorCause | null {
  const { runtime, session, items, isFailing } = input;
  if (runtime.hasStorageFailure) {
    return 'storageFailed';
  }
  if (session?.isExpired) {
    return 'signInRequired';
  }
  if (!session || !runtime.isConnected) {
    return null;
  }
  if (isFailing) {
    return 'serverUnavailable';
  }
  return items.find(item => item.parkedCause)?.parkedCause ?? null;
}

export function computeSyncStatus(input: StatusInput): SyncStatus {
  const pendingCount = input.items.length;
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
