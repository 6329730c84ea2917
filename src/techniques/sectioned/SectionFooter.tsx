import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components/ui';
import { AddEntryButton } from '../common/AddEntryButton';
import { useEditor, useEntries } from '../common/editorContext';
import { getDraftKey } from './rowKeys';
import type { Section } from './types';

interface SectionFooterProps {
  section: Section;
  isComposerOpen: boolean;
  onAdd: (sectionId: string) => void;
}

export const SectionFooter = memo(function SectionFooterView({
  section,
  isComposerOpen,
  onAdd,
}: SectionFooterProps): ReactElement {
  const { canEdit } = useEditor();
  const hasNotes = useEntries(entries =>
    entries.some(entry => entry.section === section.id),
  );
  if (!canEdit && hasNotes) {
    return <View style={styles.footer} />;
  }
  return (
    <View style={styles.footer}>
      <Card hasTopEdge={false}>
        {canEdit ? (
          <AddEntryButton
            label="Add a note"
            accessibilityLabel={`Add a note to ${section.name}`}
            draftKey={getDraftKey(section.id)}
            isComposerOpen={isComposerOpen}
            onPress={() => onAdd(section.id)}
          />
        ) : (
          <AppText tone="textTertiary" style={styles.emptyText}>
            No notes yet
          </AppText>
        )}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { paddingBottom: 10 },
  emptyText: { paddingVertical: 12, paddingHorizontal: 16 },
});
