import type {
  ApiEntry,
  EntryBatchResult,
  EntryWrite,
  EntryWriteResult,
} from '../../../src/api/types';
import { isWaitingForAnotherWriter } from '../../../src/domain/access';
import { LIMITS } from '../../../src/domain/limits';
import { compareByOrder } from '../../../src/domain/ordering';
import { TECHNIQUE_RULES } from '../../../src/domain/techniqueRules';
import { findRunningRound, getAuthorizedFile, isEntryVisible } from '../access';
import { clampToPresent, formatTime, type CallerContext } from '../context';
import { RequestError, requireField } from '../errors';
import { acceptInvitation } from '../live';
import { batchSchema, entrySchema, parseInput } from '../requestSchemas';
import type { EntryRow, FileRow } from '../state';
import { recordEntryChange } from './entryEvents';
import { validateSectionAndLinks, validateTextLength } from './entryRules';

export function putEntry(
  caller: CallerContext,
  { fileId, entryId }: { fileId: string; entryId: string },
  body: unknown,
): EntryWriteResult {
  const write = parseInput(entrySchema, body);
  const file = getAuthorizedFile(caller, fileId, 'write');
  const { applied, row } = applyWrite(caller, file, entryId, write);
  if (applied) {
    acceptInvitation(caller, file);
    recordEntryChange(caller, file, 'entry.upsert', [row]);
  }
  return { applied, entry: row.entry, revision: file.revision };
}

export function putEntryBatch(
  caller: CallerContext,
  { fileId }: { fileId: string },
  body: unknown,
): EntryBatchResult {
  const items = parseInput(batchSchema, body).entries;
  const file = getAuthorizedFile(caller, fileId, 'write');
  const changedRows = new Set<EntryRow>();
  const results = items.map(({ id, ...item }) => {
    try {
      const { applied, row } = applyWrite(
        caller,
        file,
        id,
        parseInput(entrySchema, item),
      );
      if (applied) {
        changedRows.add(row);
      }
      return { id, applied, entry: row.entry };
    } catch (error) {
      if (error instanceof RequestError) {
        return { id, error: error.body };
      }
      throw error;
    }
  });
  if (changedRows.size > 0) {
    acceptInvitation(caller, file);
    recordEntryChange(caller, file, 'entry.upsert', [...changedRows]);
  }
  return { revision: file.revision, results };
}

function applyWrite(
  caller: CallerContext,
  file: FileRow,
  entryId: string,
  write: EntryWrite,
): { applied: boolean; row: EntryRow } {
  validateTextLength(file, write);
  if (entryId in file.tombstoneById) {
    throw new RequestError('entry_deleted');
  }
  const row = file.entryRowById[entryId];
  if (!row) {
    return { applied: true, row: createEntry(caller, file, entryId, write) };
  }
  if (!isEntryVisible(caller, file, row, caller.user.id)) {
    throw new RequestError('not_found');
  }
  const applied = !isStale(write, row.entry);
  if (applied) {
    row.entry = updateEntry(caller, file, row.entry, write);
  }
  return { applied, row };
}

function isStale(
  { baseUpdatedAt, updatedAt }: EntryWrite,
  stored: ApiEntry,
): boolean {
  const hasStaleBase =
    baseUpdatedAt !== undefined && baseUpdatedAt !== stored.updatedAt;
  return hasStaleBase || Date.parse(updatedAt) <= Date.parse(stored.updatedAt);
}

function createEntry(
  caller: CallerContext,
  file: FileRow,
  entryId: string,
  write: EntryWrite,
): EntryRow {
  const text = requireField('text', write.text);
  validateSectionAndLinks(caller, file, write);
  const entries = Object.values(file.entryRowById)
    .map(row => row.entry)
    .sort(compareByOrder);
  if (entries.length >= LIMITS.entryCount) {
    throw new RequestError('entry_limit');
  }
  if (isWaitingForAnotherWriter(file, entries, caller.user.id)) {
    throw new RequestError('consecutive_segment');
  }
  const defaults: ApiEntry = {
    id: entryId,
    fileId: file.id,
    authorId: caller.user.id,
    section: write.section ?? null,
    parentId: write.parentId ?? null,
    relatedId: write.relatedId ?? null,
    text,
    score: 0,
    selected: false,
    resolved: false,
    order: (entries.at(-1)?.order ?? 0) + 1,
    sourceFileTitle: null,
    createdAt: clampToPresent(caller, write.createdAt),
    updatedAt: clampToPresent(caller, write.updatedAt),
  };
  const row = {
    entry: mergeMutableFields(file, defaults, write),
    roundId: findRunningRound(caller, file)?.id ?? null,
  };
  file.entryRowById[entryId] = row;
  return row;
}

function updateEntry(
  caller: CallerContext,
  file: FileRow,
  stored: ApiEntry,
  write: EntryWrite,
): ApiEntry {
  const writeTime = Date.parse(clampToPresent(caller, write.updatedAt));
  return {
    ...mergeMutableFields(file, stored, write),
    // Text written into an entry that account deletion erased belongs to its new writer.
    authorId: stored.authorId ?? (write.text ? caller.user.id : null),
    updatedAt: formatTime(
      Math.max(writeTime, Date.parse(stored.updatedAt) + 1),
    ),
  };
}

function mergeMutableFields(
  file: FileRow,
  entry: ApiEntry,
  write: EntryWrite,
): ApiEntry {
  const { text, score, selected, resolved, order, sourceFileTitle } = {
    ...entry,
    ...write,
  };
  // The server orders turn-based entries, because `order` decides whose turn it is.
  const isOrderedByServer =
    file.collaborative && TECHNIQUE_RULES[file.technique].hasTurns;
  return {
    ...entry,
    text,
    score,
    selected,
    resolved,
    sourceFileTitle,
    order: isOrderedByServer ? entry.order : order,
  };
}
