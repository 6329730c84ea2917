import {
  normalizeCode,
  validateBody,
  validateEmail,
  validateEntryText,
  validateTitle,
} from '../../src/domain/validation';

describe('validateTitle', () => {
  test('trims, and joins pasted lines', () => {
    expect(validateTitle('  Café\r\nnames ')).toEqual({
      ok: true,
      value: 'Café names',
    });
  });

  test('refuses white space alone', () => {
    expect(validateTitle(' \0 ')).toMatchObject({ reason: 'emptyText' });
  });

  test('accepts 80 emoji', () => {
    expect(validateTitle('😀'.repeat(80)).ok).toBe(true);
  });

  test('says by how much a title is too long', () => {
    expect(validateTitle('a'.repeat(83))).toMatchObject({
      message: 'A title can have 80 characters. This has 3 too many.',
    });
  });
});

describe('validateEntryText', () => {
  test('accepts a segment of 199 letters and an emoji', () => {
    expect(validateEntryText(`${'a'.repeat(199)}😀`, 'corpse').ok).toBe(true);
  });

  test('refuses a segment whose family emoji passes the limit', () => {
    expect(validateEntryText(`${'a'.repeat(199)}👨‍👩‍👧‍👦`, 'corpse')).toMatchObject({
      reason: 'textTooLong',
    });
  });

  test('accepts 2,000 characters in other techniques', () => {
    expect(validateEntryText('a'.repeat(2000), 'brainstorm').ok).toBe(true);
  });
});

describe('validateBody', () => {
  test('keeps leading and trailing white space', () => {
    expect(validateBody(' text\n')).toEqual({ ok: true, value: ' text\n' });
  });

  test('refuses more than 20,000 characters', () => {
    expect(validateBody('a'.repeat(20_001)).ok).toBe(false);
  });
});

describe('validateEmail', () => {
  test('trims and lower-cases', () => {
    expect(validateEmail(' Owner@Example.com ')).toEqual({
      ok: true,
      value: 'owner@example.com',
    });
  });

  test.each(['', 'owner', 'owner@example', 'a b@example.com'])(
    'refuses %j',
    input => {
      expect(validateEmail(input).ok).toBe(false);
    },
  );
});

describe('normalizeCode', () => {
  test.each([
    [' ab3-k9z ', 'AB3K9Z'],
    ['482 913', '482913'],
    ['４８２９１３', '482913'],
  ])('turns %j into %s', (input, expected) => {
    expect(normalizeCode(input)).toBe(expected);
  });
});
