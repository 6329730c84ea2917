import {
  blendColors,
  colorsByScheme,
  type Colors,
  type ColorScheme,
} from './colors';

/** A content colour (technique, hat, author) as #RRGGBB, per scheme. */
export interface Accent extends Record<ColorScheme, string> {
  /** A brighter colour for light fills, where `light` would tint them grey. */
  lightFillBase?: string;
}

export interface AccentColors {
  /** Text and icons. Keeps a contrast of 4.5:1 on `fill`. */
  color: string;
  fill: string;
  border: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  resolveAccent(accent: Accent): AccentColors;
}

function createTheme(scheme: ColorScheme): Theme {
  const colors = colorsByScheme[scheme];
  return {
    scheme,
    colors,
    resolveAccent: accent => {
      const color = accent[scheme];
      const fillBase = (scheme === 'light' && accent.lightFillBase) || color;
      return {
        color,
        fill: blendColors(fillBase, colors.card, 0.12),
        border: blendColors(fillBase, colors.card, 0.36),
      };
    },
  };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};

function createStatusAccent(name: keyof Colors): Accent {
  return { light: colorsByScheme.light[name], dark: colorsByScheme.dark[name] };
}

export const statusAccents = {
  neutral: createStatusAccent('textSecondary'),
  danger: createStatusAccent('danger'),
  warning: createStatusAccent('warning'),
  success: createStatusAccent('success'),
};
