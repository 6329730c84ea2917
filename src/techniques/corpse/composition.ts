import { formatCount } from '../../components/formatting';
import type { Entry } from '../../domain/types';

const LEADING_PUNCTUATION = /^[,.;:!?)”，。、！？،؟]/;
const TRAILING_HYPHEN = /\S-$/;

/** A space, unless `text` starts with punctuation or finishes a hyphenated word. */
export function getSeparator(
  previousText: string | undefined,
  text: string,
): string {
  const isAttached =
    previousText === undefined ||
    TRAILING_HYPHEN.test(previousText) ||
    LEADING_PUNCTUATION.test(text);
  return isAttached ? '' : ' ';
}

export function joinSegments(segments: readonly Pick<Entry, 'text'>[]): string {
  return segments
    .map(
      ({ text }, index) => getSeparator(segments[index - 1]?.text, text) + text,
    )
    .join('');
}

export function describeFoldedSegments(foldedCount: number): string {
  return `${formatCount(foldedCount, 'segment')} folded away`;
}
