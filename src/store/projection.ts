import { reuseIfEqual } from '../domain/equality';
import type { Entry } from '../domain/types';
import { listFileEntries } from '../storage/queries';
import type { ChangeSummary, Repository } from '../storage/repository';
import { computeSyncStatus, type RuntimeState } from '../sync/runtimeState';
import type { AppState } from './state';

function buildRecord<Row, Value>(
  rows: readonly Row[],
  toPair: (row: Row) => [string, Value],
): Record<string, Value> {
  return Object.fromEntries(rows.map(toPair));
}

/**
 * Derives the state that screens read. Parts of `previous` whose content is
 * unchanged are reused, and only the entry lists named in `changes` are rebuilt.
 */
export function projectState(
  repository: Repository,
  runtime: RuntimeState,
  previous?: AppState,
  changes?: ChangeSummary,
): AppState {
  const files = repository.files
    .listAll()
    .filter(file => file.deletedAt === null);
  const session = repository.getSetting('session');
  const outboxItems = repository.outbox.listAll();
  const changedFileIds = changes?.get(repository.entries);

  function projectEntries(fileId: string): readonly Entry[] {
    const entries = previous?.entriesByFileId[fileId];
    return entries && !changedFileIds?.has(fileId)
      ? entries
      : reuseIfEqual(entries, listFileEntries(repository, fileId));
  }

  const next: AppState = {
    files: buildRecord(files, file => [file.id, file]),
    entriesByFileId: buildRecord(files, ({ id }) => [id, projectEntries(id)]),
    projects: buildRecord(repository.projects.listAll(), row => [row.id, row]),
    roundsByFileId: buildRecord(repository.rounds.listAll(), round => [
      round.fileId,
      reuseIfEqual(previous?.roundsByFileId[round.fileId], {
        ...round,
        ballot: runtime.pendingBallotsByFileId[round.fileId] ?? round.ballot,
      }),
    ]),
    drafts: buildRecord(repository.drafts.listAll(), row => [row.id, row.text]),
    recoveredTexts: repository.recoveredTexts
      .listAll()
      .sort((first, second) => second.createdAt - first.createdAt),
    preferences: {
      appearance: repository.getSetting('appearance'),
      lastOpenedFileId: repository.getSetting('lastOpenedFileId'),
      sortByFileId: repository.getSetting('sortByFileId'),
      pendingJoinCode: repository.getSetting('pendingJoinCode'),
    },
    session,
    clockOffsetMs: repository.getSetting('clockOffsetMs'),
    isConnected: runtime.isConnected,
    syncStatus: computeSyncStatus({
      runtime,
      session,
      items: outboxItems,
      isFailing: runtime.failingQueueIds.length > 0,
    }),
    syncStatusByFileId: buildRecord(files, ({ id, ownerId }) => [
      id,
      reuseIfEqual(
        previous?.syncStatusByFileId[id],
        computeSyncStatus({
          runtime,
          session: ownerId === null ? null : session,
          items: repository.outbox.listByFile(id),
          isFailing: runtime.failingQueueIds.includes(id),
        }),
      ),
    ]),
    parkedCauses: Object.fromEntries(
      outboxItems.flatMap(({ id, parkedCause }) =>
        parkedCause ? [[id, parkedCause]] : [],
      ),
    ),
    onlineUserIdsByFileId: runtime.onlineUserIdsByFileId,
    downloadProgress: runtime.downloadProgress,
  };
  return previous ? reuseEqualProperties(previous, next) : next;
}

function reuseEqualProperties(previous: AppState, next: AppState): AppState {
  const keys = Object.keys(next) as (keyof AppState)[];
  const pairs = keys.map(key => [key, reuseIfEqual(previous[key], next[key])]);
  return reuseIfEqual(previous, Object.fromEntries(pairs) as AppState);
}
