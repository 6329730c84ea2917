import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Glyph, Separator } from '../../components/ui';
import { ArrowUpRightIcon } from '../../components/ui/icons';
import { useAccent } from '../../theme';
import { AddEntryButton } from '../common/AddEntryButton';
import { CaptionedEntry } from '../common/CaptionedEntry';
import { useEditor, useEntries, useEntry } from '../common/editorContext';
import { filterByParent } from '../common/entryQueries';
import { NumberedEntry, SYMBOL_COLUMN_WIDTH } from '../common/NumberedEntry';
import { getImprovementDraftKey } from './parts';

interface PartCardProps {
  partId: string;
  index: number;
  isComposerOpen: boolean;
  onAddImprovement: (partId: string) => void;
}

export const PartCard = memo(function PartCardView({
  partId,
  index,
  isComposerOpen,
  onAddImprovement,
}: PartCardProps): ReactElement | null {
  const { canEdit } = useEditor();
  const part = useEntry(partId);
  const improvementIds = useEntries(entries =>
    filterByParent(entries, partId).map(({ id }) => id),
  );
  if (!part) {
    return null;
  }
  return (
    <Card role="group" aria-label={part.text} style={styles.card}>
      <NumberedEntry
        entry={part}
        index={index}
        label="Part"
        appearance={{ weight: 'semibold' }}
      />
      {improvementIds.map(id => (
        <ImprovementRow key={id} entryId={id} />
      ))}
      {canEdit && (
        <>
          <Separator />
          <AddEntryButton
            label="Add an improvement"
            accessibilityLabel={`Add an improvement to ${part.text}`}
            draftKey={getImprovementDraftKey(partId)}
            isComposerOpen={isComposerOpen}
            onPress={() => onAddImprovement(partId)}
            style={styles.addButton}
          />
        </>
      )}
    </Card>
  );
});

const ImprovementRow = memo(function ImprovementRowView({
  entryId,
}: {
  entryId: string;
}): ReactElement | null {
  const { color } = useAccent(useEditor().technique.accent);
  const improvement = useEntry(entryId);
  if (!improvement) {
    return null;
  }
  return (
    <>
      <Separator />
      <View style={styles.improvement}>
        <View style={styles.arrow}>
          <Glyph
            icon={ArrowUpRightIcon}
            size={16}
            weight="bold"
            color={color}
          />
        </View>
        <CaptionedEntry entry={improvement} label="Improvement" />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  improvement: { flexDirection: 'row' },
  arrow: { width: SYMBOL_COLUMN_WIDTH, alignItems: 'center', paddingTop: 14.5 },
  addButton: { gap: 16 },
});
