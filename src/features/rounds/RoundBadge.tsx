import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui';
import type { Round } from '../../domain/types';
import { Countdown } from './Countdown';
import { useIdeaCountText } from './useRound';

/** Keeps a running round in the top bar while its card is out of sight. */
export function RoundBadge({ round }: { round: Round }): ReactElement {
  const ideaCountText = useIdeaCountText(round);
  return (
    <View style={styles.badge}>
      <Countdown variant="bar" />
      {ideaCountText && (
        <AppText
          variant="caption"
          tone="textTertiary"
          maxFontSizeMultiplier={1.2}
        >
          {ideaCountText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-end', paddingStart: 8 },
});
