/**
 * Appends a random member of `prompts` that `history` lacks. Once all have been
 * drawn they become available again, but never twice in a row. `history` may
 * also hold members of other decks.
 */
export function appendRandomPrompt(
  history: readonly string[],
  prompts: readonly string[],
  getRandom: () => number = Math.random,
): string[] {
  const isExhausted = prompts.every(prompt => history.includes(prompt));
  const keptHistory = isExhausted
    ? history.filter(prompt => !prompts.includes(prompt))
    : history;
  const lastPrompt = history[history.length - 1];
  const candidates = prompts.filter(
    prompt => prompt !== lastPrompt && !keptHistory.includes(prompt),
  );
  const index = Math.floor(getRandom() * candidates.length);
  return [...keptHistory, ...candidates.slice(index, index + 1)];
}
