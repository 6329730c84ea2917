import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Glyph } from '../../components/ui';
import { CowboyHatIcon } from '../../components/ui/icons';
import { createStyleHook, radii, sizes } from '../../theme';
import type { Hat } from './hats';

interface HatSymbolProps {
  hat: Hat;
  size: number;
}

export function HatSymbol({ hat, size }: HatSymbolProps): ReactElement {
  return (
    <View
      style={[
        useStyles().disc,
        { width: size, height: size, backgroundColor: hat.color },
      ]}
    >
      <Glyph
        icon={CowboyHatIcon}
        size={Math.round(size * 0.56)}
        weight="fill"
        color={hat.iconColor}
      />
    </View>
  );
}

interface HatProgressProps {
  hat: Hat;
  noteCount: number;
}

export function HatProgress({
  hat,
  noteCount,
}: HatProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <View>
        <HatSymbol hat={hat} size={sizes.tile} />
        {noteCount > 0 && (
          <View style={styles.badge}>
            <AppText
              weight="semibold"
              maxFontSizeMultiplier={1}
              style={styles.count}
            >
              {noteCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="caption"
        tone="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {hat.name}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, scheme }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    // The black hat needs a stronger outline on a dark ground.
    borderColor: scheme === 'dark' ? 'rgba(255,255,255,0.3)' : colors.outline,
    borderRadius: radii.pill,
  },
  progress: { alignItems: 'center', gap: 4, paddingTop: 4 },
  badge: {
    position: 'absolute',
    top: -4,
    end: -5,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 3,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
  },
  count: { fontSize: 11, lineHeight: 18 },
}));
