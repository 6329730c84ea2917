/** Why the server won't take a row for now. The row stays on the phone. */
export type ParkedCause =
  'fileLimit' | 'entryLimit' | 'projectLimit' | 'refused';

export type SyncErrorCause =
  ParkedCause | 'serverUnavailable' | 'signInRequired' | 'storageFailed';

export interface SyncStatus {
  state: 'saved' | 'savedLocally' | 'saving' | 'offline' | 'error';
  /** Set exactly when `state` is 'error'. */
  cause: SyncErrorCause | null;
  /** The number of rows with a change that the server hasn't confirmed. */
  pendingCount: number;
}

export interface DownloadProgress {
  completedCount: number;
  totalCount: number;
}
