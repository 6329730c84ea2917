import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, statusAccents, useAccent, type Accent } from '../../theme';
import { Glyph } from './Glyph';
import type { Icon } from './icons';

interface IconTileProps {
  icon: Icon;
  accent?: Accent;
  size?: number;
}

export function IconTile({
  icon,
  accent = statusAccents.neutral,
  size = sizes.tile,
}: IconTileProps): ReactElement {
  const { color, fill } = useAccent(accent);
  const shape = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: fill }]}>
      <Glyph icon={icon} size={size * 0.55} weight="duotone" color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
