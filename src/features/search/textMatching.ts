import { foldText } from '../../domain/foldText';
import { truncateText } from '../../domain/text';

const SNIPPET_LEAD_LENGTH = 32;
const SNIPPET_LENGTH = 200;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** The distinct folded words of `query`. */
export function parseQuery(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/))].filter(term => term !== '');
}

export function matchesTerms(
  foldedText: string,
  terms: readonly string[],
): boolean {
  return terms.every(term => foldedText.includes(term));
}

/** For each of `characters`, whether it is part of an occurrence of a term. */
function markMatches(
  characters: readonly string[],
  terms: readonly string[],
): boolean[] {
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join('');
  const foldedMarks = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index !== -1) {
      foldedMarks.fill(true, index, index + term.length);
      index = foldedText.indexOf(term, index + term.length);
    }
  }
  let offset = 0;
  return foldedCharacters.map(({ length }) => {
    // A combining accent folds to nothing, and takes the mark of its letter.
    const start = length === 0 ? offset - 1 : offset;
    offset += length;
    return foldedMarks.slice(Math.max(0, start), offset).includes(true);
  });
}

/** Splits `text` into its matches and the text between them. */
export function splitByMatches(
  text: string,
  terms: readonly string[],
): TextSegment[] {
  const characters = Array.from(text);
  const marks = markMatches(characters, terms);
  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = marks[index] === true;
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  });
  return segments;
}

/** A short, single-line part of `text` that has its first match near the start. */
export function createSnippet(text: string, terms: readonly string[]): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const matchIndex = markMatches(characters, terms).indexOf(true);
  if (matchIndex <= SNIPPET_LEAD_LENGTH * 1.5) {
    return truncateText(characters.join(''), SNIPPET_LENGTH);
  }
  const leadIndex = matchIndex - SNIPPET_LEAD_LENGTH;
  const spaceOffset = characters.slice(leadIndex, matchIndex).indexOf(' ');
  const snippet = characters.slice(leadIndex + spaceOffset + 1).join('');
  return `…${truncateText(snippet, SNIPPET_LENGTH)}`;
}
