import { countCodePoints, isBlank } from '../../domain/text';

const SENTENCE_END = /[.!?…。！？؟]/;
const WHITE_SPACE = /\s/;

/** The index after the last sentence, or else word, that ends in the second half of `codePoints`. */
function findBreakIndex(codePoints: readonly string[]): number {
  let wordBreakIndex: number | undefined;
  for (
    let index = codePoints.length - 1;
    index > codePoints.length / 2;
    index--
  ) {
    const character = codePoints[index] ?? '';
    if (WHITE_SPACE.test(character)) {
      if (SENTENCE_END.test(codePoints[index - 1] ?? '')) {
        return index;
      }
      wordBreakIndex ??= index;
    }
  }
  return wordBreakIndex ?? codePoints.length;
}

/** Splits `text` into parts of at most `maxLength` code points. Only white space at a break is dropped. */
export function splitLongText(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  let remainder = text;
  while (countCodePoints(remainder) > maxLength) {
    const codePoints = Array.from(remainder).slice(0, maxLength);
    const part = codePoints.slice(0, findBreakIndex(codePoints)).join('');
    parts.push(part.trimEnd());
    remainder = remainder.slice(part.length).trimStart();
  }
  return [...parts, remainder].filter(part => !isBlank(part));
}
