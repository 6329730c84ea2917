import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText, Touchable } from '../../components/ui';
import type { Round } from '../../domain/types';
import { useEditor } from '../../techniques/common/editorContext';
import { sizes, useAccent } from '../../theme';
import { Countdown } from './Countdown';
import { useProgressText } from './useRound';

/** Keeps a round in the top bar while its card is off screen. A tap scrolls to the card. */
export function RoundBadge({ round }: { round: Round }): ReactElement {
  const { technique, viewStore } = useEditor();
  const { color } = useAccent(technique.accent);
  const progressText = useProgressText(round);
  return (
    <Touchable
      accessibilityHint="Shows the round"
      onPress={() => {
        Keyboard.dismiss();
        viewStore.setState({ scrollTarget: 'top' });
      }}
      style={styles.badge}
    >
      {round.hasEnded ? (
        <AppText variant="bar" color={color} maxFontSizeMultiplier={1.2}>
          Time’s up
        </AppText>
      ) : (
        <Countdown variant="bar" />
      )}
      {progressText && (
        <AppText
          variant="caption"
          tone="textTertiary"
          maxFontSizeMultiplier={1.2}
        >
          {progressText}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingStart: 8,
  },
});
