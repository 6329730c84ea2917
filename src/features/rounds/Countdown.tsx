import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCountdown } from '../../components/formatting';
import { AppText, ProgressBar } from '../../components/ui';
import type { Round } from '../../domain/types';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppState } from '../../store/hooks';
import { selectRoundEndTime } from '../../store/selectors';
import { useEditor } from '../../techniques/common/editorContext';
import { useAccent, type TextVariant } from '../../theme';

// Only the components in this file follow the clock, so a tick renders nothing else.

const TICK_INTERVAL_MS = 250;

function useRemainingMs(): number {
  const { fileId } = useEditor();
  const endTime = useAppState(state => selectRoundEndTime(state, fileId)) ?? 0;
  return endTime - useCurrentTime(TICK_INTERVAL_MS);
}

export function Countdown({ variant }: { variant: TextVariant }): ReactElement {
  const { color } = useAccent(useEditor().technique.accent);
  return (
    <AppText
      role="timer"
      variant={variant}
      color={color}
      maxFontSizeMultiplier={1.4}
      style={styles.digits}
    >
      {formatCountdown(useRemainingMs())}
    </AppText>
  );
}

export function CountdownBar({ round }: { round: Round }): ReactElement {
  const { color } = useAccent(useEditor().technique.accent);
  const fraction = useRemainingMs() / (round.durationSeconds * 1000);
  return <ProgressBar label="Time left" fraction={fraction} color={color} />;
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
