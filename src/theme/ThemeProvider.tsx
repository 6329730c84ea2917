import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { ColorScheme } from './colors';
import { themes, type Accent, type AccentColors, type Theme } from './theme';

const ThemeContext = createContext<Theme>(themes.light);

interface ThemeProviderProps {
  appearance: ColorScheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({
  appearance,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useAccent(accent: Accent): AccentColors {
  return useTheme().resolveAccent(accent);
}
