import {
  canEditEntries,
  isOwner,
  isWaitingForAnotherWriter,
} from '../domain/access';
import { LIMITS } from '../domain/limits';
import { getPhoneEndTime } from '../domain/rounds';
import type { SyncStatus } from '../domain/syncStatus';
import type {
  Entry,
  EntrySort,
  IdeaFile,
  Member,
  Project,
  Round,
} from '../domain/types';
import { getDraftId } from '../storage/rows';
import type { AppState } from './state';

const EMPTY_LIST: readonly never[] = [];

export function selectUserId(state: AppState): string | null {
  return state.session?.user.id ?? null;
}

export function selectFile(
  state: AppState,
  fileId: string,
): IdeaFile | undefined {
  return state.files[fileId];
}

/** Own and shared files, most recently updated first. */
export function selectFiles(state: AppState): IdeaFile[] {
  return Object.values(state.files).sort(
    (first, second) => second.updatedAt - first.updatedAt,
  );
}

export function selectOwnFiles(state: AppState): IdeaFile[] {
  return selectFiles(state).filter(isOwner);
}

export function selectSharedFiles(state: AppState): IdeaFile[] {
  return selectFiles(state).filter(file => !isOwner(file));
}

/** The files that no account owns. */
export function selectLocalFiles(state: AppState): IdeaFile[] {
  return selectFiles(state).filter(file => file.ownerId === null);
}

export function selectOwnFileCount(state: AppState): number {
  return Object.values(state.files).filter(isOwner).length;
}

export function selectFreeFileCount(state: AppState): number {
  return Math.max(0, LIMITS.fileCount - selectOwnFileCount(state));
}

/** Newest first. */
export function selectProjects(state: AppState): Project[] {
  return Object.values(state.projects).sort(
    (first, second) => second.createdAt - first.createdAt,
  );
}

/** Oldest first, the order in which the work was done. */
export function selectProjectFiles(
  state: AppState,
  projectId: string,
): IdeaFile[] {
  return Object.values(state.files)
    .filter(file => file.projectId === projectId)
    .sort((first, second) => first.createdAt - second.createdAt);
}

/** In list order. */
export function selectEntries(
  state: AppState,
  fileId: string,
): readonly Entry[] {
  return state.entriesByFileId[fileId] ?? EMPTY_LIST;
}

/** Every row of an editor looks its entry up after each change, so a list is indexed once. */
const entryIndexes = new WeakMap<readonly Entry[], Map<string, Entry>>();

export function selectEntry(
  state: AppState,
  fileId: string,
  entryId: string,
): Entry | undefined {
  const entries = selectEntries(state, fileId);
  let index = entryIndexes.get(entries);
  if (!index) {
    index = new Map(entries.map(entry => [entry.id, entry]));
    entryIndexes.set(entries, index);
  }
  return index.get(entryId);
}

export function selectCanEditEntries(state: AppState, fileId: string): boolean {
  const file = state.files[fileId];
  return file !== undefined && canEditEntries(file);
}

export function selectIsWaitingForAnotherWriter(
  state: AppState,
  fileId: string,
): boolean {
  const file = state.files[fileId];
  return (
    file !== undefined &&
    isWaitingForAnotherWriter(
      file,
      selectEntries(state, fileId),
      selectUserId(state),
    )
  );
}

export function selectDraft(
  state: AppState,
  fileId: string,
  slotKey: string,
): string {
  return state.drafts[getDraftId(fileId, slotKey)] ?? '';
}

export function selectEntrySort(state: AppState, fileId: string): EntrySort {
  return state.preferences.sortByFileId[fileId] ?? 'order';
}

export function selectFileSyncStatus(
  state: AppState,
  fileId: string,
): SyncStatus {
  return state.syncStatusByFileId[fileId] ?? state.syncStatus;
}

export function selectMembers(
  state: AppState,
  fileId: string,
): readonly Member[] {
  return state.files[fileId]?.members ?? EMPTY_LIST;
}

export function selectOnlineUserIds(
  state: AppState,
  fileId: string,
): readonly string[] {
  return state.onlineUserIdsByFileId[fileId] ?? EMPTY_LIST;
}

/** How many more files the account can take from this phone. */
export function selectUploadCapacity(state: AppState): number {
  const accountFiles = Object.values(state.files).filter(
    file => isOwner(file) && file.ownerId !== null,
  );
  return Math.max(0, LIMITS.fileCount - accountFiles.length);
}

/** The file's running round, or the ended one until the user dismisses it. */
export function selectRound(
  state: AppState,
  fileId: string,
): Round | undefined {
  const round = state.roundsByFileId[fileId];
  return round?.isDismissed ? undefined : round;
}

/** When the file's round ends, by the phone's clock. */
export function selectRoundEndTime(
  state: AppState,
  fileId: string,
): number | undefined {
  const round = selectRound(state, fileId);
  return round && getPhoneEndTime(round, state.clockOffsetMs);
}
