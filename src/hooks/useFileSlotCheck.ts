import { createRefusal, SUCCESS } from '../domain/result';
import { useAppStore } from '../store/hooks';
import { selectFreeFileCount } from '../store/selectors';
import { useLatestCallback } from './useLatestCallback';
import { useRefusalToast } from './useRefusalToast';

/** Returns a function that tells whether another file fits, and shows the limit toast if not. */
export function useFileSlotCheck(): () => boolean {
  const { store } = useAppStore();
  const reportRefusal = useRefusalToast();
  return useLatestCallback(() =>
    reportRefusal(
      selectFreeFileCount(store.getState()) > 0
        ? SUCCESS
        : createRefusal('fileLimit'),
    ),
  );
}
