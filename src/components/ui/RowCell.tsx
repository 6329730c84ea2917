import {
  memo,
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { slideInAnimation } from '../../animations/motion';
import { RowReorderingContext, type RowReordering } from './DragHandle';

interface RowCellProps {
  rowKey: string;
  index: number;
  isLast: boolean;
  isLifted: boolean;
  /** Whether the row arrived after the list was first drawn. */
  isInserted: (rowKey: string) => boolean;
  /** The list's mounted rows, in which this one registers. */
  rowViews: Map<string, View>;
  startDrag?: () => void;
  onMove?: (rowKey: string, toIndex: number) => void;
  renderRow: (rowKey: string, index: number, isLast: boolean) => ReactNode;
}

export const RowCell = memo(function RowCellView({
  rowKey,
  index,
  isLast,
  isLifted,
  isInserted,
  rowViews,
  startDrag,
  onMove,
  renderRow,
}: RowCellProps): ReactElement {
  const [shouldSlideIn] = useState(() => isInserted(rowKey));

  const reordering = useMemo((): RowReordering | null => {
    if (!onMove || !startDrag) {
      return null;
    }
    return {
      startDrag,
      moveUp: index === 0 ? undefined : () => onMove(rowKey, index - 1),
      moveDown: isLast ? undefined : () => onMove(rowKey, index + 1),
    };
  }, [index, isLast, onMove, rowKey, startDrag]);

  const registerView = useCallback(
    (view: View | null) => {
      if (view) {
        rowViews.set(rowKey, view);
      } else {
        rowViews.delete(rowKey);
      }
    },
    [rowKey, rowViews],
  );

  const content = renderRow(rowKey, index, isLast);
  return (
    <RowReorderingContext value={reordering}>
      <View
        ref={registerView}
        collapsable={false}
        style={isLifted && styles.lifted}
      >
        {shouldSlideIn ? (
          <Animated.View entering={slideInAnimation}>{content}</Animated.View>
        ) : (
          content
        )}
      </View>
    </RowReorderingContext>
  );
});

const styles = StyleSheet.create({
  lifted: {
    transform: [{ scale: 1.02 }],
    // The shadow is drawn only from Android 12 on.
    opacity: 0.92,
    filter: 'drop-shadow(0 6px 10px rgba(0,0,0,0.2))',
  },
});
