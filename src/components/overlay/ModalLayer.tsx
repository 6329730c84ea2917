import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme';
import { KeyboardSafeView } from '../ui/KeyboardSafeView';
import { useFadeStyle } from './useFadeStyle';

interface ModalLayerProps {
  label: string;
  isClosing: boolean;
  placement: 'bottom' | 'center';
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A scrim with content above it. It is part of the app's view tree, not a
 * native modal, so toasts can cover it and iOS never refuses to present it.
 */
export function ModalLayer({
  label,
  isClosing,
  placement,
  onDismiss,
  children,
}: ModalLayerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrimStyle = useFadeStyle(isClosing);

  useEffect(() => {
    if (Platform.OS !== 'android' || isClosing) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onDismiss();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isClosing, onDismiss]);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={!isClosing}
      aria-hidden={isClosing}
      onAccessibilityEscape={onDismiss}
      // While closing, the layer absorbs the second half of a double tap.
      pointerEvents={isClosing ? 'box-only' : 'auto'}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onDismiss}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardSafeView>
        <View
          pointerEvents="box-none"
          style={[
            styles.fill,
            styles[placement],
            { paddingTop: insets.top + 12 },
          ]}
        >
          {children}
        </View>
      </KeyboardSafeView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  fill: { flex: 1 },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', alignItems: 'center', padding: 24 },
}));
