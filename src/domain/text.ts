const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const PAIR_OR_UNSTORABLE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\uD800-\uDFFF]/g;
// eslint-disable-next-line no-control-regex -- The server counts these as white space too.
const NON_BLANK_CHARACTER = /[^\s\x1c-\x1f\x85]/;
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
// An ASCII marker needs white space after it, so "3.5 inch" and "-5 °C" stay whole.
const LIST_MARKER =
  /^(?:[•◦▪‣●○■·]\s*|(?:[-*+–—]|\(?\d{1,3}[.)])(?:\s+|$))(?:\[[ xX]\]\s+)?/;
// toLocaleString() builds a formatter on every call, which is slow on Hermes.
const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** `text` must have no unpaired surrogate. */
export function countUtf8Bytes(text: string): number {
  return encodeURI(text).replace(/%../g, '%').length;
}

/** Removes NUL and unpaired surrogates, which the server can't store. */
export function sanitizeText(text: string): string {
  return text.replace(PAIR_OR_UNSTORABLE, match =>
    match.length === 2 ? match : '',
  );
}

export function isBlank(text: string): boolean {
  return !NON_BLANK_CHARACTER.test(text);
}

/** The stored form of an entry or a problem. */
export function normalizeText(text: string): string {
  return sanitizeText(text).trim();
}

/** The stored form of a title or a display name. */
export function normalizeSingleLine(text: string): string {
  return splitLines(sanitizeText(text)).join(' ');
}

/** Shortens `text` to `maxLength` code points, the last of which is an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) {
    return text;
  }
  const prefix = codePoints.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}

function splitLines(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map(line => line.trim())
    .filter(line => !isBlank(line));
}

/** Returns one item a line, without list markers. A single line is kept as typed. */
export function splitPastedList(text: string): string[] {
  const lines = splitLines(sanitizeText(text));
  if (lines.length === 1) {
    return lines;
  }
  return lines
    .map(line => line.replace(LIST_MARKER, ''))
    .filter(line => !isBlank(line));
}
