import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui';
import { themes } from '../../theme';

/** The page is white in both themes. */
export const paperColors = themes.light.colors;

/** Beyond this, an idea's column is narrower than its words at 320 dp. */
const MAX_FONT_SCALE = 1.4;

interface PaperTextProps extends ComponentProps<typeof AppText> {
  isSmall?: boolean;
}

/** Text on the previewed page. */
export function PaperText({
  tone = 'textPrimary',
  isSmall = false,
  style,
  ...textProps
}: PaperTextProps): ReactElement {
  return (
    <AppText
      variant="caption"
      color={paperColors[tone]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[isSmall && styles.small, style]}
    />
  );
}

const styles = StyleSheet.create({ small: { fontSize: 11, lineHeight: 16 } });
