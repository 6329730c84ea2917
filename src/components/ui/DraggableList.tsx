import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { sheetSpring } from '../../animations/motion';
import { sizes } from '../../theme';
import { DraggableRow } from './DraggableRow';
import {
  ScrollContainerContext,
  useScrollIntoView,
  type ScrollAlignment,
} from './useScrollIntoView';
import { useRowItems, type RowItem } from './useRowItems';
import { useScrollToRow } from './useScrollToRow';

export interface DraggableListHandle {
  scrollToRow(rowKey: string, alignment?: ScrollAlignment): void;
  scrollToTop(): void;
}

export interface DraggableListProps {
  ref?: Ref<DraggableListHandle>;
  rowKeys: readonly string[];
  /** Keep its identity stable: every row renders again when it changes. */
  renderRow: (rowKey: string, index: number, isLast: boolean) => ReactNode;
  /** Without it, the rows' DragHandles are hidden. Keep its identity stable. */
  onMove?: (rowKey: string, toIndex: number) => void;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** Holds the reading position when a row is inserted above it. Not for use with `onMove`. */
  anchorsScrollPosition?: boolean;
  onScrollOffsetChange?: (offset: number) => void;
}

/** About as many rows as fill a phone's screen. The rest follow after the first paint. */
const INITIAL_ROW_COUNT = 6;
const FIRST_ROW_ANCHOR = { minIndexForVisible: 0 };

/** A virtualized list whose rows can be reordered by their DragHandle. */
export function DraggableList({
  ref,
  rowKeys,
  renderRow,
  onMove,
  header,
  footer,
  emptyState,
  anchorsScrollPosition = false,
  onScrollOffsetChange,
}: DraggableListProps): ReactElement {
  const listRef = useRef<FlatList<RowItem>>(null);
  const [rowViews] = useState(() => new Map<string, View>());
  const [knownKeys] = useState(() => new Set(rowKeys));
  // The library cancels a drag when its data changes, so remote edits wait for the drop.
  const [keysDuringDrag, setKeysDuringDrag] = useState<typeof rowKeys | null>(
    null,
  );
  const displayedKeys = keysDuringDrag ?? rowKeys;
  const items = useRowItems(displayedKeys);

  const { container, viewportProps, trackOffset } = useScrollIntoView(offset =>
    listRef.current?.scrollToOffset({ offset, animated: false }),
  );

  const scrollToRow = useScrollToRow({
    findMountedRow: rowKey => rowViews.get(rowKey),
    scrollIntoView: container.scrollIntoView,
    scrollTowardsRow: rowKey => {
      const index = displayedKeys.indexOf(rowKey);
      if (index >= 0) {
        listRef.current?.scrollToIndex({ index, animated: false });
      }
    },
  });
  useImperativeHandle(
    ref,
    () => ({
      scrollToRow,
      scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0 }),
    }),
    [scrollToRow],
  );

  const isInserted = useCallback(
    (rowKey: string) => !knownKeys.has(rowKey),
    [knownKeys],
  );
  useEffect(() => {
    displayedKeys.forEach(rowKey => knownKeys.add(rowKey));
  }, [displayedKeys, knownKeys]);

  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<RowItem>) => (
      <DraggableRow
        rowKey={item.key}
        index={item.index}
        isLast={item.isLast}
        isLifted={isActive}
        isInserted={isInserted}
        rowViews={rowViews}
        startDrag={drag}
        onMove={onMove}
        renderRow={renderRow}
      />
    ),
    [isInserted, onMove, renderRow, rowViews],
  );

  return (
    <ScrollContainerContext value={container}>
      <View {...viewportProps} collapsable={false} style={styles.fill}>
        <DraggableFlatList
          ref={listRef}
          data={items}
          keyExtractor={item => item.key}
          renderItem={renderItem}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          ListEmptyComponent={emptyState}
          initialNumToRender={INITIAL_ROW_COUNT}
          maxToRenderPerBatch={4}
          strictMode
          windowSize={5}
          // Lets scrolling and the iOS back swipe win over the list's pan gesture.
          activationDistance={keysDuringDrag ? 1 : 20}
          animationConfig={sheetSpring}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={
            anchorsScrollPosition ? FIRST_ROW_ANCHOR : undefined
          }
          onDragBegin={() => setKeysDuringDrag(rowKeys)}
          onDragEnd={({ from, to }) => {
            const rowKey = displayedKeys[from];
            setKeysDuringDrag(null);
            if (rowKey !== undefined && from !== to) {
              onMove?.(rowKey, to);
            }
          }}
          onScrollOffsetChange={offset => {
            trackOffset(offset);
            onScrollOffsetChange?.(offset);
          }}
          onScrollToIndexFailed={() =>
            listRef.current?.scrollToEnd({ animated: false })
          }
          containerStyle={styles.fill}
          style={styles.fill}
          contentContainerStyle={styles.content}
        />
      </View>
    </ScrollContainerContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingBottom: 12,
    paddingHorizontal: sizes.pageMargin,
  },
});
