import type { ApiErrorCode, ApiFile } from '../api/types';
import { canEditEntries, canOpenFile, isOwner } from '../domain/access';
import type { IdeaFile } from '../domain/types';
import { listFileEntries, purgeFile } from '../storage/queries';
import type { LocalContext } from './context';
import { insertFileCopy } from './localWrites';
import { getPendingFields } from './outbox';
import {
  listDraftTexts,
  listFieldTexts,
  listPendingTexts,
  storeRecoveredTexts,
} from './recovery';
import { applyRemoteFile } from './remoteFiles';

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

function removeGoneFile(
  context: LocalContext,
  file: IdeaFile,
  cause: 'deleted' | 'removed',
): void {
  if (file.deletedAt !== null) {
    removeFile(context, file.id);
    return;
  }
  context.emitNotice({
    type: 'fileGone',
    cause,
    fileId: file.id,
    fileTitle: file.title,
    hasRecoveredText: removeFileKeepingText(context, file),
  });
}

/** Keeps only the Home row and the drafts of a file that an editor can't open. */
function applyCollaborationOff(
  context: LocalContext,
  fileId: string,
  listedFile: ApiFile | undefined,
): void {
  const { repository } = context;
  const file = repository.files.get(fileId);
  if (file && canOpenFile(file)) {
    const texts = listPendingTexts(
      context,
      listFileEntries(repository, fileId),
    );
    context.emitNotice({
      type: 'accessEnded',
      cause: 'collaborationOff',
      fileId,
      fileTitle: file.title,
      hasRecoveredText: storeRecoveredTexts(
        context,
        file,
        'collaborationOff',
        texts,
      ),
    });
  }
  repository.outbox.deleteByFile(fileId);
  repository.entries.deleteByFile(fileId);
  repository.rounds.deleteByFile(fileId);
  if (listedFile && listedFile.revision > (file?.revision ?? 0)) {
    applyRemoteFile(context, listedFile, listedFile.revision);
  }
  repository.files.update(fileId, { role: 'editor', collaborative: false });
}

const ACCESS_LOSS_CODES: readonly ApiErrorCode[] = [
  'collaboration_off',
  'file_deleted',
  'no_access',
  'not_found',
];

export function isAccessLoss(code: ApiErrorCode): boolean {
  return ACCESS_LOSS_CODES.includes(code);
}

/** `listedFile` is the file's row in the latest `GET /files`, if it had one. */
export function applyAccessLoss(
  context: LocalContext,
  fileId: string,
  code: ApiErrorCode,
  listedFile?: ApiFile,
): void {
  const file = context.repository.files.get(fileId);
  if (code === 'collaboration_off') {
    applyCollaborationOff(context, fileId, listedFile);
  } else if (file && code === 'file_deleted') {
    removeGoneFile(context, file, 'deleted');
  } else if (file && isOwner(file)) {
    removeRolledBackFile(context, file);
  } else if (file) {
    removeGoneFile(context, file, 'removed');
  }
}
