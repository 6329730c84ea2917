import {
  canDeleteEntry,
  canEditEntries,
  canOpenFile,
  isOwner,
} from '../../domain/access';
import {
  createRefusal,
  createSuccess,
  type RefusalReason,
  type Result,
} from '../../domain/result';
import type { Entry, IdeaFile } from '../../domain/types';
import { getUserId, getVisibleFile } from '../../storage/queries';
import type { ActionContext } from './context';

function findFile(
  { repository }: ActionContext,
  fileId: string,
  isAllowed: (file: IdeaFile) => boolean,
  refusalReason: RefusalReason,
): Result<IdeaFile> {
  const file = getVisibleFile(repository, fileId);
  if (!file) {
    return createRefusal('notFound');
  }
  return isAllowed(file) ? createSuccess(file) : createRefusal(refusalReason);
}

export function findReadableFile(
  context: ActionContext,
  fileId: string,
): Result<IdeaFile> {
  return findFile(context, fileId, canOpenFile, 'collaborationOff');
}

export function findEditableFile(
  context: ActionContext,
  fileId: string,
): Result<IdeaFile> {
  return findFile(context, fileId, canEditEntries, 'readOnly');
}

export function findOwnFile(
  context: ActionContext,
  fileId: string,
): Result<IdeaFile> {
  return findFile(context, fileId, isOwner, 'notOwner');
}

export function findEditableEntry(
  context: ActionContext,
  fileId: string,
  entryId: string,
): Result<{ file: IdeaFile; entry: Entry }> {
  const file = findEditableFile(context, fileId);
  if (!file.ok) {
    return file;
  }
  const entry = context.repository.entries.get(entryId);
  return entry?.fileId === fileId
    ? createSuccess({ file: file.value, entry })
    : createRefusal('notFound');
}

export function findDeletableEntry(
  context: ActionContext,
  fileId: string,
  entryId: string,
): Result<Entry> {
  const found = findEditableEntry(context, fileId, entryId);
  if (!found.ok) {
    return found;
  }
  const { file, entry } = found.value;
  if (entry.deletedAt !== null) {
    return createRefusal('notFound');
  }
  return canDeleteEntry(file, entry, getUserId(context.repository))
    ? createSuccess(entry)
    : createRefusal('notAuthor');
}
