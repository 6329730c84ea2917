import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../components/formatting';
import {
  AppText,
  Banner,
  Card,
  IconButton,
  ScreenFooter,
} from '../../components/ui';
import {
  CloudSlashIcon,
  HandPointingIcon,
  MinusIcon,
  PlusIcon,
} from '../../components/ui/icons';
import { LIMITS } from '../../domain/limits';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useServices } from '../../hooks/useServices';
import { useAppState, useAppStore } from '../../store/hooks';
import { selectRound } from '../../store/selectors';
import type { AppState } from '../../store/state';
import {
  useEditor,
  useEntries,
  useEntry,
} from '../../techniques/common/editorContext';
import { EditorList } from '../../techniques/common/EditorList';
import { sizes } from '../../theme';
import { removeVote } from './roundModel';

function selectBallot(state: AppState, fileId: string): readonly string[] {
  return selectRound(state, fileId)?.ballot ?? [];
}

function renderRow(entryId: string): ReactElement {
  return <BallotRow entryId={entryId} />;
}

/** The ideas without their stars and authors, which would bias a vote. */
export function VoteBallot(): ReactElement {
  const { canEdit } = useEditor();
  const entryIds = useEntries(entries => entries.map(entry => entry.id));
  return (
    <>
      <EditorList rowKeys={entryIds} renderRow={renderRow} />
      {canEdit && (
        <ScreenFooter>
          <BallotStatus />
        </ScreenFooter>
      )}
    </>
  );
}

function BallotStatus(): ReactElement {
  const { fileId } = useEditor();
  const isConnected = useAppState(state => state.isConnected);
  const remainingCount = useAppState(
    state => LIMITS.voteCount - selectBallot(state, fileId).length,
  );
  if (!isConnected) {
    return (
      <Banner
        severity="warning"
        icon={CloudSlashIcon}
        title="Voting needs a connection"
        message="Votes that you have already cast still count."
      />
    );
  }
  return (
    <Banner
      icon={HandPointingIcon}
      title={
        remainingCount === 0
          ? 'All your votes are in'
          : `${formatCount(remainingCount, 'vote')} left`
      }
      message={
        remainingCount === 0
          ? 'You can change them until time is up.'
          : 'Spread them out, or put them all on one idea.'
      }
    />
  );
}

const BallotRow = memo(function BallotRowView({
  entryId,
}: {
  entryId: string;
}): ReactElement | null {
  const { fileId, technique, canEdit } = useEditor();
  const { store, actions } = useAppStore();
  const { haptics } = useServices();
  const reportRefusal = useRefusalToast();
  const idea = useEntry(entryId);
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
            disabled={!canEdit}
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
