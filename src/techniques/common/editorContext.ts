import { createContext, useLayoutEffect, type ReactElement } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Entry } from '../../domain/types';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useAppState } from '../../store/hooks';
import { selectEntries, selectEntry } from '../../store/selectors';
import type { Technique } from '../types';

/** What an open editor shows, as opposed to what its file holds. */
interface EditorViewState {
  isKeyboardVisible: boolean;
  isComposerFocused: boolean;
  isTitleScrolledAway: boolean;
  /** Where the list should scroll. The list clears it. */
  scrollTarget: { entryId: string } | 'top' | null;
  highlightedEntryId: string | null;
}

export type EditorViewStore = StoreApi<EditorViewState>;

export function createEditorViewStore(
  initialEntryId?: string,
): EditorViewStore {
  return createStore<EditorViewState>(() => ({
    isKeyboardVisible: false,
    isComposerFocused: false,
    isTitleScrolledAway: false,
    scrollTarget: initialEntryId ? { entryId: initialEntryId } : null,
    highlightedEntryId: initialEntryId ?? null,
  }));
}

export interface Editor {
  fileId: string;
  technique: Technique;
  /** False for a viewer. */
  canEdit: boolean;
  /** The title, problem and banners. EditorList draws it; any other body must. */
  header: ReactElement;
  viewStore: EditorViewStore;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  return useRequiredContext(EditorContext, 'EditorContext');
}

export function useEditorView<Selected>(
  selector: (state: EditorViewState) => Selected,
): Selected {
  return useStore(useEditor().viewStore, selector);
}

/** True while the user types in the composer with the on-screen keyboard up. */
export function useIsComposing(): boolean {
  return useEditorView(
    state => state.isComposerFocused && state.isKeyboardVisible,
  );
}

/** Focus handlers for the input that counts as the editor's composer. */
export function useComposerFocusProps(): {
  onFocus: () => void;
  onBlur: () => void;
} {
  const { viewStore } = useEditor();
  // An input that unmounts while focused reports no blur.
  useLayoutEffect(
    () => () => viewStore.setState({ isComposerFocused: false }),
    [viewStore],
  );
  return {
    onFocus: () => viewStore.setState({ isComposerFocused: true }),
    onBlur: () => viewStore.setState({ isComposerFocused: false }),
  };
}

/** Renders the caller again only when the (shallowly compared) result changes. */
export function useEntries<Selected>(
  selector: (entries: readonly Entry[]) => Selected,
): Selected {
  const { fileId } = useEditor();
  return useAppState(state => selector(selectEntries(state, fileId)));
}

export function useEntry(entryId: string): Entry | undefined {
  const { fileId } = useEditor();
  return useAppState(state => selectEntry(state, fileId, entryId));
}
