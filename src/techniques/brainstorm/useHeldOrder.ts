import { useEffect, useMemo, useState } from 'react';
import { useLatestCallback } from '../../hooks/useLatestCallback';

interface HeldOrder {
  displayedIds: readonly string[];
  holdOrder: () => void;
  releaseOrder: () => void;
}

const HOLD_DURATION_MS = 1_500;

/** Delays re-sorting after a touch, so that no row moves from under a finger. */
export function useHeldOrder(sortedIds: readonly string[]): HeldOrder {
  const [hold, setHold] = useState<{ ids: readonly string[] } | null>(null);
  const heldIds = hold?.ids;

  const displayedIds = useMemo(() => {
    if (!heldIds || heldIds === sortedIds) {
      return sortedIds;
    }
    return [
      ...heldIds.filter(id => sortedIds.includes(id)),
      ...sortedIds.filter(id => !heldIds.includes(id)),
    ];
  }, [heldIds, sortedIds]);

  useEffect(() => {
    if (!hold) {
      return undefined;
    }
    const timer = setTimeout(() => setHold(null), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hold]);

  return {
    displayedIds,
    holdOrder: useLatestCallback(() => setHold({ ids: displayedIds })),
    releaseOrder: useLatestCallback(() => setHold(null)),
  };
}
