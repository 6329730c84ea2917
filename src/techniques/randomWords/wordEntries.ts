import type { Entry } from '../../domain/types';

type Word = Pick<Entry, 'text'>;

/** Ignores case and surrounding white space. */
export function findWord<Item extends Word>(
  words: readonly Item[],
  text: string,
): Item | undefined {
  const searchText = text.trim().toLowerCase();
  return words.find(word => word.text.toLowerCase() === searchText);
}

/** The items of `candidates` that repeat neither each other nor `existingWords`. */
export function filterNewWords<Item extends Word>(
  candidates: readonly Item[],
  existingWords: readonly Word[] = [],
): Item[] {
  const allWords = [...existingWords, ...candidates];
  return candidates.filter(word => findWord(allWords, word.text) === word);
}

export function describeDuplicateWord(text: string): string {
  return `You already have “${text.trim()}”.`;
}
