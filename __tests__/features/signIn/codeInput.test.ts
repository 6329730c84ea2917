import { applyCodeInput } from '../../../src/features/signIn/codeInput';
import { parseSignInCode } from '../../../src/features/signIn/signInCodes';

test.each([
  ['482 913', '482913'],
  ['４８２９１３', '482913'],
  ['٤٨٢۹۱۳', '482913'],
  ['For 10 minutes, your code is 482913.', '482913'],
  ['48x', '48'],
])('parses the sign-in text %p as %p', (text, expectedCode) => {
  expect(parseSignInCode(text)).toBe(expectedCode);
});

test.each([
  ['typing appends to a partial code', '48', '482', '482'],
  ['deleting shortens a full code', '482913', '48291', '48291'],
  ['pasting a whole code replaces a partial one', '11', '11482 913', '482913'],
  ['typing after a full code starts again', '482913', '4829137', '7'],
  ['a space after a full code is ignored', '482913', '482913 ', '482913'],
])('%s', (_name, previousCode, text, expectedCode) => {
  expect(applyCodeInput(previousCode, text, parseSignInCode)).toBe(
    expectedCode,
  );
});
