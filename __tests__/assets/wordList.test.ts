import { readFileSync } from 'node:fs';

import wordList from '../../src/assets/wordList.json';

function findListedWords(words: string[]) {
  const listedWords = new Set(wordList);
  return words.filter(word => listedWords.has(word));
}

describe('the word list', () => {
  it('holds about 3,000 words', () => {
    expect(wordList.length).toBeGreaterThan(2800);
    expect(wordList.length).toBeLessThan(3200);
  });

  it('is sorted and has no duplicate', () => {
    expect(wordList).toEqual([...new Set(wordList)].sort());
  });

  it('holds only words of 3 to 12 lower-case letters', () => {
    expect(wordList.filter(word => !/^[a-z]{3,12}$/.test(word))).toEqual([]);
  });

  it('has a word for every initial letter', () => {
    expect(new Set(wordList.map(word => word[0])).size).toBe(26);
  });

  it('holds common concrete nouns and verbs', () => {
    const expectedWords = ['anchor', 'bridge', 'climb', 'fold', 'lantern'];

    expect(findListedWords(expectedWords)).toEqual(expectedWords);
  });

  it('holds no plural of another listed word', () => {
    const plurals = wordList
      .filter(word => !word.endsWith('s'))
      .map(word => `${word}s`);

    expect(findListedWords(plurals)).toEqual([]);
  });

  it('holds no name or abbreviation', () => {
    expect(findListedWords(['john', 'paris', 'dna', 'etc'])).toEqual([]);
  });

  it('holds no word from the exclusions file', () => {
    const exclusions = readFileSync(
      'scripts/buildWordList/exclusions.txt',
      'utf8',
    )
      .replace(/^#.*$/gm, '')
      .split(/\s+/);

    expect(findListedWords(exclusions)).toEqual([]);
  });
});
