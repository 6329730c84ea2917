export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FFFFFF',
  editorBackground: '#F5F5F5',
  card: '#FFFFFF',
  controlFill: '#EAEAEA',
  controlThumb: '#FFFFFF',
  separator: 'rgba(0,0,0,0.08)',
  outline: 'rgba(0,0,0,0.14)',
  ripple: 'rgba(128,128,128,0.22)',
  scrim: 'rgba(0,0,0,0.32)',
  textPrimary: '#1A1A1A',
  textSecondary: '#4A4A4A',
  textTertiary: '#666666',
  textInverse: '#FFFFFF',
  danger: '#C5221F',
  warning: '#9A5200',
  success: '#15733A',
  star: '#D97706',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Readonly<Record<ColorName, string>>;

const darkColors: Colors = {
  background: '#161616',
  editorBackground: '#161616',
  card: '#232323',
  controlFill: '#303030',
  controlThumb: '#4A4A4A',
  separator: 'rgba(255,255,255,0.07)',
  outline: 'rgba(255,255,255,0.14)',
  ripple: 'rgba(128,128,128,0.22)',
  scrim: 'rgba(0,0,0,0.56)',
  textPrimary: '#E6E6E6',
  textSecondary: '#B8B8B8',
  textTertiary: '#A6A6A6',
  textInverse: '#161616',
  danger: '#FF7A70',
  warning: '#FFB340',
  success: '#63D98C',
  star: '#FBBF24',
};

export const colorsByScheme: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};

function parseChannel(hexColor: string, channelIndex: number): number {
  const start = 1 + channelIndex * 2;
  return parseInt(hexColor.slice(start, start + 2), 16);
}

/** Composites `foreground` at `opacity` over `background`. Both are #RRGGBB. */
export function blendColors(
  foreground: string,
  background: string,
  opacity: number,
): string {
  const channels = [0, 1, 2].map(channelIndex =>
    Math.round(
      parseChannel(foreground, channelIndex) * opacity +
        parseChannel(background, channelIndex) * (1 - opacity),
    )
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${channels.join('')}`;
}
