import { useRef, useState } from 'react';
import { useLatestCallback } from './useLatestCallback';

/** Wraps `action` so that a call made while it is running (a double tap) is ignored. */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): [runAction: (...args: Args) => Promise<void>, isRunning: boolean] {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const runAction = useLatestCallback(async (...args: Args) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  });
  return [runAction, isRunning];
}
