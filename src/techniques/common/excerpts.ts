import { isErased } from '../../domain/entries';
import type { Entry } from '../../domain/types';
import type { Excerpt } from '../types';

/** One excerpt for each entry that has text. */
export function createExcerpts(
  entries: readonly Entry[],
  getContext?: (entry: Entry) => string | undefined,
): Excerpt[] {
  return entries
    .filter(entry => !isErased(entry))
    .map(entry => ({
      entryId: entry.id,
      text: entry.text,
      context: getContext?.(entry),
    }));
}
