import type { RecoveryCause } from './types';

interface AboutFile {
  fileId: string;
  fileTitle: string;
}

/** Something that happened outside any action and that the user must be told. */
export type Notice =
  /** SQLite refused a write. The data stays in memory until `retrySync` stores it. */
  | { type: 'storageFailed' }
  /** `fileTitle` is empty if the file had already left the phone. */
  | { type: 'textRecovered'; cause: RecoveryCause; fileTitle: string }
  /** The server refused a change with no text in it, and it was undone. */
  | ({ type: 'changeUndone'; cause: RecoveryCause } & AboutFile)
  | ({
      type: 'accessEnded';
      cause: 'collaborationOff' | 'readOnly';
      hasRecoveredText: boolean;
    } & AboutFile)
  | ({
      type: 'fileGone';
      cause: 'deleted' | 'removed';
      hasRecoveredText: boolean;
    } & AboutFile)
  /** A file that the user was invited to has arrived on the phone. */
  | ({ type: 'fileShared'; ownerName: string } & AboutFile)
  /** The server lost the file or has an older version. `copyId` is the local copy. */
  | ({ type: 'keptAsLocalCopy'; copyId: string } & AboutFile)
  | { type: 'roundEnded'; fileId: string; roundId: string }
  | { type: 'accountDeleted' };
