import { canEditEntries, isWaitingForAnotherWriter } from '../../domain/access';
import { buildEntry, getLinkedIds } from '../../domain/entries';
import { LIMITS } from '../../domain/limits';
import {
  compareByOrder,
  computeMove,
  getNextOrder,
} from '../../domain/ordering';
import {
  createRefusal,
  createSuccess,
  SUCCESS,
  type Refusal,
  type Result,
} from '../../domain/result';
import { normalizeText } from '../../domain/text';
import type { EntryFields, IdeaFile, NewEntry } from '../../domain/types';
import { validateEntryText } from '../../domain/validation';
import { getUserId, listFileEntries } from '../../storage/queries';
import {
  editEntry,
  insertEntry,
  markFileUpdated,
} from '../../sync/localWrites';
import { recoverOrphanedTexts, recoverTexts } from '../../sync/recovery';
import type { ActionContext } from './context';
import {
  findDeletableEntry,
  findEditableEntry,
  findEditableFile,
} from './lookups';

export type EntryChanges = Partial<Omit<EntryFields, 'order'>>;

export interface AddEntriesResult {
  /** The inputs from index `entryIds.length` on were not added. */
  entryIds: string[];
  /** Why the first of those was refused, or null if all were added. */
  refusal: Refusal | null;
}

function appendEntry(
  context: ActionContext,
  file: IdeaFile,
  input: NewEntry,
): string {
  const { repository, clock } = context;
  const entry = buildEntry(input, {
    fileId: file.id,
    authorId: file.ownerId === null ? null : getUserId(repository),
    order: getNextOrder(repository.entries.listByFile(file.id)),
    createdAt: clock.getTime(),
  });
  insertEntry(context, entry);
  return entry.id;
}

/** Appends an entry, and returns its id. */
export function addEntry(
  context: ActionContext,
  fileId: string,
  input: NewEntry,
): Result<string> {
  const { repository, undoWindow } = context;
  const file = findEditableFile(context, fileId);
  if (!file.ok) {
    return file;
  }
  const text = validateEntryText(input.text, file.value.technique);
  if (!text.ok) {
    return text;
  }
  const entries = listFileEntries(repository, fileId);
  if (entries.length >= LIMITS.entryCount) {
    return createRefusal('entryLimit');
  }
  if (isWaitingForAnotherWriter(file.value, entries, getUserId(repository))) {
    return createRefusal('consecutiveSegment');
  }
  if (!getLinkedIds(input).every(id => entries.some(row => row.id === id))) {
    return createRefusal('notFound');
  }
  // The server still counts an entry in its Undo window, for the limit and for turns.
  const storedEntries = repository.entries.listByFile(fileId);
  if (
    storedEntries.length >= LIMITS.entryCount ||
    isWaitingForAnotherWriter(
      file.value,
      [...storedEntries].sort(compareByOrder),
      getUserId(repository),
    )
  ) {
    undoWindow.commitHidden(storedEntries);
  }
  return createSuccess(
    appendEntry(context, file.value, { ...input, text: text.value }),
  );
}

/** Appends `inputs` in order, and stops at the first that is refused. */
export function addEntries(
  context: ActionContext,
  fileId: string,
  inputs: readonly NewEntry[],
): AddEntriesResult {
  const entryIds: string[] = [];
  for (const input of inputs) {
    const result = addEntry(context, fileId, input);
    if (!result.ok) {
      return { entryIds, refusal: result };
    }
    entryIds.push(result.value);
  }
  return { entryIds, refusal: null };
}

/** Keeps text that was being typed when its entry, file or permission went away. */
function recoverRefusedEdit(
  context: ActionContext,
  fileId: string,
  entryId: string,
  text: string,
): void {
  const { repository } = context;
  const file = repository.files.get(fileId);
  const entry = repository.entries.get(entryId);
  const lostTexts = [{ source: 'entry', text, entry } as const];
  if (file) {
    const cause = canEditEntries(file) ? 'entryDeleted' : 'readOnly';
    recoverTexts(context, file, cause, lostTexts);
  } else {
    recoverOrphanedTexts(context, fileId, lostTexts);
  }
}

/** `previous.text` is what the edited field last loaded or saved. */
export function updateEntry(
  context: ActionContext,
  fileId: string,
  entryId: string,
  changes: EntryChanges,
  previous: Pick<EntryChanges, 'text'> = {},
): Result {
  const seenText = previous.text && normalizeText(previous.text);
  const inputText = changes.text && normalizeText(changes.text);
  // A field that is saved unchanged must not revert a remote edit.
  const typedText = inputText === seenText ? undefined : inputText;
  const found = findEditableEntry(context, fileId, entryId);
  if (!found.ok) {
    recoverRefusedEdit(context, fileId, entryId, typedText ?? '');
    return found;
  }
  const { file, entry } = found.value;
  if (typedText !== undefined) {
    const validated = validateEntryText(typedText, file.technique);
    if (!validated.ok) {
      return validated;
    }
    const storedText = normalizeText(entry.text);
    if (storedText !== (seenText ?? storedText) && storedText !== typedText) {
      recoverTexts(context, file, 'conflict', [
        { source: 'entry', text: entry.text, entry },
      ]);
    }
  }
  editEntry(context, entry, {
    text: typedText ?? entry.text,
    score: changes.score ?? entry.score,
    selected: changes.selected ?? entry.selected,
    resolved: changes.resolved ?? entry.resolved,
  });
  return SUCCESS;
}

/** Moves an entry to `targetIndex` among the entries with its section and parent. */
export function moveEntry(
  context: ActionContext,
  fileId: string,
  entryId: string,
  targetIndex: number,
): Result {
  const found = findEditableEntry(context, fileId, entryId);
  if (!found.ok) {
    return found;
  }
  const { section, parentId } = found.value.entry;
  const siblings = listFileEntries(context.repository, fileId).filter(
    entry => entry.section === section && entry.parentId === parentId,
  );
  const orders = computeMove(siblings, entryId, targetIndex);
  for (const sibling of siblings) {
    const order = orders.find(({ id }) => id === sibling.id)?.order;
    if (order !== undefined) {
      editEntry(context, sibling, { order });
    }
  }
  return SUCCESS;
}

/** An entry's section is fixed on the server, so the entry is replaced. Returns the new id. */
export function moveEntryToSection(
  context: ActionContext,
  fileId: string,
  entryId: string,
  section: string,
): Result<string> {
  const file = findEditableFile(context, fileId);
  if (!file.ok) {
    return file;
  }
  const entry = findDeletableEntry(context, fileId, entryId);
  if (!entry.ok) {
    return entry;
  }
  if (entry.value.section === section) {
    return createSuccess(entryId);
  }
  context.undoWindow.open(entryId);
  context.undoWindow.commit(entryId);
  return createSuccess(
    appendEntry(context, file.value, { ...entry.value, section }),
  );
}

/** Hides an entry with its children and links, until its Undo window ends. */
export function deleteEntry(
  context: ActionContext,
  fileId: string,
  entryId: string,
): Result {
  const entry = findDeletableEntry(context, fileId, entryId);
  if (!entry.ok) {
    return entry;
  }
  context.undoWindow.open(entryId);
  markFileUpdated(context, fileId);
  return SUCCESS;
}

export function undoDeleteEntry(
  context: ActionContext,
  entryId: string,
): Result {
  return context.undoWindow.undo(entryId);
}
