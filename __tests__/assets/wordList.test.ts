import { readFileSync } from 'node:fs';

import wordList from '../../src/assets/wordList.json';

function findListedWords(words: string[]) {
  const listedWords = new Set(wordList);
  return words.filter(word => listedWords.has(word));
}

describe('the word list', () => {
  test('holds about 3,000 words', () => {
    expect(wordList.length).toBeGreaterThan(2800);
    expect(wordList.length).toBeLessThan(3200);
  });

  test('is sorted', () => {
    expect(wordList).toEqual([...wordList].sort());
  });

  test('has no duplicate', () => {
    expect(new Set(wordList).size).toBe(wordList.length);
  });

  test('holds only words of 3 to 12 lower-case letters', () => {
    expect(wordList.filter(word => !/^[a-z]{3,12}$/.test(word))).toEqual([]);
  });

  test('has a word for every initial letter', () => {
    expect(new Set(wordList.map(word => word[0])).size).toBe(26);
  });

  test('holds common concrete nouns and verbs', () => {
    const expectedWords = ['anchor', 'bridge', 'climb', 'fold', 'lantern'];

    expect(findListedWords(expectedWords)).toEqual(expectedWords);
  });

  test('holds no plural of another listed word', () => {
    const plurals = wordList
      .filter(word => !word.endsWith('s'))
      .map(word => `${word}s`);

    expect(findListedWords(plurals)).toEqual([]);
  });

  test('holds no name or abbreviation', () => {
    expect(findListedWords(['john', 'paris', 'dna', 'etc'])).toEqual([]);
  });

  test('holds no word from the exclusions file', () => {
    const exclusions = readFileSync(
      'scripts/buildWordList/exclusions.txt',
      'utf8',
    )
      .replace(/^#.*$/gm, '')
      .split(/\s+/);

    expect(findListedWords(exclusions)).toEqual([]);
  });
});
