import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../components/formatting';
import {
  AppText,
  Button,
  Card,
  CheckMark,
  EmptyState,
  ProgressBar,
  ScreenFooter,
  SectionHeader,
  Touchable,
} from '../../components/ui';
import type { Round } from '../../domain/types';
import { useActions } from '../../store/hooks';
import {
  useEditor,
  useEntries,
  useEntry,
} from '../../techniques/common/editorContext';
import { EditorList } from '../../techniques/common/EditorList';
import { useEntryActions } from '../../techniques/common/useEntryActions';
import { useTheme } from '../../theme';
import { NextTechniques } from './NextTechniques';
import { listVotedIdeas } from './roundModel';

export function VoteResults({ round }: { round: Round }): ReactElement {
  const { fileId } = useEditor();
  const actions = useActions();
  const entryIds = useEntries(entries => entries.map(entry => entry.id));
  const results = useMemo(
    () => listVotedIdeas(round.results, entryIds),
    [entryIds, round.results],
  );
  const rowKeys = useMemo(
    () => results.map(result => result.entryId),
    [results],
  );
  const renderRow = useCallback(
    (entryId: string, index: number) => (
      <ResultRow
        entryId={entryId}
        voteCount={results[index]?.voteCount ?? 0}
        topVoteCount={results[0]?.voteCount ?? 1}
      />
    ),
    [results],
  );
  const totalVoteCount = results.reduce(
    (sum, result) => sum + result.voteCount,
    0,
  );
  return (
    <>
      <EditorList
        rowKeys={rowKeys}
        renderRow={renderRow}
        toolbar={
          results.length > 0 && (
            <SectionHeader
              title="Vote results"
              detail={`${formatCount(round.voterIds.length, 'person', 'people')} · ${formatCount(totalVoteCount, 'vote')}`}
              isFlush
              isFirst
            />
          )
        }
        emptyState={
          <EmptyState
            title="Nobody voted"
            message="Your ideas are all still in the list."
          />
        }
        footer={results.length > 0 ? <NextTechniques /> : undefined}
      />
      <ScreenFooter>
        <Button
          label="Back to the list"
          variant="secondary"
          onPress={() => actions.dismissRound(fileId)}
        />
      </ScreenFooter>
    </>
  );
}

interface ResultRowProps {
  entryId: string;
  voteCount: number;
  topVoteCount: number;
}

const ResultRow = memo(function ResultRowView({
  entryId,
  voteCount,
  topVoteCount,
}: ResultRowProps): ReactElement | null {
  const { canEdit } = useEditor();
  const { colors } = useTheme();
  const { updateEntry } = useEntryActions();
  const idea = useEntry(entryId);
  if (!idea) {
    return null;
  }
  const voteText = formatCount(voteCount, 'vote');
  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-label={`${idea.text}, ${voteText}`}
        aria-checked={idea.selected}
        disabled={!canEdit}
        onPress={() => updateEntry(entryId, { selected: !idea.selected })}
        style={styles.row}
      >
        <CheckMark isChecked={idea.selected} />
        <View style={styles.result}>
          <View style={styles.labels}>
            <AppText weight="medium" style={styles.text}>
              {idea.text}
            </AppText>
            <AppText variant="caption" tone="textSecondary">
              {voteText}
            </AppText>
          </View>
          <View aria-hidden>
            <ProgressBar
              label={voteText}
              fraction={voteCount / topVoteCount}
              color={colors.star}
            />
          </View>
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 8 },
  row: { flexDirection: 'row', gap: 12, padding: 14 },
  result: { flex: 1, gap: 10 },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  text: { flex: 1 },
});
