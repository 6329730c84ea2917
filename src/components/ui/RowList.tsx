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
import { FlatList, StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList as GestureFlatList } from 'react-native-gesture-handler';
import { sheetSpring } from '../../animations/motion';
import { sizes } from '../../theme';
import { RowCell } from './RowCell';
import { useScrollEdgeProps } from './screenSurface';
import { useRowItems, type RowItem } from './useRowItems';
import {
  ScrollContainerContext,
  useScrollIntoView,
  type ScrollAlignment,
} from './useScrollIntoView';
import { useScrollToRow } from './useScrollToRow';

export interface RowListHandle {
  scrollToRow(rowKey: string, alignment?: ScrollAlignment): void;
  scrollToTop(): void;
}

export interface RowListProps {
  ref?: Ref<RowListHandle>;
  rowKeys: readonly string[];
  /** Keep its identity stable: every row renders again when it changes. */
  renderRow: (rowKey: string, index: number, isLast: boolean) => ReactNode;
  /** Lets a DragHandle move its row. Keep its identity stable: adding or removing it remounts the list. */
  onMove?: (rowKey: string, toIndex: number) => void;
  /** Hides the DragHandles of a list that has `onMove`. */
  isOrderLocked?: boolean;
  /** About as many rows as fill a phone's screen. The rest follow after the first paint. */
  initialRowCount?: number;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** Holds the reading position when a row is inserted above it. Ignored with `onMove`. */
  anchorsScrollPosition?: boolean;
  onScrollOffsetChange?: (offset: number) => void;
}

/** Only DraggableFlatList passes `drag` and `isActive`. */
type RowParams = { item: RowItem } & Partial<RenderItemParams<RowItem>>;

const FRAME_DURATION_MS = 16;
const FIRST_ROW_ANCHOR = { minIndexForVisible: 0 };

function getItemKey(item: RowItem): string {
  return item.key;
}

/** A virtualized list that can scroll to any row and, with `onMove`, reorder its rows. */
export function RowList({
  ref,
  rowKeys,
  renderRow,
  onMove,
  isOrderLocked = false,
  initialRowCount = 6,
  header,
  footer,
  emptyState,
  anchorsScrollPosition = false,
  onScrollOffsetChange,
}: RowListProps): ReactElement {
  const listRef = useRef<GestureFlatList<RowItem>>(null);
  const edgeProps = useScrollEdgeProps();
  const [rowViews] = useState(() => new Map<string, View>());
  const [knownKeys] = useState(() => new Set(rowKeys));
  // The library cancels a drag when its data changes, so remote edits wait for the drop.
  const [keysDuringDrag, setKeysDuringDrag] = useState<typeof rowKeys | null>(
    null,
  );
  // A list reaches a row that it has never measured only by mounting every row before it.
  const [isSeekingFarRow, setIsSeekingFarRow] = useState(false);
  const displayedKeys = keysDuringDrag ?? rowKeys;
  const items = useRowItems(displayedKeys);

  const { container, viewportProps, trackOffset } = useScrollIntoView(offset =>
    listRef.current?.scrollToOffset({ offset, animated: false }),
  );

  const scrollToRow = useScrollToRow({
    findMountedRow: rowKey => rowViews.get(rowKey),
    scrollIntoView: (view, alignment) => {
      setIsSeekingFarRow(false);
      container.scrollIntoView(view, alignment);
    },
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
    ({ item, drag, isActive = false }: RowParams) => (
      <RowCell
        rowKey={item.key}
        index={item.index}
        isLast={item.isLast}
        isLifted={isActive}
        isInserted={isInserted}
        rowViews={rowViews}
        startDrag={drag}
        onMove={isOrderLocked ? undefined : onMove}
        renderRow={renderRow}
      />
    ),
    [isInserted, isOrderLocked, onMove, renderRow, rowViews],
  );

  function handleScroll(offset: number): void {
    trackOffset(offset);
    onScrollOffsetChange?.(offset);
  }

  function seekUnmeasuredRow(request: {
    index: number;
    highestMeasuredFrameIndex: number;
  }): void {
    setIsSeekingFarRow(request.index > request.highestMeasuredFrameIndex + 1);
    listRef.current?.scrollToEnd({ animated: false });
  }

  const listProps = {
    ref: listRef,
    data: items,
    keyExtractor: getItemKey,
    renderItem,
    ListHeaderComponent: header,
    ListFooterComponent: footer,
    ListEmptyComponent: emptyState,
    initialNumToRender: initialRowCount,
    maxToRenderPerBatch: isSeekingFarRow ? 24 : 4,
    updateCellsBatchingPeriod: FRAME_DURATION_MS,
    windowSize: 5,
    strictMode: true,
    keyboardShouldPersistTaps: 'handled' as const,
    onScrollToIndexFailed: seekUnmeasuredRow,
    style: [styles.fill, edgeProps.style],
    contentContainerStyle: [styles.content, edgeProps.contentContainerStyle],
  };

  return (
    <ScrollContainerContext value={container}>
      <View {...viewportProps} collapsable={false} style={styles.fill}>
        {onMove ? (
          <DraggableFlatList
            {...listProps}
            // Lets scrolling and the iOS back swipe win over the list's pan gesture.
            activationDistance={keysDuringDrag ? 1 : 20}
            animationConfig={sheetSpring}
            onDragBegin={() => setKeysDuringDrag(rowKeys)}
            onDragEnd={({ from, to }) => {
              const rowKey = displayedKeys[from];
              setKeysDuringDrag(null);
              if (rowKey !== undefined && from !== to) {
                onMove(rowKey, to);
              }
            }}
            onScrollOffsetChange={handleScroll}
            containerStyle={styles.fill}
          />
        ) : (
          <FlatList
            {...listProps}
            // On Android, clipping takes the focus from an input that scrolls away.
            removeClippedSubviews={false}
            maintainVisibleContentPosition={
              anchorsScrollPosition ? FIRST_ROW_ANCHOR : undefined
            }
            scrollEventThrottle={FRAME_DURATION_MS}
            onScroll={event => handleScroll(event.nativeEvent.contentOffset.y)}
          />
        )}
      </View>
    </ScrollContainerContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: sizes.pageMargin },
});
