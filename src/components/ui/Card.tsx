import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook, radii, useTheme, type Accent } from '../../theme';

interface CardProps extends ViewProps {
  /** Tints the card. */
  accent?: Accent;
  /** For a card that a list draws as several rows: which edges this row has. */
  hasTopEdge?: boolean;
  hasBottomEdge?: boolean;
}

export function Card({
  accent,
  hasTopEdge = true,
  hasBottomEdge = true,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const accentColors = accent && theme.resolveAccent(accent);
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        hasTopEdge && styles.topEdge,
        hasBottomEdge && styles.bottomEdge,
        accentColors && {
          backgroundColor: accentColors.fill,
          borderColor: accentColors.border,
        },
        style,
      ]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.separator,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  topEdge: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  bottomEdge: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
