import type { ReactElement, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onLongPress'
> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** Also offered to screen readers, as the action "More options". */
  onLongPress?: () => void;
}

const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'More options' }];

/** The base of every control: a ripple on Android, a fade on iOS. */
export function Touchable({
  style,
  onPress,
  onLongPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      delayLongPress={350}
      accessibilityActions={onLongPress && LONG_PRESS_ACTIONS}
      onAccessibilityAction={onLongPress}
      {...pressableProps}
      onPress={onPress && (() => onPress())}
      onLongPress={onLongPress && (() => onLongPress())}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  base: Platform.select({ android: { overflow: 'hidden' }, default: {} }),
  pressed: Platform.select({ android: {}, default: { opacity: 0.55 } }),
});
