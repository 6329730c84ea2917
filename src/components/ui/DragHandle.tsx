import { createContext, memo, useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { Glyph } from './Glyph';
import { DotsSixVerticalIcon } from './icons';
import { Touchable } from './Touchable';

export interface RowReordering {
  startDrag: () => void;
  /** Undefined on the first row. */
  moveUp?: () => void;
  /** Undefined on the last row. */
  moveDown?: () => void;
}

/** Null outside a RowList, and while the list can't be reordered. */
export const RowReorderingContext = createContext<RowReordering | null>(null);

export const DragHandle = memo(function DragHandleView({
  label,
}: {
  label: string;
}): ReactElement | null {
  const reordering = useContext(RowReorderingContext);
  if (!reordering) {
    return null;
  }
  const moveActions = [
    { name: 'moveUp', label: 'Move up', run: reordering.moveUp },
    { name: 'moveDown', label: 'Move down', run: reordering.moveDown },
  ].filter(action => action.run);
  return (
    <Touchable
      testID="drag-handle"
      aria-label={`Reorder ${label}`}
      onPressIn={reordering.startDrag}
      accessibilityActions={moveActions.map(action => ({
        name: action.name,
        label: action.label,
      }))}
      onAccessibilityAction={({ nativeEvent }) =>
        moveActions.find(({ name }) => name === nativeEvent.actionName)?.run?.()
      }
      style={styles.handle}
    >
      <Glyph icon={DotsSixVerticalIcon} weight="bold" tone="textTertiary" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
