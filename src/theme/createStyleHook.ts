import { StyleSheet } from 'react-native';
import type { ColorScheme } from './colors';
import type { Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** Returns a hook for a style sheet that is built once per colour scheme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create<Styles>(
      buildStyles(theme),
    ));
  };
}
