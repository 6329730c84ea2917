import {
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  RowList,
  type RowListHandle,
  type RowListProps,
} from '../../components/ui';
import type { Entry } from '../../domain/types';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useAppStore } from '../../store/hooks';
import { selectEntry } from '../../store/selectors';
import { useEditor, useEditorView, useIsComposing } from './editorContext';

interface EditorListProps extends Omit<
  RowListProps,
  'header' | 'onScrollOffsetChange'
> {
  /** Between the file's title and the rows. */
  toolbar?: ReactNode;
  /** The row that shows `entry`. By default its parent's id, or else its own. */
  getRowKey?: (entry: Entry) => string;
}

const TITLE_BOTTOM_OFFSET = 56;

/** An editor's scrolling content: the file's header, a toolbar and the technique's rows. */
export function EditorList({
  ref,
  toolbar,
  getRowKey = entry => entry.parentId ?? entry.id,
  onMove,
  ...listProps
}: EditorListProps): ReactElement {
  const { fileId, canEdit, header, viewStore } = useEditor();
  const { store } = useAppStore();
  const isComposing = useIsComposing();
  const scrollTarget = useEditorView(state => state.scrollTarget);
  const listRef = useRef<RowListHandle>(null);
  useImperativeHandle<RowListHandle | null, RowListHandle | null>(
    ref,
    () => listRef.current,
    [],
  );

  const scrollToEntry = useLatestCallback((entryId: string) => {
    const entry = selectEntry(store.getState(), fileId, entryId);
    if (entry) {
      listRef.current?.scrollToRow(getRowKey(entry));
    }
  });
  useEffect(() => {
    if (scrollTarget === 'top') {
      listRef.current?.scrollToTop();
    } else if (scrollTarget) {
      scrollToEntry(scrollTarget.entryId);
    }
    viewStore.setState({ scrollTarget: null });
  }, [scrollTarget, scrollToEntry, viewStore]);

  // A vote swaps one list for another, which starts at the top.
  useEffect(
    () => () => viewStore.setState({ isTitleScrolledAway: false }),
    [viewStore],
  );

  const list = (
    <RowList
      {...listProps}
      ref={listRef}
      onMove={canEdit ? onMove : undefined}
      header={
        <>
          {header}
          {!isComposing && toolbar}
        </>
      }
      onScrollOffsetChange={offset =>
        viewStore.setState({
          isTitleScrolledAway: offset > TITLE_BOTTOM_OFFSET,
        })
      }
    />
  );
  // While the user types, the composer answers first and the list follows.
  const deferredList = useDeferredValue(isComposing ? list : null);
  return (isComposing && deferredList) || list;
}
