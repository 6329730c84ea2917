import { isOwner } from '../../domain/access';
import type { FileSource } from '../../domain/copies';
import { LIMITS } from '../../domain/limits';
import {
  createRefusal,
  createSuccess,
  SUCCESS,
  type Result,
} from '../../domain/result';
import { truncateText } from '../../domain/text';
import { resolveTextEdit } from '../../domain/textEdits';
import { validateFileSource, type FileText } from '../../domain/validation';
import { getUserId, listFileEntries } from '../../storage/queries';
import { editFile, insertFileCopy } from '../../sync/localWrites';
import {
  listFieldTexts,
  recoverOrphanedTexts,
  recoverTexts,
} from '../../sync/recovery';
import type { ActionContext } from './context';
import { reserveFileSlots } from './fileSlots';
import { findOwnFile, findReadableFile } from './lookups';

const COPY_SUFFIX = ' (copy)';

function insertOwnFile(
  context: ActionContext,
  source: FileSource,
): Result<string> {
  const { repository } = context;
  const slots = reserveFileSlots(context, 1);
  if (!slots.ok) {
    return slots;
  }
  const projectId = repository.projects.get(source.projectId ?? '')?.id ?? null;
  const file = insertFileCopy(
    context,
    { ...source, projectId },
    getUserId(repository),
  );
  return createSuccess(file.id);
}

/** Creates a file with its entries, or nothing. Returns the new file's id. */
export function createFile(
  context: ActionContext,
  input: FileSource,
): Result<string> {
  const source = validateFileSource(input);
  return source.ok ? insertOwnFile(context, source.value) : source;
}

/** Copies every entry, also of a file that offline edits took over the entry limit. */
export function duplicateFile(
  context: ActionContext,
  fileId: string,
): Result<string> {
  const found = findReadableFile(context, fileId);
  if (!found.ok) {
    return found;
  }
  const file = found.value;
  const maxLength = LIMITS.titleLength - COPY_SUFFIX.length;
  return insertOwnFile(context, {
    ...file,
    title: truncateText(file.title, maxLength) + COPY_SUFFIX,
    createdAt: undefined,
    entries: listFileEntries(context.repository, fileId),
  });
}

/** `previous` holds what each edited field last loaded or saved. */
export function updateFile(
  context: ActionContext,
  fileId: string,
  changes: Partial<FileText>,
  previous: Partial<FileText> = {},
): Result {
  const file = context.repository.files.get(fileId);
  const edit = resolveTextEdit(file ?? {}, changes, previous);
  if (!edit.ok) {
    return edit;
  }
  const { fields, unseenTexts } = edit.value;
  if (!file) {
    recoverOrphanedTexts(context, fileId, listFieldTexts(fields));
    return createRefusal('notFound');
  }
  if (!isOwner(file)) {
    return createRefusal('notOwner');
  }
  recoverTexts(context, file, 'conflict', listFieldTexts(unseenTexts));
  editFile(context, file, fields);
  return SUCCESS;
}

export function deleteFile(context: ActionContext, fileId: string): Result {
  const file = findOwnFile(context, fileId);
  if (!file.ok) {
    return file;
  }
  context.undoWindow.open(fileId);
  return SUCCESS;
}

export function undoDeleteFile(context: ActionContext, fileId: string): Result {
  return context.undoWindow.undo(fileId);
}
