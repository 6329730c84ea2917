import { LIMITS } from '../../domain/limits';
import { createRefusal, SUCCESS, type Result } from '../../domain/result';
import type { Unsubscribe } from '../../services/device';
import {
  getUserId,
  listFileEntries,
  listOwnFiles,
} from '../../storage/queries';
import { uploadProject } from '../../sync/localWrites';
import { enqueueFileCreation } from '../../sync/outbox';
import type { ActionContext } from './context';

/** Also retries a failed local write, and the rows that the server refused. */
export function syncNow({ engine }: ActionContext): Promise<void> {
  return engine.syncNow();
}

/** Receives live updates for a synced file until the returned function is called. */
export function watchFile(
  { engine }: ActionContext,
  fileId: string,
): Unsubscribe {
  return engine.liveUpdates.watchFile(fileId);
}

/** Moves local files, with their projects, into the account: all of them, or none. */
export function uploadLocalFiles(
  context: ActionContext,
  fileIds: readonly string[],
): Result {
  const { repository, undoWindow } = context;
  const ownerId = getUserId(repository);
  if (ownerId === null) {
    return createRefusal('signInRequired');
  }
  const ownFiles = listOwnFiles(repository);
  const accountFiles = ownFiles.filter(file => file.ownerId !== null);
  const files = ownFiles.filter(
    file => file.ownerId === null && fileIds.includes(file.id),
  );
  if (accountFiles.length + files.length > LIMITS.fileCount) {
    return createRefusal('fileLimit');
  }
  undoWindow.commitAll();
  for (const file of files) {
    const entries = listFileEntries(repository, file.id);
    repository.files.update(file.id, { ownerId });
    uploadProject(context, file.projectId);
    enqueueFileCreation(context, file, entries);
  }
  return SUCCESS;
}
