import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  fonts,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';
import { getDirectionStyle } from './textDirection';

export interface TextAppearance {
  variant?: TextVariant;
  weight?: FontWeight;
  tone?: ColorName;
  /** A content colour. Overrides `tone`. */
  color?: string;
}

export function useTextStyle({
  variant = 'body',
  weight,
  tone = 'textPrimary',
  color,
}: TextAppearance): TextStyle {
  const { colors } = useTheme();
  const baseStyle = typography[variant];
  return {
    ...baseStyle,
    fontFamily: weight ? fonts[weight] : baseStyle.fontFamily,
    color: color ?? colors[tone],
  };
}

/** Titles are large already, so they grow less than body text, as on both platforms. */
export function getMaxFontScale(variant?: TextVariant): number {
  return variant === 'title' ? 1.4 : 2;
}

export function AppText({
  variant,
  weight,
  tone,
  color,
  style,
  children,
  ...textProps
}: TextProps & TextAppearance): ReactElement {
  const textStyle = useTextStyle({ variant, weight, tone, color });
  const directionStyle =
    typeof children === 'string' ? getDirectionStyle(children) : undefined;
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[textStyle, directionStyle, style]}
    >
      {children}
    </Text>
  );
}
