import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useAppStore } from '../store/hooks';
import type { AppState } from '../store/state';

/** Follows the store only while the screen has focus, so an edit in a covering editor costs it nothing. */
export function useFocusedState(): AppState {
  const { store } = useAppStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        navigation.addListener('focus', listener),
        store.subscribe(() => navigation.isFocused() && listener()),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
