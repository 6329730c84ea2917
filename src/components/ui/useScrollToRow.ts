import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import type { ScrollAlignment } from './useScrollIntoView';

interface VirtualizedRows {
  findMountedRow: (rowKey: string) => View | undefined;
  /** Scrolls by estimate, so that the list mounts the row. */
  scrollTowardsRow: (rowKey: string) => void;
  scrollIntoView: (view: View, alignment?: ScrollAlignment) => void;
}

const RETRY_DELAY_MS = 20;
const MAX_ATTEMPT_COUNT = 200;

/** Scrolls to a row of a virtualized list, waiting until the list has mounted it. */
export function useScrollToRow(
  rows: VirtualizedRows,
): (rowKey: string, alignment?: ScrollAlignment) => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const attemptScroll = useLatestCallback(
    (rowKey: string, alignment?: ScrollAlignment): boolean => {
      const view = rows.findMountedRow(rowKey);
      if (view) {
        rows.scrollIntoView(view, alignment);
      } else {
        rows.scrollTowardsRow(rowKey);
      }
      return view !== undefined;
    },
  );

  return useLatestCallback((rowKey: string, alignment?: ScrollAlignment) => {
    function scheduleAttempt(attemptCount: number): void {
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(() => {
        const isDone = attemptScroll(rowKey, alignment);
        if (!isDone && attemptCount < MAX_ATTEMPT_COUNT) {
          scheduleAttempt(attemptCount + 1);
        }
      }, RETRY_DELAY_MS);
    }
    scheduleAttempt(1);
  });
}
