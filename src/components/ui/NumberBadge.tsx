import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useAccent, type Accent } from '../../theme';
import { AppText } from './AppText';

interface NumberBadgeProps {
  value: number;
  accent: Accent;
}

export function NumberBadge({ value, accent }: NumberBadgeProps): ReactElement {
  const { color, fill } = useAccent(accent);
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={1.3}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 26,
    height: 26,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
