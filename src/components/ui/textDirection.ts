import type { TextStyle } from 'react-native';

const RIGHT_TO_LEFT_LETTERS =
  '\\u05D0-\\u05F2\\u0620-\\u064A\\u066E-\\u06D3\\u06FA-\\u08C9\\uFB1D-\\uFDFF\\uFE70-\\uFEFC';
const LEFT_TO_RIGHT_LETTERS =
  'A-Za-z\\u00C0-\\u058F\\u0900-\\u1FFF\\u3040-\\uD7FF';
const FIRST_LETTER_PATTERN = new RegExp(
  `([${RIGHT_TO_LEFT_LETTERS}])|[${LEFT_TO_RIGHT_LETTERS}]`,
);

const rightToLeftStyle: TextStyle = {
  writingDirection: 'rtl',
  textAlign: 'right',
};

/**
 * React Native aligns text by the app's language. This style aligns it by the
 * script of its first letter instead.
 */
export function getDirectionStyle(text: string): TextStyle | undefined {
  return FIRST_LETTER_PATTERN.exec(text)?.[1] ? rightToLeftStyle : undefined;
}
