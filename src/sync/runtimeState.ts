import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DownloadProgress } from '../domain/syncStatus';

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
