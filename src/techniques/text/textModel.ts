import { isBlank } from '../../domain/text';

// Chinese and Japanese have no spaces, so each of their characters counts as a word.
const TOKEN = /[\u3040-\u30FF\u3400-\u9FFF]|[^\s\u3040-\u30FF\u3400-\u9FFF]+/g;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const LINE_BREAK = /[\n\r\u2028\u2029]/;

export function countWords(text: string): number {
  const tokens = text.match(TOKEN) ?? [];
  return tokens.filter(token => LETTER_OR_DIGIT.test(token)).length;
}

/** A phone wraps lines by itself, so every line break starts a paragraph. */
export function splitParagraphs(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map(paragraph => paragraph.trim())
    .filter(paragraph => !isBlank(paragraph));
}
