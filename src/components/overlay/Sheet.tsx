import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { sheetSpring, standardTiming } from '../../animations/motion';
import { contentColumn, createStyleHook, radii } from '../../theme';
import { ModalLayer } from './ModalLayer';
import type { SheetOptions } from './overlayContext';
import type { SlotContent } from './useOverlaySlot';

interface SheetProps {
  sheet: SlotContent<SheetOptions>;
  onDismiss: () => void;
}

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 700;

export function Sheet({ sheet, onDismiss }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(windowHeight);

  useEffect(() => {
    offset.value = sheet.isClosing
      ? withTiming(windowHeight, standardTiming)
      : withSpring(0, sheetSpring);
  }, [sheet.isClosing, offset, windowHeight]);

  const dragGesture = Gesture.Pan()
    .onUpdate(event => {
      offset.value = Math.max(0, event.translationY);
    })
    .onEnd(event => {
      offset.value = withSpring(0, sheetSpring);
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onDismiss);
      }
    });
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.value }],
  }));

  return (
    <ModalLayer
      label={sheet.options.label}
      isClosing={sheet.isClosing}
      placement="bottom"
      onDismiss={onDismiss}
    >
      <Animated.View
        style={[styles.sheet, { paddingBottom: insets.bottom }, offsetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.grabberArea}>
            <View style={styles.grabber} />
          </View>
        </GestureDetector>
        <View key={sheet.id} style={styles.content}>
          {sheet.options.content}
        </View>
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  grabberArea: { alignItems: 'center', paddingTop: 8, paddingBottom: 14 },
  grabber: {
    width: 36,
    height: 4,
    backgroundColor: colors.outline,
    borderRadius: radii.pill,
  },
  content: { flexShrink: 1 },
}));
