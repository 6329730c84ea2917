import { useRef } from 'react';
import { useLatestCallback } from './useLatestCallback';

/**
 * Wraps a synchronous `action` that returns whether it succeeded. After one
 * success, further calls (a double tap) are ignored.
 */
export function useSingleSuccess(action: () => boolean): () => void {
  const hasSucceededRef = useRef(false);
  return useLatestCallback(() => {
    hasSucceededRef.current ||= action();
  });
}
