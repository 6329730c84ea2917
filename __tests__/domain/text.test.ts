import {
  countCodePoints,
  isBlank,
  sanitizeText,
  splitPastedList,
  truncateText,
} from '../../src/domain/text';

describe('countCodePoints', () => {
  test.each([
    ['', 0],
    ['café', 4],
    ['😀', 1],
    ['👨‍👩‍👧‍👦', 7],
  ])('counts %j as %i', (text, expected) => {
    expect(countCodePoints(text)).toBe(expected);
  });
});

describe('sanitizeText', () => {
  test('removes NUL and unpaired surrogates', () => {
    expect(sanitizeText('a\0b\uD83Dc\uDE00d')).toBe('abcd');
  });

  test('keeps a surrogate pair that follows an unpaired surrogate', () => {
    expect(sanitizeText('\uD83D😀')).toBe('😀');
  });
});

describe('isBlank', () => {
  test.each([' \t\n', '\u00a0\u3000', '\x1c\x85'])('is true for %j', text => {
    expect(isBlank(text)).toBe(true);
  });
});

describe('truncateText', () => {
  test('keeps text that fits', () => {
    expect(truncateText('😀😀😀', 3)).toBe('😀😀😀');
  });

  test('never splits a surrogate pair', () => {
    expect(truncateText('😀😀😀😀', 3)).toBe('😀😀…');
  });
});

describe('splitPastedList', () => {
  test('removes markers, blank lines and CRLF', () => {
    const text = '- One\r\n\r\n• Two\r\n3. Three\r\n(4) Four\n* [x] Five\n-\n';

    expect(splitPastedList(text)).toEqual([
      'One',
      'Two',
      'Three',
      'Four',
      'Five',
    ]);
  });

  test('keeps a number or a sign that belongs to the text', () => {
    expect(splitPastedList('3.5 inch cups\n-5 °C\n1984. A year')).toEqual([
      '3.5 inch cups',
      '-5 °C',
      '1984. A year',
    ]);
  });

  test('keeps a single line as typed', () => {
    expect(splitPastedList(' 1. FC Köln ')).toEqual(['1. FC Köln']);
  });
});
