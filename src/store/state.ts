import type {
  DownloadProgress,
  ParkedCause,
  SyncStatus,
} from '../domain/syncStatus';
import type {
  Entry,
  IdeaFile,
  Preferences,
  Project,
  RecoveredText,
  Round,
  Session,
} from '../domain/types';
import { DEFAULT_PREFERENCES } from '../storage/rows';

type ById<Value> = Readonly<Record<string, Value>>;

/**
 * What screens read. Deleted rows are absent, also during their Undo window. A
 * value keeps its identity until its content changes.
 */
export interface AppState {
  files: ById<IdeaFile>;
  /** In list order. */
  entriesByFileId: ById<readonly Entry[]>;
  projects: ById<Project>;
  /** The latest round of each file, running or ended. */
  roundsByFileId: ById<Round>;
  /** Read with `selectDraft`. */
  drafts: ById<string>;
  /** Newest first. */
  recoveredTexts: readonly RecoveredText[];
  preferences: Preferences;
  session: Session | null;
  /** Server time minus phone time. */
  clockOffsetMs: number;
  isConnected: boolean;
  syncStatus: SyncStatus;
  syncStatusByFileId: ById<SyncStatus>;
  /** By the id of the file, entry or project that the server won't take for now. */
  parkedCauses: ById<ParkedCause>;
  /** The other members who have each watched file open. */
  onlineUserIdsByFileId: ById<readonly string[]>;
  /** Set while files that are new to this phone are being downloaded. */
  downloadProgress: DownloadProgress | null;
}

export const EMPTY_STATE: AppState = {
  files: {},
  entriesByFileId: {},
  projects: {},
  roundsByFileId: {},
  drafts: {},
  recoveredTexts: [],
  preferences: DEFAULT_PREFERENCES,
  session: null,
  clockOffsetMs: 0,
  isConnected: true,
  syncStatus: { state: 'savedLocally', cause: null, pendingCount: 0 },
  syncStatusByFileId: {},
  parkedCauses: {},
  onlineUserIdsByFileId: {},
  downloadProgress: null,
};
