import wordList from '../../assets/wordList.json';
import { foldText } from '../../domain/foldText';

/** Returns a number from 0 up to, but excluding, 1. */
type RandomSource = () => number;

export interface GeneratedWord {
  word: string;
  /** The part of `word` that it was picked for. Empty for a word picked at random. */
  matchedText: string;
}

export const GENERATED_WORD_COUNT = 5;

const PREFIX_LENGTH = 2;
const SUBSTRING_LENGTH = 3;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Up to `count` different items, in random order. */
function sampleItems<Item>(
  items: readonly Item[],
  count: number,
  random: RandomSource,
): Item[] {
  const remainingItems = [...items];
  return Array.from({ length: count }).flatMap(() =>
    remainingItems.splice(Math.floor(random() * remainingItems.length), 1),
  );
}

function listSubstrings(text: string): string[] {
  return Array.from(
    { length: Math.max(0, text.length - SUBSTRING_LENGTH + 1) },
    (_, index) => text.slice(index, index + SUBSTRING_LENGTH),
  );
}

function findMatches(seed: string): GeneratedWord[] {
  const prefix = seed.slice(0, PREFIX_LENGTH);
  const seedSubstrings = new Set(listSubstrings(seed));
  return wordList.flatMap(word => {
    const matchedText =
      listSubstrings(word).find(substring => seedSubstrings.has(substring)) ??
      (word.slice(0, PREFIX_LENGTH) === prefix ? prefix : '');
    return matchedText !== '' && word !== seed ? [{ word, matchedText }] : [];
  });
}

export function drawWords(
  count: number,
  excludedWords: readonly string[],
  random: RandomSource = Math.random,
): string[] {
  const candidates = wordList.filter(word => !excludedWords.includes(word));
  return sampleItems(candidates, count, random);
}

/**
 * Words that share the first two letters of `seedText` or contain any three
 * consecutive letters of it. Random words make up a shortfall.
 */
export function generateFromWord(
  seedText: string,
  random: RandomSource = Math.random,
): GeneratedWord[] {
  const seed = foldText(seedText).trim();
  const matches = sampleItems(findMatches(seed), GENERATED_WORD_COUNT, random);
  const randomWords = drawWords(
    GENERATED_WORD_COUNT - matches.length,
    [seed, ...matches.map(({ word }) => word)],
    random,
  );
  return [...matches, ...randomWords.map(word => ({ word, matchedText: '' }))];
}

/** One word for each of five different random letters. */
export function generateFromRandomLetters(
  random: RandomSource = Math.random,
): GeneratedWord[] {
  const letterGroups = ALPHABET.map(letter => ({
    letter,
    words: wordList.filter(word => word.startsWith(letter)),
  }));
  // A letter with very few words, such as x, would keep returning the same one.
  const usableGroups = letterGroups.filter(
    ({ words }) => words.length >= GENERATED_WORD_COUNT,
  );
  return sampleItems(usableGroups, GENERATED_WORD_COUNT, random).flatMap(
    ({ letter, words }) =>
      sampleItems(words, 1, random).map(word => ({
        word,
        matchedText: letter,
      })),
  );
}
