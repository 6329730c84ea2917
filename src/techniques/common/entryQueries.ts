import type { Entry } from '../../domain/types';
import type { Excerpt } from '../types';
import { createExcerpts } from './excerpts';

export function filterBySection(
  entries: readonly Entry[],
  sectionId: string,
): Entry[] {
  return entries.filter(entry => entry.section === sectionId);
}

export function filterByParent(
  entries: readonly Entry[],
  parentId: string,
): Entry[] {
  return entries.filter(entry => entry.parentId === parentId);
}

/** The children of `parent`, each with the parent's text as its context. */
export function listChildExcerpts(
  entries: readonly Entry[],
  parent: Entry,
): Excerpt[] {
  return createExcerpts(
    filterByParent(entries, parent.id),
    () => parent.text || undefined,
  );
}

/** Each entry of a section, followed by its children. */
export function listNestedExcerpts(
  entries: readonly Entry[],
  parentSectionId: string,
): Excerpt[] {
  return filterBySection(entries, parentSectionId).flatMap(parent => [
    ...createExcerpts([parent]),
    ...listChildExcerpts(entries, parent),
  ]);
}
