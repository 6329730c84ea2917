import { isOwner } from '../../domain/access';
import { createRefusal, createSuccess, type Result } from '../../domain/result';
import type { IdeaFile } from '../../domain/types';
import { getVisibleFile } from '../../storage/queries';
import type { LocalContext } from '../../sync/context';
import type { UndoWindow } from '../undoWindow';

export interface ActionContext extends LocalContext {
  undoWindow: UndoWindow;
}

export function findOwnFile(
  { repository }: LocalContext,
  fileId: string,
): Result<IdeaFile> {
  const file = getVisibleFile(repository, fileId);
  if (!file) {
    return createRefusal('notFound');
  }
  return isOwner(file) ? createSuccess(file) : createRefusal('notOwner');
}
