import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useAppStore } from '../store/hooks';
import type { AppState } from '../store/state';

/** Subscribes only while the screen has focus, so an edit in a covering editor costs it nothing. */
export function useFocusedState(): AppState {
  const { store } = useAppStore();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) =>
      isFocused ? store.subscribe(listener) : () => {},
    [isFocused, store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
