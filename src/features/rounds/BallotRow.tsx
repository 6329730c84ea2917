import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconButton } from '../../components/ui';
import { MinusIcon, PlusIcon } from '../../components/ui/icons';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useServices } from '../../hooks/useServices';
import { useAppState, useAppStore } from '../../store/hooks';
import { useEditor, useEntry } from '../../techniques/common/editorContext';
import { sizes } from '../../theme';
import { removeVote, selectBallot } from './roundModel';

export const BallotRow = memo(function BallotRowView({
  entryId,
}: {
  entryId: string;
}): ReactElement | null {
  const { fileId, technique, canEdit } = useEditor();
  const { store, actions } = useAppStore();
  const { haptics } = useServices();
  const reportRefusal = useRefusalToast();
  const idea = useEntry(entryId);
  const isConnected = useAppState(state => state.isConnected);
  const voteCount = useAppState(
    state => selectBallot(state, fileId).filter(id => id === entryId).length,
  );
  if (!idea) {
    return null;
  }

  function changeBallot(change: (ballot: readonly string[]) => string[]): void {
    haptics.playImpact();
    actions
      .castVotes(fileId, change(selectBallot(store.getState(), fileId)))
      .then(reportRefusal);
  }

  return (
    <Card
      role="group"
      aria-label={idea.text}
      accent={voteCount > 0 ? technique.accent : undefined}
      style={styles.card}
    >
      <AppText weight="medium" style={styles.text}>
        {idea.text}
      </AppText>
      {voteCount > 0 && (
        <View style={styles.ownVotes}>
          <IconButton
            icon={MinusIcon}
            size={18}
            disabled={!canEdit || !isConnected}
            label={`Take back a vote for ${idea.text}`}
            onPress={() => changeBallot(ballot => removeVote(ballot, entryId))}
          />
          <AppText variant="bar">{voteCount}</AppText>
        </View>
      )}
      {canEdit && (
        <IconButton
          icon={PlusIcon}
          size={18}
          tone="textPrimary"
          disabled={!isConnected}
          label={`Vote for ${idea.text}`}
          onPress={() => changeBallot(ballot => [...ballot, entryId])}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row,
    marginBottom: 8,
    paddingStart: sizes.pageMargin,
    paddingEnd: 4,
  },
  text: { flex: 1, paddingVertical: 12, paddingEnd: 8 },
  ownVotes: { flexDirection: 'row', alignItems: 'center' },
});
