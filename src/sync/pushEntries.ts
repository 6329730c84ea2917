import type {
  ApiErrorCode,
  BatchEntryWrite,
  EntryBatchResult,
} from '../api/types';
import { getLinkedIds } from '../domain/entries';
import { LIMITS } from '../domain/limits';
import type { Entry, IdeaFile, RecoveryCause } from '../domain/types';
import { purgeEntry } from '../storage/purge';
import type { OutboxItem, SentChange } from '../storage/rows';
import { applyAccessLoss, isAccessLoss } from './accessLoss';
import type { SyncContext } from './context';
import type { FileCursor } from './fileCursor';
import { removeRolledBackFile } from './fileRemoval';
import { persistOutbox } from './interruption';
import { acknowledgeSent, markSent, requeueSent, unparkItems } from './outbox';
import { recoverTexts } from './recovery';
import { emitUndoNotice, getParkedCause } from './refusals';
import {
  applyRemoteEntry,
  removeEntry,
  undoEntryChanges,
} from './remoteEntries';
import { isEntryRolledBack } from './rollback';

const UNDO_CAUSE_BY_CODE: Partial<Record<ApiErrorCode, RecoveryCause>> = {
  validation_error: 'refused',
  read_only: 'readOnly',
  consecutive_segment: 'consecutiveSegment',
  entry_deleted: 'entryDeleted',
};

interface EntryRefusal {
  id: string;
  code: ApiErrorCode;
}

function buildEntryWrite(entry: Entry, sent: SentChange): BatchEntryWrite {
  const write = {
    ...sent.fields,
    id: entry.id,
    updatedAt: new Date(sent.requestUpdatedAt).toISOString(),
  };
  if (entry.serverUpdatedAt !== null) {
    const baseUpdatedAt = new Date(entry.serverUpdatedAt).toISOString();
    return { ...write, baseUpdatedAt };
  }
  return {
    ...write,
    baseUpdatedAt: null,
    section: entry.section,
    parentId: entry.parentId,
    relatedId: entry.relatedId,
    sourceFileTitle: entry.sourceFileTitle,
    createdAt: new Date(entry.createdAt).toISOString(),
  };
}

function findUnconfirmedLinkIds(
  { repository }: SyncContext,
  entry: Entry,
): string[] {
  return getLinkedIds(entry).filter(
    id => repository.entries.get(id)?.serverUpdatedAt === null,
  );
}

/** Marks the next batch as sent. An entry waits until the server has, or is getting, its parent. */
export function prepareBatch(
  context: SyncContext,
  items: readonly OutboxItem[],
): BatchEntryWrite[] {
  const writes: BatchEntryWrite[] = [];
  for (const item of items) {
    const entry = context.repository.entries.get(item.id);
    const isReady =
      entry &&
      writes.length < LIMITS.entryCount &&
      findUnconfirmedLinkIds(context, entry).every(id =>
        writes.some(write => write.id === id),
      );
    const sent = isReady && markSent(context, item, entry.serverUpdatedAt);
    if (sent) {
      writes.push(buildEntryWrite(entry, sent));
    }
  }
  return writes;
}

function applyRefusals(
  context: SyncContext,
  cursor: FileCursor,
  file: IdeaFile,
  refusals: readonly EntryRefusal[],
): void {
  for (const { id, code } of refusals) {
    const entry = context.repository.entries.get(id);
    const cause = UNDO_CAUSE_BY_CODE[code];
    if (!entry) {
      continue;
    }
    if (findUnconfirmedLinkIds(context, entry).length > 0) {
      // It was refused only because its parent is parked.
      requeueSent(context, id, null);
    } else if (!cause) {
      requeueSent(context, id, getParkedCause(code));
    } else {
      const lostTexts =
        code === 'entry_deleted'
          ? removeEntry(context, entry)
          : undoEntryChanges(context, id);
      const isRecovered = recoverTexts(context, file, cause, lostTexts);
      if (!isRecovered && entry.deletedAt === null) {
        emitUndoNotice(context, file, cause);
      }
      cursor.requestSnapshot();
    }
  }
}

function applyBatchResult(
  context: SyncContext,
  cursor: FileCursor,
  file: IdeaFile,
  { revision, results }: EntryBatchResult,
): void {
  const isAnyApplied = results.some(row => 'applied' in row && row.applied);
  const expectedRevision = (file.revision ?? 0) + Number(isAnyApplied);
  if (
    revision < expectedRevision ||
    results.some(row => 'entry' in row && isEntryRolledBack(context, row.entry))
  ) {
    removeRolledBackFile(context, file);
    cursor.requestSnapshot();
    return;
  }
  const refusals: EntryRefusal[] = [];
  for (const result of results) {
    if ('error' in result) {
      refusals.push({ id: result.id, code: result.error.code });
      continue;
    }
    if (result.applied) {
      acknowledgeSent(context, result.id);
    }
    applyRemoteEntry(context, result.entry);
    if (context.repository.outbox.get(result.id)?.sent) {
      // Not applied although its base is current: repeating it would change nothing.
      requeueSent(context, result.id, 'refused');
    }
  }
  applyRefusals(context, cursor, file, refusals);
  if (revision === expectedRevision) {
    context.repository.files.update(file.id, { revision });
  }
  cursor.requestSnapshot(revision);
}

export async function pushBatch(
  context: SyncContext,
  cursor: FileCursor,
  writes: BatchEntryWrite[],
): Promise<void> {
  const { repository } = context;
  const { fileId } = cursor;
  await persistOutbox(repository);
  const reply = await context.sendRequest(api =>
    api.putEntryBatch(fileId, writes),
  );
  repository.transact(() => {
    const file = repository.files.get(fileId);
    if (!file) {
      return;
    }
    if (reply.ok) {
      applyBatchResult(context, cursor, file, reply.value);
    } else if (isAccessLoss(reply.error.code)) {
      applyAccessLoss(context, fileId, reply.error.code);
    } else {
      const { code } = reply.error;
      const refusals = writes.map(({ id }) => ({ id, code }));
      applyRefusals(context, cursor, file, refusals);
    }
  });
}

export async function pushEntryDeletion(
  context: SyncContext,
  cursor: FileCursor,
  file: IdeaFile,
  entryId: string,
): Promise<void> {
  const { repository } = context;
  await persistOutbox(repository);
  const reply = await context.sendRequest(api =>
    api.deleteEntry(file.id, entryId),
  );
  repository.transact(() => {
    const entry = repository.entries.get(entryId);
    const code = reply.ok ? undefined : reply.error.code;
    if (!entry) {
      return;
    }
    // A 404 can mean the entry or the file. The snapshot tells which.
    if (code === undefined || code === 'not_found') {
      purgeEntry(repository, entry);
      unparkItems(context, file.id);
      cursor.deletedEntryIds.add(entryId);
    } else if (isAccessLoss(code)) {
      applyAccessLoss(context, file.id, code);
      return;
    } else {
      undoEntryChanges(context, entryId);
      emitUndoNotice(context, file, UNDO_CAUSE_BY_CODE[code] ?? 'refused');
    }
    if (code !== undefined) {
      cursor.requestSnapshot();
    }
  });
}
