import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createStyleHook,
  radii,
  useAccent,
  useTheme,
  type ColorName,
  type Accent,
} from '../../theme';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  accent: Accent;
  size?: number;
  /** Adds the "here now" dot. */
  isOnline?: boolean;
}

/** Decorative: the name stands beside it, or in the label of its control. */
export function Avatar({
  name,
  accent,
  size = 28,
  isOnline = false,
}: AvatarProps): ReactElement {
  const styles = useStyles();
  const { color, fill } = useAccent(accent);
  const [initial = '?'] = name.trim();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      <AppText
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.43, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
      {isOnline && <View style={styles.onlineDot} />}
    </View>
  );
}

interface AvatarGroupProps {
  avatars: readonly (AvatarProps & { id: string })[];
  /** The colour behind the group, which separates overlapping avatars. */
  background?: ColorName;
}

export function AvatarGroup({
  avatars,
  background = 'background',
}: AvatarGroupProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[background];
  return (
    <View style={styles.group}>
      {avatars.map(({ id, ...avatar }, index) => (
        <View
          key={id}
          // Each avatar covers the next, so that its dot stays visible.
          style={[
            styles.ring,
            { backgroundColor, zIndex: avatars.length - index },
          ]}
        >
          <Avatar {...avatar} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  onlineDot: {
    position: 'absolute',
    bottom: -2,
    end: -2,
    width: 11,
    height: 11,
    backgroundColor: colors.success,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.pill,
  },
  group: { flexDirection: 'row', paddingStart: 8 },
  ring: {
    marginStart: -8,
    padding: 1.5,
    borderRadius: radii.pill,
  },
}));
