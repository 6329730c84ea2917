import { createId } from './ids';
import { compareByOrder } from './ordering';
import type { Entry, NewEntry } from './types';

type Links = Pick<Entry, 'parentId' | 'relatedId'>;

export function buildEntry(
  input: NewEntry,
  attributes: Pick<Entry, 'fileId' | 'authorId' | 'order' | 'createdAt'>,
): Entry {
  return {
    ...attributes,
    id: createId(),
    text: input.text,
    section: input.section ?? null,
    parentId: input.parentId ?? null,
    relatedId: input.relatedId ?? null,
    score: input.score ?? 0,
    selected: input.selected ?? false,
    resolved: input.resolved ?? false,
    sourceFileTitle: input.sourceFileTitle ?? null,
    deletedAt: null,
    serverUpdatedAt: null,
  };
}

/** The ids of the entries that `entry` can't exist without. Links are one level deep. */
export function getLinkedIds(entry: Partial<Links>): string[] {
  return [entry.parentId, entry.relatedId].filter(id => typeof id === 'string');
}

/** The entries that are deleted together with `entryId`: its children and links. */
export function findDependents(
  entries: readonly Entry[],
  entryId: string,
): Entry[] {
  return entries.filter(entry => getLinkedIds(entry).includes(entryId));
}

/** Leaves out deleted entries and their dependents, and sorts the rest. */
export function listVisibleEntries(entries: readonly Entry[]): Entry[] {
  const undeleted = entries.filter(entry => entry.deletedAt === null);
  const undeletedIds = new Set(undeleted.map(entry => entry.id));
  return undeleted
    .filter(entry => getLinkedIds(entry).every(id => undeletedIds.has(id)))
    .sort(compareByOrder);
}

/** An entry whose author deleted their account stays, without text, for its children. */
export function isErased(entry: Pick<Entry, 'text'>): boolean {
  return entry.text === '';
}
