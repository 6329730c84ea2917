import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { standardTiming } from '../../animations/motion';
import { createStyleHook, radii } from '../../theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

const THUMB_TRAVEL = 20;

/** A labelled switch. The whole row toggles it. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbOffset = useDerivedValue(() =>
    withTiming(isOn ? THUMB_TRAVEL : 0, standardTiming),
  );
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbOffset.value }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            rowProps.disabled && styles.disabled,
          ]}
        >
          <Animated.View
            style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]}
          />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    width: 50,
    padding: 3,
    backgroundColor: colors.controlFill,
    borderRadius: radii.pill,
  },
  trackOn: { backgroundColor: colors.textPrimary },
  disabled: { opacity: 0.45 },
  thumb: {
    width: 24,
    height: 24,
    backgroundColor: colors.textTertiary,
    borderRadius: radii.pill,
  },
  thumbOn: { backgroundColor: colors.textInverse },
}));
