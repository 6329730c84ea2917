import fc from 'fast-check';
import { foldText } from '../../../src/domain/foldText';
import {
  createSnippet,
  matchesTerms,
  parseQuery,
  splitByMatches,
} from '../../../src/features/search/textMatching';

function listHighlights(text: string, query: string) {
  return splitByMatches(text, parseQuery(query))
    .filter(segment => segment.isMatch)
    .map(segment => segment.text);
}

describe('matchesTerms', () => {
  test.each([
    ['Café names', 'CAFE'],
    ['Cafe names', 'café'],
    ['Café names', '  names   caf '],
    ['Straße', 'strasse'],
    ['İstanbul', 'istanbul'],
    ['ΟΔΟΣ', 'οδός'],
    ['Don’t stop', "don't"],
    ['ＡＢＣ', 'abc'],
    ['قَهْوَة', 'قهوة'],
    ['카페 咖啡 😀', '카페 😀'],
    ['Costs (a+b)*', '(a+b)*'],
  ])('finds in "%s" the query "%s"', (text, query) => {
    expect(matchesTerms(foldText(text), parseQuery(query))).toBe(true);
  });

  test.each([
    ['Café names', 'cafe menu'],
    ['Café names', '.*'],
    ['かき', 'がき'],
  ])('does not find in "%s" the query "%s"', (text, query) => {
    expect(matchesTerms(foldText(text), parseQuery(query))).toBe(false);
  });
});

describe('splitByMatches', () => {
  test.each([
    ['Café or cafe', 'CAFE', ['Café', 'cafe']],
    ['Cafe\u0301 names', 'cafe', ['Cafe\u0301']],
    ['Große Straße', 'strasse', ['Straße']],
    ['😀😀 warm window', 'window warm', ['warm', 'window']],
    ['Sparkfold', 'spark arkf', ['Sparkf']],
  ])('marks in "%s" the query "%s"', (text, query, expectedHighlights) => {
    expect(listHighlights(text, query)).toEqual(expectedHighlights);
  });

  test('keeps every character of the text', () => {
    const anyText = fc.string({ unit: 'binary' });
    const property = fc.property(anyText, anyText, (text, query) => {
      const segments = splitByMatches(text + query, parseQuery(query));

      expect(segments.map(segment => segment.text).join('')).toBe(text + query);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('createSnippet', () => {
  test('keeps a short text whole', () => {
    expect(createSnippet('The slow\ntrain', ['train'])).toBe('The slow train');
  });

  test('starts at a word shortly before a distant match', () => {
    const text = `${'filler '.repeat(100)}lantern ${'filler '.repeat(100)}`;

    expect(createSnippet(text, ['lantern'])).toMatch(
      /^…(filler ){4}lantern .{100,200}…$/,
    );
  });
});
