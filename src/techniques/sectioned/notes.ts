import type { Entry } from '../../domain/types';
import { filterBySection } from '../common/entryQueries';
import { createExcerpts } from '../common/excerpts';
import { formatEntryText, formatHeading, formatList } from '../common/markdown';
import type { Excerpt } from '../types';
import type { Section } from './types';

export function listNoteExcerpts(
  sections: readonly Section[],
  entries: readonly Entry[],
): Excerpt[] {
  return sections.flatMap(({ id, title }) =>
    createExcerpts(filterBySection(entries, id), () => title),
  );
}

/** A heading and a list for each section that has notes. */
export function formatNotes(
  sections: readonly Section[],
  entries: readonly Entry[],
): string[] {
  return sections.flatMap(({ id, title }) => {
    const notes = filterBySection(entries, id);
    return notes.length === 0
      ? []
      : [formatHeading(2, title), formatList(notes.map(formatEntryText))];
  });
}
