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
import { canCountIdeas } from './roundModel';
import { useCanLeadRounds, useIdeaCountText } from './useRound';
import { useStartRound } from './useStartRound';

const EXTRA_ROUND_SECONDS = 5 * 60;
const EXTRA_IDEA_GOAL = 5;
const VOTE_SECONDS = 2 * 60;

/** What a timer or a silent round brought, and what could come next. */
export function RoundSummary({ round }: { round: Round }): ReactElement {
  const { fileId, technique } = useEditor();
  const actions = useActions();
  const canLead = useCanLeadRounds();
  const ideaCountText = useIdeaCountText(round);
  const hasChoice = useEntries(entries => entries.length > 1);
  const [startRound] = useStartRound(fileId);
  const canVote =
    round.isShared &&
    hasChoice &&
    TECHNIQUE_RULES[technique.id].sharedRoundKinds.includes('vote');
  const outcome =
    round.kind === 'silent'
      ? 'Everyone’s ideas are showing.'
      : 'The best ones often come last.';
  return (
    <Card accent={technique.accent} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText role="heading" weight="semibold">
            {ideaCountText ? `Time’s up · ${ideaCountText}` : 'Time’s up'}
          </AppText>
          <AppText variant="caption" tone="textSecondary">
            {ideaCountText
              ? outcome
              : 'Finish your thought, or take five more minutes.'}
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
      {canLead && (
        <ButtonRow>
          <Button
            label="Five more?"
            variant="secondary"
            size="small"
            onPress={() =>
              startRound({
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
              onPress={() =>
                startRound({ kind: 'vote', durationSeconds: VOTE_SECONDS })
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
