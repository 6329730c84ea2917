import { canOpenFile, isOwner } from '../../domain/access';
import type { FileSource } from '../../domain/copies';
import { LIMITS } from '../../domain/limits';
import {
  createRefusal,
  createSuccess,
  SUCCESS,
  type Result,
} from '../../domain/result';
import { truncateText } from '../../domain/text';
import {
  FILE_TEXT_FIELDS,
  validateEntryText,
  validateFileText,
  type FileText,
} from '../../domain/validation';
import {
  getUserId,
  getVisibleFile,
  listFileEntries,
  listOwnFiles,
} from '../../storage/queries';
import { editFile, insertFileCopy } from '../../sync/localWrites';
import { recoverTexts, type LostText } from '../../sync/recovery';
import { findOwnFile, type ActionContext } from './context';

const COPY_SUFFIX = ' (copy)';

export function validateFileSource(source: FileSource): Result<FileSource> {
  const fileText = validateFileText(source);
  if (!fileText.ok) {
    return fileText;
  }
  const sourceEntries = source.entries ?? [];
  if (sourceEntries.length > LIMITS.entryCount) {
    return createRefusal('entryLimit');
  }
  const entries = [];
  for (const entry of sourceEntries) {
    const text = validateEntryText(entry.text, source.technique);
    // An erased entry has no text, and is copied only because it has dependents.
    const isErasedParent =
      entry.text === '' &&
      sourceEntries.some(other => entry.id && other.parentId === entry.id);
    if (!text.ok && !isErasedParent) {
      return text;
    }
    entries.push(text.ok ? { ...entry, text: text.value } : entry);
  }
  return createSuccess({ ...source, ...fileText.value, entries });
}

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

/** Creates a file with its entries, or nothing. Returns the new file's id. */
export function createFile(
  context: ActionContext,
  input: FileSource,
): Result<string> {
  const { repository } = context;
  const source = validateFileSource(input);
  if (!source.ok) {
    return source;
  }
  const slots = reserveFileSlots(context, 1);
  if (!slots.ok) {
    return slots;
  }
  const projectId = repository.projects.get(input.projectId ?? '')?.id ?? null;
  const file = insertFileCopy(
    context,
    { ...source.value, projectId },
    getUserId(repository),
  );
  return createSuccess(file.id);
}

export function duplicateFile(
  context: ActionContext,
  fileId: string,
): Result<string> {
  const file = getVisibleFile(context.repository, fileId);
  if (!file) {
    return createRefusal('notFound');
  }
  if (!canOpenFile(file)) {
    return createRefusal('collaborationOff');
  }
  const maxLength = LIMITS.titleLength - COPY_SUFFIX.length;
  return createFile(context, {
    ...file,
    title: truncateText(file.title, maxLength) + COPY_SUFFIX,
    createdAt: undefined,
    entries: listFileEntries(context.repository, fileId),
  });
}

/**
 * Returns the stored texts that an edit replaces unseen: those that differ
 * from what the edited field last loaded or saved.
 */
export function findUnseenTexts(
  stored: Partial<FileText>,
  fields: Partial<FileText>,
  previous: Partial<FileText>,
): LostText[] {
  const normalized = validateFileText(previous);
  const seen = normalized.ok ? normalized.value : previous;
  return FILE_TEXT_FIELDS.flatMap(source => {
    const text = stored[source] ?? '';
    const isUnseen = [fields[source], seen[source]].every(
      other => other !== undefined && other !== text,
    );
    return isUnseen && text !== previous[source] ? [{ source, text }] : [];
  });
}

/** `previous` holds what each edited field last loaded or saved. */
export function updateFile(
  context: ActionContext,
  fileId: string,
  changes: Partial<FileText>,
  previous: Partial<FileText> = {},
): Result {
  const fields = validateFileText(changes);
  if (!fields.ok) {
    return fields;
  }
  const file = context.repository.files.get(fileId);
  if (!file) {
    const typedTexts = FILE_TEXT_FIELDS.filter(
      source => changes[source] !== previous[source],
    ).map(source => ({ source, text: fields.value[source] ?? '' }));
    const ownerId = getUserId(context.repository);
    const origin = { id: fileId, title: '', ownerId };
    recoverTexts(context, origin, 'fileGone', typedTexts);
    return createRefusal('notFound');
  }
  if (!isOwner(file)) {
    return createRefusal('notOwner');
  }
  const unseenTexts = findUnseenTexts(file, fields.value, previous);
  recoverTexts(context, file, 'conflict', unseenTexts);
  editFile(context, file, fields.value);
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
