import { canEditEntries } from '../domain/access';
import type { IdeaFile } from '../domain/types';
import { purgeFile } from '../storage/purge';
import { listFileEntries } from '../storage/queries';
import type { LocalContext } from './context';
import { insertFileCopy } from './localWrites';
import { getPendingFields } from './outbox';
import {
  listDraftTexts,
  listFieldTexts,
  listPendingTexts,
  storeRecoveredTexts,
} from './recovery';

/** Removes a file, and lets files that were parked for lack of room be sent. */
export function removeFile(context: LocalContext, fileId: string): void {
  const { outbox } = context.repository;
  purgeFile(context.repository, fileId);
  outbox
    .listAll()
    .filter(item => item.parkedCause === 'fileLimit')
    .forEach(item => outbox.update(item.id, { parkedCause: null }));
}

/** Removes a file, and returns whether it had pending text or drafts to recover. */
export function removeFileKeepingText(
  context: LocalContext,
  file: IdeaFile,
): boolean {
  const { repository } = context;
  const hasRecoveredText = storeRecoveredTexts(context, file, 'fileGone', [
    ...listFieldTexts(getPendingFields(repository.outbox.get(file.id))),
    ...listPendingTexts(context, listFileEntries(repository, file.id)),
    ...listDraftTexts(repository.drafts.listByFile(file.id)),
  ]);
  removeFile(context, file.id);
  return hasRecoveredText;
}

/** Copies a file to one that no account owns, and returns the copy. */
export function insertLocalCopy(
  context: LocalContext,
  file: IdeaFile,
): IdeaFile {
  const entries = listFileEntries(context.repository, file.id);
  return insertFileCopy(context, { ...file, entries }, null);
}

/** Replaces a file with a local copy, and returns the copy. Its drafts go to Recovered text. */
export function replaceWithLocalFile(
  context: LocalContext,
  file: IdeaFile,
): IdeaFile {
  const copy = insertLocalCopy(context, file);
  const drafts = context.repository.drafts.listByFile(file.id);
  storeRecoveredTexts(context, copy, 'fileGone', listDraftTexts(drafts));
  removeFile(context, file.id);
  return copy;
}

/**
 * Removes a file that the server has lost or rolled back. A file that the user
 * can write in is kept as a local copy first.
 */
export function removeRolledBackFile(
  context: LocalContext,
  file: IdeaFile,
): void {
  if (file.deletedAt !== null) {
    removeFile(context, file.id);
  } else if (canEditEntries(file)) {
    context.emitNotice({
      type: 'keptAsLocalCopy',
      copyId: replaceWithLocalFile(context, file).id,
      fileId: file.id,
      fileTitle: file.title,
    });
  } else if (removeFileKeepingText(context, file)) {
    context.emitNotice({
      type: 'textRecovered',
      cause: 'fileGone',
      fileTitle: file.title,
    });
  }
}
