import {
  buildJoinLink,
  findJoinCode,
  formatInvitation,
  parseJoinCode,
} from '../../../src/features/sharing/joinCodes';

test.each([
  ' ab3-k9z ',
  'ＡＢ３Ｋ９Ｚ',
  'sparkfold://join/ab3k9z',
  'https://example.com/j/AB3K9Z?from=mail',
  'The code is AB3K9Z, see you there',
])('finds the join code in %p', text => {
  expect(findJoinCode(text)).toBe('AB3K9Z');
});

test.each(['', 'see you there', 'sparkfold://join/AB3K9ZZ'])(
  'finds no join code in %p',
  text => {
    expect(findJoinCode(text)).toBeUndefined();
  },
);

test('an invitation gives its code even if the title resembles one', () => {
  const link = buildJoinLink('https://example.com', 'AB3K9Z');

  expect(findJoinCode(formatInvitation('BUDGET', 'AB3K9Z', link))).toBe(
    'AB3K9Z',
  );
});

test('a partial code is upper-cased and loses its punctuation', () => {
  expect(parseJoinCode('ab.3')).toBe('AB3');
});
