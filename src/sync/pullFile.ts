import type { ApiSnapshot } from '../api/types';
import { getUserId } from '../storage/queries';
import { applyAccessLoss, isAccessLoss } from './accessLoss';
import type { SyncContext } from './context';
import { markFileVerified } from './databaseEpoch';
import type { FileCursor } from './fileCursor';
import { removeRolledBackFile } from './fileRemoval';
import { SyncInterruption } from './interruption';
import { applySnapshot } from './remoteFiles';
import { isSnapshotRolledBack } from './rollback';

/** A file that was shared before sign-in belongs to the first download, and gets no notice. */
function emitInvitationNotice(
  { repository, emitNotice }: SyncContext,
  { file, members }: ApiSnapshot,
): void {
  const userId = getUserId(repository);
  const invitedAt = members.find(member => member.userId === userId)?.invitedAt;
  if (
    invitedAt &&
    Date.parse(invitedAt) > repository.getSetting('signedInAt')
  ) {
    emitNotice({
      type: 'fileShared',
      fileId: file.id,
      fileTitle: file.title,
      ownerName: file.ownerName,
    });
  }
}

async function fetchAndApplySnapshot(
  context: SyncContext,
  cursor: FileCursor,
): Promise<void> {
  const { repository } = context;
  const { fileId } = cursor;
  const reply = await context.sendRequest(api => api.getFile(fileId));
  repository.transact(() => {
    const file = repository.files.get(fileId);
    if (reply.ok) {
      if (file && isSnapshotRolledBack(context, file, reply.value)) {
        removeRolledBackFile(context, file);
      }
      applySnapshot(context, reply.value);
      if (!file && !cursor.isJoining) {
        emitInvitationNotice(context, reply.value);
      }
      cursor.snapshotRevision = reply.value.file.revision;
      cursor.deletedEntryIds.clear();
    } else if (!isAccessLoss(reply.error.code)) {
      throw new SyncInterruption(reply.error);
    } else if (reply.error.code !== 'not_found' || file?.revision !== null) {
      applyAccessLoss(context, fileId, reply.error.code, cursor.listedFile);
    }
    markFileVerified(repository, fileId);
  });
}

export async function pullFile(
  context: SyncContext,
  cursor: FileCursor,
): Promise<void> {
  // Reset first, so that a request made while the snapshot is in flight is kept.
  const { targetRevision } = cursor;
  cursor.targetRevision = 0;
  try {
    await fetchAndApplySnapshot(context, cursor);
  } catch (error) {
    cursor.requestSnapshot(targetRevision);
    throw error;
  }
}
