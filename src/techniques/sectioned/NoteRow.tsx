import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlay } from '../../components/overlay';
import { Card, Separator } from '../../components/ui';
import { ArrowRightIcon } from '../../components/ui/icons';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useActions } from '../../store/hooks';
import { CaptionedEntry } from '../common/CaptionedEntry';
import { useEditor, useEntries, useEntry } from '../common/editorContext';
import { filterBySection } from '../common/entryQueries';
import type { Section } from './types';

interface NoteRowProps {
  entryId: string;
  sections: readonly Section[];
}

export const NoteRow = memo(function NoteRowView({
  entryId,
  sections,
}: NoteRowProps): ReactElement | null {
  const { fileId, canEdit } = useEditor();
  const actions = useActions();
  const checkResult = useRefusalToast();
  const { openMenu, showToast } = useOverlay();
  const note = useEntry(entryId);
  const sectionId = note?.section ?? '';
  // A viewer's section has no "Add a note" row to close its card.
  const closesCard = useEntries(
    entries =>
      !canEdit && filterBySection(entries, sectionId).pop()?.id === entryId,
  );
  if (!note) {
    return null;
  }

  function moveNote({ id, title }: Section): void {
    if (checkResult(actions.moveEntryToSection(fileId, entryId, id))) {
      showToast({ message: `Moved to ${title}` });
    }
  }

  function openSectionMenu(): void {
    const items = sections
      .filter(section => section.id !== sectionId)
      .map(section => ({
        label: section.title,
        leading: section.renderSymbol(28),
        onPress: () => moveNote(section),
      }));
    openMenu({ label: 'Move to', title: 'Move to', groups: [items] });
  }

  return (
    <Card hasTopEdge={false} hasBottomEdge={closesCard}>
      <View style={styles.row}>
        <CaptionedEntry
          entry={note}
          label="Note"
          relocationItems={[
            {
              label: 'Move to…',
              icon: ArrowRightIcon,
              onPress: openSectionMenu,
            },
          ]}
        />
      </View>
      {!closesCard && <Separator />}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingStart: 16 },
});
