import { useEffect } from 'react';
import { useLatestCallback } from './useLatestCallback';
import { useServices } from './useServices';

/** Calls `flush` when the app goes to the background and when the component unmounts. */
export function useFlushOnExit(flush: () => void): void {
  const { appLifecycle } = useServices();
  const flushLatest = useLatestCallback(flush);
  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe(isForeground => {
      if (!isForeground) {
        flushLatest();
      }
    });
    return () => {
      unsubscribe();
      flushLatest();
    };
  }, [appLifecycle, flushLatest]);
}
