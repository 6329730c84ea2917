/** "A", "A and B", "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatConjunction(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)]
    .filter(part => part !== '')
    .join(' and ');
}
