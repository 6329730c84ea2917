import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card } from '../../components/ui';
import type { Round, RoundKind } from '../../domain/types';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useActions, useAppState } from '../../store/hooks';
import { useEditor } from '../../techniques/common/editorContext';
import { Countdown, CountdownBar } from './Countdown';
import { ROUND_NAMES } from './roundModel';
import { RoundParticipants } from './RoundParticipants';
import { useIsFileOwner, useProgressText } from './useRound';

const INSTRUCTIONS: Record<RoundKind, string> = {
  timer: 'Keep writing until time is up',
  silent: 'Only you see your ideas until time is up',
  vote: 'Totals stay hidden until time is up',
};
const VIEWER_INSTRUCTIONS: Record<RoundKind, string> = {
  ...INSTRUCTIONS,
  timer: 'The others are writing',
  silent: 'New ideas appear when time is up',
};
const EXTENSION_SECONDS = 60;

export function RunningRoundCard({ round }: { round: Round }): ReactElement {
  const { technique, canEdit } = useEditor();
  const isFileOwner = useIsFileOwner();
  const progressText = useProgressText(round);
  const isOffline = useAppState(state => round.isShared && !state.isConnected);
  const instructions = canEdit ? INSTRUCTIONS : VIEWER_INSTRUCTIONS;
  return (
    <>
      <Card accent={technique.accent} style={styles.card}>
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText role="heading" weight="semibold">
              {ROUND_NAMES[round.kind]}
            </AppText>
            <AppText variant="caption" tone="textSecondary">
              {isOffline
                ? 'You’ll catch up when you’re back online'
                : instructions[round.kind]}
            </AppText>
          </View>
          <Countdown variant="title" />
        </View>
        <CountdownBar round={round} />
        {(isFileOwner || progressText) && (
          <View style={[styles.row, styles.controls]}>
            <AppText variant="caption" weight="medium" style={styles.progress}>
              {progressText}
            </AppText>
            {isFileOwner && <RoundControls fileId={round.fileId} />}
          </View>
        )}
      </Card>
      {round.isShared && <RoundParticipants round={round} />}
    </>
  );
}

function RoundControls({ fileId }: { fileId: string }): ReactElement {
  const actions = useActions();
  const reportRefusal = useRefusalToast();
  const [extendRound, isExtending] = useExclusiveAction(() =>
    actions.extendRound(fileId, EXTENSION_SECONDS).then(reportRefusal),
  );
  const [endRound, isEnding] = useExclusiveAction(() =>
    actions.endRound(fileId).then(reportRefusal),
  );
  return (
    <>
      <Button
        label="+1 minute"
        variant="secondary"
        size="small"
        isBusy={isExtending}
        onPress={extendRound}
      />
      <Button
        label="End"
        accessibilityLabel="End round"
        variant="secondary"
        size="small"
        isBusy={isEnding}
        onPress={endRound}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  controls: { flexWrap: 'wrap' },
  text: { flex: 1 },
  progress: { flexGrow: 1 },
});
