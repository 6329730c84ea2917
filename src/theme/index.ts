export { blendColors, type ColorName, type Colors } from './colors';
export { createStyleHook } from './createStyleHook';
export { statusAccents, themes, type Accent } from './theme';
export { ThemeProvider, useAccent, useTheme } from './ThemeProvider';
export {
  contentColumn,
  fonts,
  radii,
  sizes,
  typography,
  type FontWeight,
  type TextVariant,
} from './tokens';
