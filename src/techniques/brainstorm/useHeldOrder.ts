import { useEffect, useMemo, useRef, useState } from 'react';
import { useLatestCallback } from '../../hooks/useLatestCallback';

interface HeldOrder {
  displayedIds: readonly string[];
  holdOrder: () => void;
  releaseOrder: () => void;
}

const HOLD_DURATION_MS = 1_500;

/** Delays re-sorting after a touch, so that no row moves from under a finger. */
export function useHeldOrder(sortedIds: readonly string[]): HeldOrder {
  // A ref, because a hold changes nothing on screen and must not render the list.
  const heldIdsRef = useRef<readonly string[] | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [, setReleaseCount] = useState(0);
  const heldIds = heldIdsRef.current;

  const displayedIds = useMemo(() => {
    if (!heldIds || heldIds === sortedIds) {
      return sortedIds;
    }
    return [
      ...heldIds.filter(id => sortedIds.includes(id)),
      ...sortedIds.filter(id => !heldIds.includes(id)),
    ];
  }, [heldIds, sortedIds]);

  const releaseOrder = useLatestCallback(() => {
    heldIdsRef.current = null;
    if (displayedIds !== sortedIds) {
      setReleaseCount(count => count + 1);
    }
  });
  const holdOrder = useLatestCallback(() => {
    heldIdsRef.current = displayedIds;
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(releaseOrder, HOLD_DURATION_MS);
  });
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return { displayedIds, holdOrder, releaseOrder };
}
