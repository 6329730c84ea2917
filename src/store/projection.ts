import { shallow } from 'zustand/vanilla/shallow';
import { reuseIfEqual } from '../domain/equality';
import { updateRecord } from '../domain/records';
import type { SyncStatus } from '../domain/syncStatus';
import type { Round } from '../domain/types';
import { getRound, getVisibleFile, listFileEntries } from '../storage/queries';
import type { ChangeSummary, Repository } from '../storage/repository';
import type { RuntimeState } from '../sync/runtimeState';
import { computeSyncStatus } from '../sync/status';
import { type AppState } from './state';

interface ProjectionInput {
  repository: Repository;
  runtime: RuntimeState;
  /** The rows that changed since the previous projection. */
  changes: ChangeSummary;
  previousRuntime: RuntimeState;
}

function listIds(rows: readonly { id: string }[]): string[] {
  return rows.map(row => row.id);
}

function listFileIds(rows: readonly { fileId: string | null }[]): string[] {
  return rows.map(row => row.fileId).filter(fileId => fileId !== null);
}

function projectRound(
  { repository, runtime }: ProjectionInput,
  fileId: string,
): Round | undefined {
  const round = getRound(repository, fileId);
  const ballot = runtime.pendingBallotsByFileId[fileId];
  return round && ballot ? { ...round, ballot } : round;
}

function projectFileStatus(
  { repository, runtime }: ProjectionInput,
  fileId: string,
): SyncStatus | undefined {
  const file = getVisibleFile(repository, fileId);
  const items = repository.outbox.listByFile(fileId);
  return (
    file &&
    computeSyncStatus({
      runtime,
      session: file.ownerId === null ? null : repository.getSetting('session'),
      pendingCount: items.length,
      parkedCause: items.find(item => item.parkedCause)?.parkedCause ?? null,
      isFailing: runtime.failingQueueIds.includes(fileId),
    })
  );
}

/** Whether an input of every file's status changed. */
function haveAllStatusesChanged(
  previous: AppState,
  { repository, runtime, previousRuntime }: ProjectionInput,
): boolean {
  return (
    repository.getSetting('session') !== previous.session ||
    runtime.isConnected !== previousRuntime.isConnected ||
    runtime.hasStorageFailure !== previousRuntime.hasStorageFailure ||
    runtime.failingQueueIds !== previousRuntime.failingQueueIds
  );
}

function projectStatuses(
  previous: AppState,
  input: ProjectionInput,
): Pick<AppState, 'syncStatus' | 'syncStatusByFileId' | 'parkedCauses'> {
  const { repository, runtime, changes } = input;
  const changedItems = changes.listRows(repository.outbox);
  const parkedCauses = updateRecord(
    previous.parkedCauses,
    listIds(changedItems),
    id => repository.outbox.get(id)?.parkedCause ?? undefined,
  );
  const staleFileIds = [
    ...(haveAllStatusesChanged(previous, input)
      ? Object.keys(previous.files)
      : []),
    ...listIds(changes.listRows(repository.files)),
    ...listFileIds(changedItems),
  ];
  return {
    parkedCauses,
    syncStatus: reuseIfEqual(
      previous.syncStatus,
      computeSyncStatus({
        runtime,
        session: repository.getSetting('session'),
        pendingCount: repository.outbox.countRows(),
        parkedCause: Object.values(parkedCauses)[0] ?? null,
        isFailing: runtime.failingQueueIds.length > 0,
      }),
    ),
    syncStatusByFileId: updateRecord(
      previous.syncStatusByFileId,
      staleFileIds,
      fileId => projectFileStatus(input, fileId),
    ),
  };
}

/**
 * Derives the state that screens read, from the changed rows and their files
 * only. Whatever has the same content as in `previous` keeps its identity.
 */
export function projectState(
  previous: AppState,
  input: ProjectionInput,
): AppState {
  const { repository, runtime, changes, previousRuntime } = input;
  const { files, entries, projects, rounds, drafts, recoveredTexts } =
    repository;
  const changedFileIds = listIds(changes.listRows(files));
  const next: AppState = {
    files: updateRecord(previous.files, changedFileIds, id =>
      getVisibleFile(repository, id),
    ),
    entriesByFileId: updateRecord(
      previous.entriesByFileId,
      [...changedFileIds, ...listFileIds(changes.listRows(entries))],
      id => getVisibleFile(repository, id) && listFileEntries(repository, id),
    ),
    projects: updateRecord(
      previous.projects,
      listIds(changes.listRows(projects)),
      id => projects.get(id),
    ),
    roundsByFileId: updateRecord(
      previous.roundsByFileId,
      [
        ...listFileIds(changes.listRows(rounds)),
        ...Object.keys(runtime.pendingBallotsByFileId),
        ...Object.keys(previousRuntime.pendingBallotsByFileId),
      ],
      fileId => projectRound(input, fileId),
    ),
    drafts: updateRecord(
      previous.drafts,
      listIds(changes.listRows(drafts)),
      id => drafts.get(id)?.text,
    ),
    recoveredTexts:
      changes.listRows(recoveredTexts).length > 0
        ? recoveredTexts
            .listAll()
            .sort((first, second) => second.createdAt - first.createdAt)
        : previous.recoveredTexts,
    preferences: reuseIfEqual(previous.preferences, {
      appearance: repository.getSetting('appearance'),
      lastOpenedFileId: repository.getSetting('lastOpenedFileId'),
      sortByFileId: repository.getSetting('sortByFileId'),
      pendingJoinCode: repository.getSetting('pendingJoinCode'),
    }),
    session: repository.getSetting('session'),
    clockOffsetMs: repository.getSetting('clockOffsetMs'),
    isConnected: runtime.isConnected,
    onlineUserIdsByFileId: reuseIfEqual(
      previous.onlineUserIdsByFileId,
      runtime.onlineUserIdsByFileId,
    ),
    downloadProgress: reuseIfEqual(
      previous.downloadProgress,
      runtime.downloadProgress,
    ),
    ...projectStatuses(previous, input),
  };
  return shallow(previous, next) ? previous : next;
}
