import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeTime } from '../../components/formatting';
import { AppText, Card } from '../../components/ui';
import type { Entry } from '../../domain/types';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppState } from '../../store/hooks';
import { blendColors, radii, useAccent, useTheme } from '../../theme';
import {
  useEditor,
  useEntries,
  useEntry,
  useIsComposing,
} from '../common/editorContext';
import { EntryText } from '../common/EntryText';
import { AuthorLine } from './AuthorLine';
import { describeFoldedSegments } from './composition';
import { useAuthorIdentity } from './useAuthorIdentity';

const FOLD_DEPTHS = [4, 3, 2, 1];
const MINUTE_MS = 60_000;

export function LastSegmentCard({
  entryId,
}: {
  entryId: string;
}): ReactElement | null {
  const segment = useEntry(entryId);
  const foldedCount = useEntries(entries => entries.length - 1);
  const isComposing = useIsComposing();
  if (!segment) {
    return null;
  }
  return (
    <>
      {!isComposing && <FoldStack foldedCount={foldedCount} />}
      <Card style={isComposing ? styles.compactCard : styles.card}>
        <AppText variant="caption" tone="textTertiary">
          {foldedCount > 0
            ? describeFoldedSegments(foldedCount)
            : 'The opening'}
        </AppText>
        <EntryText
          entry={segment}
          label="Segment"
          appearance={{
            variant: isComposing ? 'longText' : 'heading',
            weight: 'medium',
          }}
          style={isComposing ? styles.compactText : styles.text}
        />
        {!isComposing && <SegmentByline segment={segment} />}
      </Card>
    </>
  );
}

/** The edges of the folded segments, behind the card. */
function FoldStack({ foldedCount }: { foldedCount: number }): ReactElement {
  const { colors } = useTheme();
  const { color } = useAccent(useEditor().technique.accent);
  return (
    <View style={styles.stack}>
      {FOLD_DEPTHS.filter(depth => depth <= foldedCount).map(depth => (
        <View
          key={depth}
          style={[
            styles.fold,
            {
              marginHorizontal: depth * 12,
              backgroundColor: blendColors(color, colors.card, depth * 0.045),
              borderColor: colors.separator,
            },
          ]}
        />
      ))}
    </View>
  );
}

function SegmentByline({ segment }: { segment: Entry }): ReactElement {
  const getAuthorIdentity = useAuthorIdentity();
  const currentTime = useCurrentTime(MINUTE_MS);
  const isParked = useAppState(state => segment.id in state.parkedCauses);
  return (
    <AuthorLine
      author={getAuthorIdentity(segment.authorId)}
      detail={
        isParked
          ? 'Not synced'
          : formatRelativeTime(segment.createdAt, currentTime)
      }
    />
  );
}

const styles = StyleSheet.create({
  stack: { paddingTop: 12 },
  fold: {
    height: 16,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
  card: { padding: 22 },
  compactCard: { paddingTop: 12, paddingHorizontal: 16 },
  text: { paddingVertical: 20 },
  compactText: { paddingTop: 6, paddingBottom: 12 },
});
