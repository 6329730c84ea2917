import type { ApiError } from '../api/result';
import type { ApiFile, FileWrite } from '../api/types';
import type { IdeaFile } from '../domain/types';
import { FILE_TEXT_FIELDS } from '../domain/validation';
import type { OutboxItem, SentChange } from '../storage/rows';
import { applyAccessLoss, isAccessLoss } from './accessLoss';
import type { SyncContext } from './context';
import { isFileUnverified } from './databaseEpoch';
import type { FileCursor } from './fileCursor';
import { removeFile, removeRolledBackFile } from './fileRemoval';
import { persistOutbox } from './interruption';
import {
  acknowledgeSent,
  cancelDeletion,
  markSent,
  requeueSent,
} from './outbox';
import { emitUndoNotice, getParkedCause } from './refusals';
import { applyRemoteFile } from './remoteFiles';

function buildFileWrite(
  { repository }: SyncContext,
  file: IdeaFile,
  sent: SentChange,
): FileWrite {
  const write: FileWrite = { ...sent.fields };
  if (FILE_TEXT_FIELDS.some(name => name in sent.fields)) {
    write.baseContentRevision = file.contentRevision;
    write.baseDatabaseEpoch =
      repository.getSetting('databaseEpoch') ?? undefined;
  }
  // Without `technique`, an update can't recreate a file that the server has lost.
  if (file.revision === null) {
    write.technique = file.technique;
    write.createdAt = new Date(file.createdAt).toISOString();
  }
  return write;
}

function applyFileResponse(
  context: SyncContext,
  cursor: FileCursor,
  file: IdeaFile,
  remote: ApiFile,
): void {
  const storedRevision = file.revision ?? 0;
  const hasNewContent = remote.contentRevision > file.contentRevision;
  const expectedRevision = storedRevision + Number(hasNewContent);
  if (remote.revision < expectedRevision) {
    removeRolledBackFile(context, file);
  } else {
    // If new content accounts for the whole step, no entry or member changed with it.
    const revision =
      remote.revision === expectedRevision ? expectedRevision : storedRevision;
    acknowledgeSent(context, file.id);
    applyRemoteFile(context, remote, revision);
  }
  cursor.requestSnapshot(remote.revision);
}

function applyFileError(
  context: SyncContext,
  cursor: FileCursor,
  file: IdeaFile,
  { code }: ApiError,
): void {
  if (isAccessLoss(code)) {
    applyAccessLoss(context, file.id, code);
  } else if (
    code === 'file_conflict' &&
    cursor.conflictBase !== file.contentRevision
  ) {
    // The snapshot has another `contentRevision` or epoch, which ends the sent change.
    cursor.conflictBase = file.contentRevision;
    cursor.requestSnapshot();
  } else {
    requeueSent(context, file.id, getParkedCause(code));
    if (file.revision !== null) {
      cursor.requestSnapshot();
    }
  }
}

export async function pushFileChange(
  context: SyncContext,
  cursor: FileCursor,
  file: IdeaFile,
  item: OutboxItem,
): Promise<void> {
  const { repository } = context;
  const sent = markSent(context, item);
  if (!sent) {
    return;
  }
  await persistOutbox(repository);
  // The epoch changed meanwhile, so `contentRevision` is no valid base until the snapshot.
  if (isFileUnverified(repository, file.id)) {
    return;
  }
  const reply = await context.sendRequest(api =>
    api.putFile(file.id, buildFileWrite(context, file, sent)),
  );
  repository.transact(() => {
    const current = repository.files.get(file.id);
    if (current && reply.ok) {
      applyFileResponse(context, cursor, current, reply.value);
    } else if (current && !reply.ok) {
      applyFileError(context, cursor, current, reply.error);
    }
  });
}

export async function pushFileDeletion(
  context: SyncContext,
  file: IdeaFile,
): Promise<void> {
  const { repository } = context;
  await persistOutbox(repository);
  const reply = await context.sendRequest(api => api.deleteFile(file.id));
  repository.transact(() => {
    if (reply.ok || isAccessLoss(reply.error.code)) {
      removeFile(context, file.id);
      return;
    }
    cancelDeletion(context, file.id);
    repository.files.update(file.id, { deletedAt: null });
    emitUndoNotice(context, file, 'refused');
  });
}
