import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui';
import {
  createStyleHook,
  radii,
  sizes,
  useAccent,
  type Accent,
} from '../../theme';

export const SCAMPER_ACCENT: Accent = { light: '#0C6882', dark: '#5CCFEA' };

interface LetterSymbolProps {
  letter: string;
  size: number;
}

export function LetterSymbol({
  letter,
  size,
}: LetterSymbolProps): ReactElement {
  const { color } = useAccent(SCAMPER_ACCENT);
  return (
    <View
      aria-hidden
      style={[
        useStyles().tile,
        { width: size, height: size, backgroundColor: color },
        { borderRadius: size * 0.3 },
      ]}
    >
      <AppText weight="semibold" tone="textInverse" maxFontSizeMultiplier={1}>
        {letter}
      </AppText>
    </View>
  );
}

interface LetterProgressProps {
  letter: string;
  hasNotes: boolean;
}

export function LetterProgress({
  letter,
  hasNotes,
}: LetterProgressProps): ReactElement {
  const styles = useStyles();
  const { color, fill, border } = useAccent(SCAMPER_ACCENT);
  return (
    <View
      style={[
        styles.tile,
        styles.progress,
        hasNotes && { backgroundColor: fill, borderColor: border },
      ]}
    >
      <AppText
        variant="bar"
        tone="textTertiary"
        color={hasNotes ? color : undefined}
        maxFontSizeMultiplier={1.3}
      >
        {letter}
      </AppText>
      {hasNotes && <View style={[styles.dot, { backgroundColor: color }]} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
  progress: {
    minHeight: sizes.touchTarget,
    marginHorizontal: 4,
    backgroundColor: colors.controlFill,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
  dot: {
    position: 'absolute',
    bottom: 5,
    width: 4,
    height: 4,
    borderRadius: radii.pill,
  },
}));
