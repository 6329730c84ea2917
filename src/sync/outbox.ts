import { getLinkedIds } from '../domain/entries';
import type { ParkedCause } from '../domain/syncStatus';
import type {
  Entry,
  EntryFields,
  FileFields,
  IdeaFile,
  Project,
  ProjectFields,
} from '../domain/types';
import type {
  Change,
  FieldValues,
  OutboxItem,
  SentChange,
} from '../storage/rows';
import type { LocalContext } from './context';
import { computeUpdatedAt, reconcile } from './reconcile';

type RowReference = Pick<OutboxItem, 'id' | 'rowType' | 'fileId'>;

export function pickEntryFields(entry: EntryFields): FieldValues {
  const { text, score, selected, resolved, order } = entry;
  return { text, score, selected, resolved, order };
}

export function pickFileFields(file: FileFields): FieldValues {
  const { title, problem, body, projectId } = file;
  return { title, problem, body, projectId };
}

export function pickProjectFields(project: ProjectFields): FieldValues {
  const { title, problem } = project;
  return { title, problem };
}

export function getEntryReference(entry: Entry): RowReference {
  return { id: entry.id, rowType: 'entry', fileId: entry.fileId };
}

export function getFileReference(file: IdeaFile): RowReference {
  return { id: file.id, rowType: 'file', fileId: file.id };
}

export function getProjectReference(project: Project): RowReference {
  return { id: project.id, rowType: 'project', fileId: null };
}

/** Combines two consecutive changes, less the fields that end where they began. */
function mergeChanges(
  older: Change | null,
  newer: Change | null,
): Change | null {
  const fields = { ...older?.fields, ...newer?.fields };
  const previous: Record<string, FieldValues[string]> = {};
  for (const [name, value] of Object.entries(fields)) {
    const oldest = older && name in older.fields ? older : newer;
    const previousValue = oldest?.previous[name];
    if (previousValue === value) {
      delete fields[name];
    } else if (previousValue !== undefined) {
      previous[name] = previousValue;
    }
  }
  const latest = newer ?? older;
  return latest && Object.keys(fields).length > 0
    ? { fields, previous, editedAt: latest.editedAt }
    : null;
}

/** The newest pending value of each field. */
export function getPendingFields(item: OutboxItem | undefined): FieldValues {
  return { ...item?.sent?.fields, ...item?.queued?.fields };
}

/** Stores `item`, or removes it if nothing is left to send. */
function saveOutboxItem({ repository }: LocalContext, item: OutboxItem): void {
  if (item.sent || item.queued || item.isDeletion) {
    repository.outbox.put(item);
  } else {
    repository.outbox.delete(item.id);
  }
}

function getOrBuildItem(
  { repository }: LocalContext,
  reference: RowReference,
): OutboxItem {
  const existing = repository.outbox.get(reference.id);
  if (existing) {
    return existing;
  }
  const sequences = repository.outbox
    .listByFile(reference.fileId)
    .map(item => item.sequence);
  return {
    ...reference,
    sequence: Math.max(0, ...sequences) + 1,
    sent: null,
    queued: null,
    isDeletion: false,
    parkedCause: null,
  };
}

/** Queues the fields in which `fields` differs from `previous`, which is empty for a creation. */
export function enqueueChange(
  context: LocalContext,
  reference: RowReference,
  fields: FieldValues,
  previous: FieldValues = {},
): void {
  const editedAt = context.clock.getTime();
  const change = mergeChanges(null, { fields, previous, editedAt });
  if (change) {
    const item = getOrBuildItem(context, reference);
    const queued = mergeChanges(item.queued, change);
    saveOutboxItem(context, { ...item, queued });
  }
}

export function enqueueDeletion(
  context: LocalContext,
  reference: RowReference,
): void {
  const item = getOrBuildItem(context, reference);
  saveOutboxItem(context, { ...item, isDeletion: true, parkedCause: null });
}

export function cancelDeletion(context: LocalContext, id: string): void {
  const item = context.repository.outbox.get(id);
  if (item) {
    saveOutboxItem(context, { ...item, isDeletion: false });
  }
}

/** Queues the creation of a file and its entries, parents before their dependents. */
export function enqueueFileCreation(
  context: LocalContext,
  file: IdeaFile,
  entries: readonly Entry[],
): void {
  enqueueChange(context, getFileReference(file), pickFileFields(file));
  const parentsFirst = [...entries].sort(
    (first, second) => getLinkedIds(first).length - getLinkedIds(second).length,
  );
  for (const entry of parentsFirst) {
    enqueueChange(context, getEntryReference(entry), pickEntryFields(entry));
  }
}

/** Lets the parked rows of a file, or the parked projects for null, be sent again. */
export function unparkItems(
  { repository }: LocalContext,
  fileId: string | null,
): void {
  for (const { id } of repository.outbox.listByFile(fileId)) {
    repository.outbox.update(id, { parkedCause: null });
  }
}

/** Returns the change to send for `item`: the one already sent, or the queued one, now frozen. */
export function markSent(
  context: LocalContext,
  item: OutboxItem,
  serverUpdatedAt: number | null = null,
): SentChange | null {
  if (item.sent || !item.queued) {
    return item.sent;
  }
  const requestUpdatedAt = computeUpdatedAt(
    item.queued.editedAt,
    context.repository.getSetting('clockOffsetMs'),
    serverUpdatedAt,
  );
  const sent = { ...item.queued, requestUpdatedAt };
  saveOutboxItem(context, { ...item, sent, queued: null });
  return sent;
}

/** Ends the sent change of row `id`, which the server applied. */
export function acknowledgeSent(context: LocalContext, id: string): void {
  const item = context.repository.outbox.get(id);
  if (item) {
    saveOutboxItem(context, { ...item, sent: null });
  }
}

/** Returns the sent change of row `id`, which the server refused, to the queue. */
export function requeueSent(
  context: LocalContext,
  id: string,
  parkedCause: ParkedCause | null,
): void {
  const item = context.repository.outbox.get(id);
  if (item) {
    const queued = mergeChanges(item.sent, item.queued);
    saveOutboxItem(context, {
      ...item,
      sent: null,
      queued,
      parkedCause: item.isDeletion ? null : parkedCause,
    });
  }
}

/** Replaces the changes of `item` with what survives against `remote`. Returns the losing values. */
export function rebaseItem(
  context: LocalContext,
  item: OutboxItem,
  remote: FieldValues,
  isPendingLater: boolean,
): FieldValues {
  const { change, losingValues } = reconcile({
    ...item,
    remote,
    isPendingLater,
  });
  saveOutboxItem(context, { ...item, sent: null, queued: change });
  return item.isDeletion ? {} : losingValues;
}

/** Oldest first. */
export function listUnparkedItems(
  { repository }: LocalContext,
  fileId: string | null,
): OutboxItem[] {
  return repository.outbox
    .listByFile(fileId)
    .filter(item => item.parkedCause === null)
    .sort((first, second) => first.sequence - second.sequence);
}
