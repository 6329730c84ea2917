import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text,
  type StyleProp,
  type TextProps,
  type TextStyle,
} from 'react-native';
import {
  createStyleHook,
  fonts,
  typography,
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
}: TextAppearance): StyleProp<TextStyle> {
  const toneStyles = useToneStyles();
  return [
    variantStyles[variant],
    weight && weightStyles[weight],
    color ? { color } : toneStyles[tone],
  ];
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

const variantStyles = StyleSheet.create(typography);

const weightStyles = StyleSheet.create({
  regular: { fontFamily: fonts.regular },
  medium: { fontFamily: fonts.medium },
  semibold: { fontFamily: fonts.semibold },
});

const useToneStyles = createStyleHook(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
