export const CODE_LENGTH = 6;

/** Extracts a whole or partial code from typed or pasted text. */
export type CodeParser = (text: string) => string;

/**
 * Returns the code after the input's text changed from `previousCode` to
 * `text`. Pasting a whole code, or typing after a full one, starts again.
 */
export function applyCodeInput(
  previousCode: string,
  text: string,
  parseCode: CodeParser,
): string {
  const appendedCode = text.startsWith(previousCode)
    ? parseCode(text.slice(previousCode.length))
    : '';
  const isReplacement =
    appendedCode.length === CODE_LENGTH ||
    (appendedCode !== '' && previousCode.length === CODE_LENGTH);
  return isReplacement ? appendedCode : parseCode(text);
}
