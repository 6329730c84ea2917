import type { ApiEntry } from '../api/types';
import { canEditEntries } from '../domain/access';
import type { Entry, RecoveryCause } from '../domain/types';
import { deleteEntryDrafts, purgeEntry } from '../storage/purge';
import { listWithDependents } from '../storage/queries';
import type { LocalContext } from './context';
import { isFileUnverified, pickReplacedFields } from './databaseEpoch';
import {
  getPendingFields,
  pickEntryFields,
  rebaseItem,
  unparkItems,
} from './outbox';
import { computeUpdatedAt } from './reconcile';
import {
  listDraftTexts,
  listPendingTexts,
  recoverTexts,
  type LostText,
} from './recovery';

function recoverFileTexts(
  context: LocalContext,
  fileId: string,
  cause: RecoveryCause,
  lostTexts: readonly LostText[],
): void {
  const file = context.repository.files.get(fileId);
  if (file) {
    recoverTexts(context, file, cause, lostTexts);
  }
}

function recoverUnverifiedText(
  context: LocalContext,
  entry: Entry,
  remote: ApiEntry,
): void {
  const { repository } = context;
  const file = repository.files.get(entry.fileId);
  const { text } = pickReplacedFields(
    pickEntryFields(entry),
    pickEntryFields(remote),
    repository.outbox.get(entry.id),
  );
  if (typeof text === 'string' && file && canEditEntries(file)) {
    recoverTexts(context, file, 'serverRestored', [
      { source: 'entry', text, entry },
    ]);
  }
}

/** Stores an entry from a snapshot, an event or a response, with pending changes on top. */
export function applyRemoteEntry(
  context: LocalContext,
  remote: ApiEntry,
): void {
  const { repository } = context;
  const { updatedAt, ...attributes } = remote;
  const serverUpdatedAt = Date.parse(updatedAt);
  const local = repository.entries.get(remote.id);
  const item = repository.outbox.get(remote.id);
  const latestChange = item?.queued ?? item?.sent;
  if (
    local?.deletedAt === null &&
    isFileUnverified(repository, remote.fileId)
  ) {
    recoverUnverifiedText(context, local, remote);
  }
  // While the base is unchanged, a sent change can still be applied and is left as it is.
  if (
    local &&
    item &&
    latestChange &&
    serverUpdatedAt !== local.serverUpdatedAt
  ) {
    const pendingUpdatedAt = computeUpdatedAt(
      latestChange.editedAt,
      repository.getSetting('clockOffsetMs'),
      local.serverUpdatedAt,
    );
    const { text } = rebaseItem(
      context,
      item,
      pickEntryFields(remote),
      pendingUpdatedAt > serverUpdatedAt,
    );
    if (typeof text === 'string') {
      recoverFileTexts(context, remote.fileId, 'conflict', [
        { source: 'entry', text, entry: remote },
      ]);
    }
  }
  repository.entries.put({
    ...attributes,
    ...getPendingFields(repository.outbox.get(remote.id)),
    createdAt: Date.parse(remote.createdAt),
    deletedAt: local?.deletedAt ?? null,
    serverUpdatedAt,
  });
}

/** Removes an entry with its dependents, and returns their pending texts and drafts. */
export function removeEntry(context: LocalContext, entry: Entry): LostText[] {
  const { repository } = context;
  const lostTexts = [
    ...listPendingTexts(context, listWithDependents(repository, entry)),
    ...listDraftTexts(deleteEntryDrafts(repository, entry)),
  ];
  purgeEntry(repository, entry);
  return entry.deletedAt === null ? lostTexts : [];
}

export function applyRemoteDeletions(
  context: LocalContext,
  fileId: string,
  entryIds: readonly string[],
): void {
  const { repository } = context;
  const lostTexts = entryIds.flatMap(id => {
    const entry = repository.entries.get(id);
    if (!entry) {
      // Drafts outlive their entries while Collaborative is off.
      return listDraftTexts(deleteEntryDrafts(repository, { id, fileId }));
    }
    unparkItems(context, fileId);
    return removeEntry(context, entry);
  });
  recoverFileTexts(context, fileId, 'entryDeleted', lostTexts);
}

/** Reverts an entry to its last confirmed state, and returns the text that this removes. */
export function undoEntryChanges(
  context: LocalContext,
  entryId: string,
): LostText[] {
  const { repository } = context;
  const entry = repository.entries.get(entryId);
  const item = repository.outbox.get(entryId);
  if (!entry || !item) {
    return [];
  }
  if (entry.serverUpdatedAt === null) {
    return removeEntry(context, entry);
  }
  const lostTexts = listPendingTexts(context, [entry]);
  repository.entries.put({
    ...entry,
    ...item.queued?.previous,
    ...item.sent?.previous,
    deletedAt: item.isDeletion ? null : entry.deletedAt,
  });
  repository.outbox.delete(entryId);
  return lostTexts;
}
