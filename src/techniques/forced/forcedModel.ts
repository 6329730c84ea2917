import { getLinkedIds } from '../../domain/entries';
import type { Entry, NewEntry } from '../../domain/types';
import { filterBySection } from '../common/entryQueries';
import { describeDuplicateWord, findWord } from '../randomWords/wordEntries';

export const MIN_WORD_COUNT = 2;
export const MAX_WORD_COUNT = 6;

export const WORD_LIMIT_MESSAGE = 'That’s all six. Remove one to add another.';

export interface WordPair {
  first: Entry;
  second: Entry;
  /** Usually none or one. Two phones can each add a note for the same pair. */
  links: Entry[];
}

/** Every pair of words, in the order of the words. */
export function listPairs(entries: readonly Entry[]): WordPair[] {
  const words = filterBySection(entries, 'word');
  const links = filterBySection(entries, 'link');
  return words.flatMap((first, index) =>
    words.slice(index + 1).map(second => ({
      first,
      second,
      links: links.filter(link =>
        [first.id, second.id].every(id => getLinkedIds(link).includes(id)),
      ),
    })),
  );
}

export function createWordEntry(text: string): NewEntry {
  return { section: 'word', text };
}

/** Why `text` can't join `words`, or null if it can. */
export function getWordError(
  words: readonly Entry[],
  text: string,
): string | null {
  if (words.length >= MAX_WORD_COUNT) {
    return WORD_LIMIT_MESSAGE;
  }
  return findWord(words, text) ? describeDuplicateWord(text) : null;
}
