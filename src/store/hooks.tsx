import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Actions, AppStore } from './createAppStore';
import type { AppState } from './state';

const AppStoreContext = createContext<AppStore | null>(null);

interface AppStoreProviderProps {
  appStore: AppStore;
  children: ReactNode;
}

export function AppStoreProvider({
  appStore,
  children,
}: AppStoreProviderProps): ReactElement {
  return <AppStoreContext value={appStore}>{children}</AppStoreContext>;
}

/** For reading state inside an event handler, and for subscribing to notices. */
export function useAppStore(): AppStore {
  const appStore = useContext(AppStoreContext);
  if (!appStore) {
    throw new Error('useAppStore requires an AppStoreProvider ancestor.');
  }
  return appStore;
}

/** The result is compared shallowly, so `selector` may build a flat array or object. */
export function useAppState<Selected>(
  selector: (state: AppState) => Selected,
): Selected {
  return useStore(useAppStore().store, useShallow(selector));
}

export function useActions(): Actions {
  return useAppStore().actions;
}
