import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** The phone's time. Renders the caller again every `intervalMs`, and on returning to the foreground. */
export function useCurrentTime(intervalMs: number): number {
  const { clock, appLifecycle } = useServices();
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const countTick = (): void => setTickCount(count => count + 1);
    const timer = setInterval(countTick, intervalMs);
    const unsubscribe = appLifecycle.subscribe(countTick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appLifecycle, intervalMs]);
  return clock.getTime();
}
