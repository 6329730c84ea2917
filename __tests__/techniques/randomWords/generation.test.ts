import fc from 'fast-check';
import wordList from '../../../src/assets/wordList.json';
import {
  drawWords,
  generateFromRandomLetters,
  generateFromWord,
  type GeneratedWord,
} from '../../../src/techniques/randomWords/generation';

const RUN_OPTIONS = { seed: 20_270_110, numRuns: 50 };

const randomSourceArbitrary = fc
  .infiniteStream(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }))
  .map(stream => () => stream.next().value);
const seedArbitrary = fc.oneof(
  fc.constantFrom(...wordList),
  fc.stringMatching(/^[a-z]{2,8}$/),
);

function getWords(generatedWords: GeneratedWord[]) {
  return generatedWords.map(({ word }) => word);
}

function expectFiveDistinctListWords(generatedWords: GeneratedWord[]) {
  const words = getWords(generatedWords);
  expect(words).toHaveLength(5);
  expect(wordList.filter(word => words.includes(word))).toHaveLength(5);
}

function matchesSeed(word: string, seed: string) {
  const substrings = [...seed.matchAll(/(?=(...))/g)].map(match => match[1]!);
  return (
    word.startsWith(seed.slice(0, 2)) ||
    substrings.some(substring => word.includes(substring))
  );
}

describe('generateFromWord', () => {
  test('returns five distinct list words for any text', () => {
    fc.assert(
      fc.property(
        fc.oneof(seedArbitrary, fc.string({ unit: 'binary' })),
        randomSourceArbitrary,
        (seed, random) =>
          expectFiveDistinctListWords(generateFromWord(seed, random)),
      ),
      RUN_OPTIONS,
    );
  });

  test.each(['Café', 'a', '', '咖啡', '.*('])(
    'returns five distinct list words for the seed "%s"',
    seed => {
      expectFiveDistinctListWords(generateFromWord(seed));
    },
  );

  test('picks at random only when fewer than five other words match the seed', () => {
    fc.assert(
      fc.property(seedArbitrary, randomSourceArbitrary, (seed, random) => {
        const listMatches = wordList.filter(
          word => word !== seed && matchesSeed(word, seed),
        );

        const words = getWords(generateFromWord(seed, random));

        expect(words.filter(word => matchesSeed(word, seed))).toHaveLength(
          Math.min(5, listMatches.length),
        );
      }),
      RUN_OPTIONS,
    );
  });

  test('never returns the seed', () => {
    const words = getWords(generateFromWord('aardvark', () => 0));

    expect(words).not.toContain('aardvark');
  });

  test('ignores the case, accents and surrounding spaces of the seed', () => {
    const expectedWords = generateFromWord('eclair', () => 0.5);

    expect(generateFromWord(' Éclair ', () => 0.5)).toEqual(expectedWords);
  });

  test('reports a matched text that the word and the seed share', () => {
    fc.assert(
      fc.property(seedArbitrary, randomSourceArbitrary, (seed, random) => {
        for (const { word, matchedText } of generateFromWord(seed, random)) {
          expect(word).toContain(matchedText);
          expect(seed).toContain(matchedText);
        }
      }),
      RUN_OPTIONS,
    );
  });
});

describe('generateFromRandomLetters', () => {
  test('returns five distinct list words', () => {
    fc.assert(
      fc.property(randomSourceArbitrary, random =>
        expectFiveDistinctListWords(generateFromRandomLetters(random)),
      ),
      RUN_OPTIONS,
    );
  });

  test('starts each word with a different drawn letter', () => {
    fc.assert(
      fc.property(randomSourceArbitrary, random => {
        const generatedWords = generateFromRandomLetters(random);

        const letters = generatedWords.map(({ matchedText }) => matchedText);
        expect(generatedWords.map(({ word }) => word[0])).toEqual(letters);
        expect(new Set(letters).size).toBe(5);
      }),
      RUN_OPTIONS,
    );
  });
});

test('drawWords skips the excluded words', () => {
  expect(drawWords(1, wordList.slice(0, 2), () => 0)).toEqual([wordList[2]]);
});
