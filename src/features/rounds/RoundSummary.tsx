import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  IconButton,
} from '../../components/ui';
import { HandPointingIcon, XIcon } from '../../components/ui/icons';
import { TECHNIQUE_RULES } from '../../domain/techniqueRules';
import type { Round } from '../../domain/types';
import { useActions } from '../../store/hooks';
import { useEditor, useEntries } from '../../techniques/common/editorContext';
import { canCountIdeas, MIN_VOTE_IDEA_COUNT } from './roundModel';
import { useIsFileOwner, useProgressText } from './useRound';
import { useStartRound } from './useStartRound';

const EXTRA_ROUND_SECONDS = 5 * 60;
const EXTRA_IDEA_GOAL = 5;
const VOTE_SECONDS = 2 * 60;

function describeOutcome(round: Round, isFileOwner: boolean): string {
  if (round.kind === 'silent') {
    return 'Everyone’s ideas are showing.';
  }
  return isFileOwner
    ? 'The best ideas often come last.'
    : 'The owner decides what comes next.';
}

/** The outcome of a timer or a silent round, and the owner's next steps. */
export function RoundSummary({ round }: { round: Round }): ReactElement {
  const { fileId, technique } = useEditor();
  const actions = useActions();
  const isFileOwner = useIsFileOwner();
  const progressText = useProgressText(round);
  const entryCount = useEntries(entries => entries.length);
  const [startExtraRound, isStartingExtraRound] = useStartRound(fileId);
  const [startVote, isStartingVote] = useStartRound(fileId);
  const canVote =
    round.isShared &&
    entryCount >= MIN_VOTE_IDEA_COUNT &&
    TECHNIQUE_RULES[technique.id].sharedRoundKinds.includes('vote');
  return (
    <Card accent={technique.accent} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" weight="semibold">
            {progressText ? `Time’s up · ${progressText}` : 'Time’s up'}
          </AppText>
          <AppText variant="caption" tone="textSecondary">
            {describeOutcome(round, isFileOwner)}
          </AppText>
        </View>
        <IconButton
          icon={XIcon}
          size={18}
          label="Close the summary"
          onPress={() => actions.dismissRound(fileId)}
          style={styles.closeButton}
        />
      </View>
      {isFileOwner && (
        <ButtonRow>
          <Button
            label="Five more?"
            variant="secondary"
            size="small"
            disabled={isStartingVote}
            isBusy={isStartingExtraRound}
            onPress={() =>
              startExtraRound({
                kind: round.kind,
                durationSeconds: EXTRA_ROUND_SECONDS,
                ideaGoal: canCountIdeas(technique.id) ? EXTRA_IDEA_GOAL : null,
              })
            }
          />
          {canVote && (
            <Button
              label="Start a vote"
              icon={HandPointingIcon}
              size="small"
              disabled={isStartingExtraRound}
              isBusy={isStartingVote}
              onPress={() =>
                startVote({ kind: 'vote', durationSeconds: VOTE_SECONDS })
              }
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  row: { flexDirection: 'row' },
  text: { flex: 1 },
  closeButton: { marginTop: -10, marginEnd: -10 },
});
