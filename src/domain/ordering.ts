import type { Entry } from './types';

type Ordered = Pick<Entry, 'id' | 'order'>;

/** Far above the precision of a double at the magnitudes that a list reaches. */
const MIN_ORDER_GAP = 1e-6;

export function compareByOrder(first: Ordered, second: Ordered): number {
  if (first.order !== second.order) {
    return first.order - second.order;
  }
  return first.id < second.id ? -1 : Number(first.id > second.id);
}

/** Highest score first, ties in list order. */
export function sortByScore(entries: readonly Entry[]): Entry[] {
  return [...entries].sort(
    (first, second) =>
      second.score - first.score || compareByOrder(first, second),
  );
}

export function getNextOrder(rows: readonly Ordered[]): number {
  return Math.floor(Math.max(0, ...rows.map(row => row.order))) + 1;
}

/**
 * Returns the orders that put `movedId` at `targetIndex` of the sorted
 * `siblings`: one midpoint, or the whole list renumbered if the gap is too small.
 */
export function computeMove(
  siblings: readonly Ordered[],
  movedId: string,
  targetIndex: number,
): Ordered[] {
  const others = siblings.filter(row => row.id !== movedId);
  const index = Math.max(0, Math.min(targetIndex, others.length));
  if (siblings[index]?.id === movedId) {
    return [];
  }
  const before = others[index - 1];
  const after = others[index];
  if (!after) {
    return [{ id: movedId, order: getNextOrder(others) }];
  }
  if (!before) {
    return [{ id: movedId, order: after.order - 1 }];
  }
  if (after.order - before.order >= MIN_ORDER_GAP) {
    return [{ id: movedId, order: (before.order + after.order) / 2 }];
  }
  const ids = others.map(row => row.id);
  ids.splice(index, 0, movedId);
  return ids.map((id, position) => ({ id, order: position + 1 }));
}
