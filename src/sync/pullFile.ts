import { applyAccessLoss, isAccessLoss } from './accessLoss';
import type { SyncContext } from './context';
import type { FileCursor } from './fileCursor';
import { removeRolledBackFile } from './fileRemoval';
import { SyncInterruption } from './interruption';
import { applySnapshot } from './remoteFiles';
import { isSnapshotRolledBack } from './rollback';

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
      cursor.snapshotRevision = reply.value.file.revision;
      cursor.deletedEntryIds.clear();
    } else if (!isAccessLoss(reply.error.code)) {
      throw new SyncInterruption(reply.error);
    } else if (reply.error.code !== 'not_found' || file?.revision !== null) {
      applyAccessLoss(context, fileId, reply.error.code, cursor.listedFile);
    }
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
