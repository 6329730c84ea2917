import type { Entry } from '../../domain/types';
import { filterBySection } from '../common/entryQueries';
import type { Section } from './types';

export function getHeadingKey(sectionId: string): string {
  return `heading:${sectionId}`;
}

export function getFooterKey(sectionId: string): string {
  return `footer:${sectionId}`;
}

export function getDraftKey(sectionId: string): string {
  return `note:${sectionId}`;
}

/** For each section: its heading, the ids of its notes, and its footer. */
export function listRowKeys(
  sections: readonly Section[],
  entries: readonly Entry[],
): string[] {
  return sections.flatMap(({ id }) => [
    getHeadingKey(id),
    ...filterBySection(entries, id).map(note => note.id),
    getFooterKey(id),
  ]);
}
