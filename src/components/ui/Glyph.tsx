import { memo, type ReactElement } from 'react';
import { useTheme, type ColorName } from '../../theme';
import type { Icon, IconWeight } from './icons';

interface GlyphProps {
  icon: Icon;
  size?: number;
  weight?: IconWeight;
  tone?: ColorName;
  /** A content colour. Overrides `tone`. */
  color?: string;
}

/** A decorative icon. The control around it carries the accessible label. */
export const Glyph = memo(function GlyphView({
  icon: IconComponent,
  size = 20,
  weight,
  tone = 'textSecondary',
  color,
}: GlyphProps): ReactElement {
  const { colors } = useTheme();
  return (
    <IconComponent
      aria-hidden
      size={size}
      weight={weight}
      color={color ?? colors[tone]}
    />
  );
});
