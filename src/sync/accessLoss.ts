import type { ApiErrorCode, ApiFile } from '../api/types';
import { canOpenFile, isOwner } from '../domain/access';
import type { IdeaFile } from '../domain/types';
import { listFileEntries } from '../storage/queries';
import type { LocalContext } from './context';
import {
  removeFile,
  removeFileKeepingText,
  removeRolledBackFile,
} from './fileRemoval';
import { listPendingTexts, storeRecoveredTexts } from './recovery';
import { applyRemoteFile } from './remoteFiles';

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
