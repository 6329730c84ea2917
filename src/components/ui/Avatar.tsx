import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, useAccent, type Accent } from '../../theme';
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
        allowFontScaling={false}
        style={{ fontSize: size * 0.43, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
      {isOnline && <View style={styles.onlineDot} />}
    </View>
  );
}

export function AvatarGroup({
  avatars,
}: {
  avatars: readonly (AvatarProps & { id: string })[];
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {avatars.map(({ id, ...avatar }) => (
        <View key={id} style={styles.ring}>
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
    bottom: -4,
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
    backgroundColor: colors.background,
    borderRadius: radii.pill,
  },
}));
