import { isOwner } from '../../domain/access';
import { LIMITS } from '../../domain/limits';
import { createRefusal, SUCCESS, type Result } from '../../domain/result';
import { listOwnFiles } from '../../storage/queries';
import type { ActionContext } from './context';

/** Checks that `fileCount` more files fit, ending the Undo of deleted files if they need the room. */
export function reserveFileSlots(
  { repository, undoWindow }: ActionContext,
  fileCount: number,
): Result {
  if (
    fileCount > 0 &&
    listOwnFiles(repository).length + fileCount > LIMITS.fileCount
  ) {
    return createRefusal('fileLimit');
  }
  const storedFiles = repository.files.listAll().filter(isOwner);
  if (storedFiles.length + fileCount > LIMITS.fileCount) {
    undoWindow.commitHidden(storedFiles);
  }
  return SUCCESS;
}
