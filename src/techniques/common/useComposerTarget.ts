import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { TextInput } from 'react-native';
import type { RowListHandle } from '../../components/ui';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useAppStore } from '../../store/hooks';
import { selectDraft } from '../../store/selectors';
import { useEditor, useIsComposing } from './editorContext';

interface ComposerTargetOptions {
  /** The sections or parts that can take a new entry. */
  targetIds: readonly string[];
  getDraftKey: (targetId: string) => string;
  /** The row to keep above the composer. */
  getRowKey: (targetId: string) => string | undefined;
}

interface ComposerTarget {
  targetId: string | undefined;
  /** Its identity is stable. */
  selectTarget: (targetId: string) => void;
  clearTarget: () => void;
  inputRef: RefObject<TextInput | null>;
  listRef: RefObject<RowListHandle | null>;
}

/** Where the composer adds entries. It starts at the first target that has an unsent draft. */
export function useComposerTarget({
  targetIds,
  getDraftKey,
  getRowKey,
}: ComposerTargetOptions): ComposerTarget {
  const { fileId } = useEditor();
  const { store } = useAppStore();
  const isComposing = useIsComposing();
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<RowListHandle>(null);
  const [selection, setSelection] = useState(() => ({
    targetId: targetIds.find(
      id => selectDraft(store.getState(), fileId, getDraftKey(id)) !== '',
    ),
    shouldFocus: false,
  }));
  const targetId = targetIds.find(id => id === selection.targetId);

  const scrollToTarget = useLatestCallback(() => {
    const rowKey = targetId && getRowKey(targetId);
    if (rowKey) {
      listRef.current?.scrollToRow(rowKey);
    }
  });

  useEffect(() => {
    if (selection.shouldFocus) {
      inputRef.current?.focus();
      scrollToTarget();
    }
  }, [scrollToTarget, selection]);

  // The keyboard shrinks the list and collapses its header.
  useEffect(() => {
    if (isComposing) {
      scrollToTarget();
    }
  }, [isComposing, scrollToTarget]);

  return {
    targetId,
    selectTarget: useCallback(
      id => setSelection({ targetId: id, shouldFocus: true }),
      [],
    ),
    clearTarget: () => {
      inputRef.current?.blur();
      setSelection({ targetId: undefined, shouldFocus: false });
    },
    inputRef,
    listRef,
  };
}
