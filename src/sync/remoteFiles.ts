import type { ApiFile, ApiSnapshot } from '../api/types';
import { canEditEntries, isOwner } from '../domain/access';
import { reuseIfEqual } from '../domain/equality';
import type { IdeaFile } from '../domain/types';
import { isInUnconfirmedProject } from '../storage/queries';
import type { LocalContext } from './context';
import { isFileUnverified, pickReplacedFields } from './databaseEpoch';
import { getPendingFields, pickFileFields, rebaseItem } from './outbox';
import { listFieldTexts, recoverTexts, storeRecoveredTexts } from './recovery';
import {
  applyRemoteDeletions,
  applyRemoteEntry,
  undoEntryChanges,
} from './remoteEntries';
import { applyRemoteRound } from './remoteRounds';
import { toPhoneTime } from './serverTime';

/** Stores a file's own fields, with pending changes on top, as of `revision`. */
export function applyRemoteFile(
  context: LocalContext,
  remote: ApiFile,
  revision: number | null,
): IdeaFile {
  const { repository } = context;
  const local = repository.files.get(remote.id);
  const item = repository.outbox.get(remote.id);
  const isUnverified = isFileUnverified(repository, remote.id);
  if (local && isUnverified && isOwner(local)) {
    const replaced = pickReplacedFields(
      pickFileFields(local),
      pickFileFields(remote),
      item,
    );
    recoverTexts(context, local, 'serverRestored', listFieldTexts(replaced));
  }
  // While the base is unchanged, a sent change can still be applied and is left as it is.
  const isSentOpen =
    item?.sent &&
    !isUnverified &&
    remote.contentRevision === local?.contentRevision;
  if (local && item && !isSentOpen) {
    const lost = rebaseItem(context, item, pickFileFields(remote), true);
    recoverTexts(context, local, 'conflict', listFieldTexts(lost));
  }
  const remoteUpdatedAt = toPhoneTime(context, remote.updatedAt);
  const hasLocalEdits = repository.outbox.listByFile(remote.id).length > 0;
  const file: IdeaFile = {
    ...remote,
    ...getPendingFields(repository.outbox.get(remote.id)),
    // The server stores an unknown project as null. `enqueueProjectMembership` corrects that later.
    ...(local && isInUnconfirmedProject(repository, local)
      ? { projectId: local.projectId }
      : {}),
    members: local?.members ?? [],
    createdAt: Date.parse(remote.createdAt),
    updatedAt:
      local && hasLocalEdits
        ? Math.max(local.updatedAt, remoteUpdatedAt)
        : remoteUpdatedAt,
    deletedAt: local?.deletedAt ?? null,
    revision,
  };
  repository.files.put(file);
  return file;
}

function endWriteAccess(context: LocalContext, file: IdeaFile): void {
  const lostTexts = context.repository.outbox
    .listByFile(file.id)
    .flatMap(item => undoEntryChanges(context, item.id));
  context.emitNotice({
    type: 'accessEnded',
    cause: 'readOnly',
    fileId: file.id,
    fileTitle: file.title,
    hasRecoveredText: storeRecoveredTexts(context, file, 'readOnly', lostTexts),
  });
}

export function applySnapshot(
  context: LocalContext,
  snapshot: ApiSnapshot,
): void {
  const { repository } = context;
  const previous = repository.files.get(snapshot.file.id);
  const file = applyRemoteFile(context, snapshot.file, snapshot.file.revision);
  const members = snapshot.members.map(member => ({
    userId: member.userId,
    displayName: member.displayName,
    role: member.role,
    email: member.email ?? null,
  }));
  repository.files.update(file.id, {
    members: reuseIfEqual(file.members, members),
  });

  snapshot.entries.forEach(entry => applyRemoteEntry(context, entry));
  applyRemoteDeletions(context, file.id, snapshot.deletedEntryIds);
  applyRemoteRound(context, file.id, snapshot.round);
  if (previous && canEditEntries(previous) && !canEditEntries(file)) {
    endWriteAccess(context, file);
  }
}
