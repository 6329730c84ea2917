import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOverlay } from '../../components/overlay';
import { Chip, ChipGroup } from '../../components/ui';
import { XIcon } from '../../components/ui/icons';
import type { Entry } from '../../domain/types';
import { useEditor, useEditorView } from '../common/editorContext';
import { useEntryActions } from '../common/useEntryActions';
import { useEntryMenu } from '../common/useEntryMenu';
import { EditWordSheet } from './EditWordSheet';

interface WordChipsProps {
  /** The accessible name of the group. */
  label: string;
  words: readonly Entry[];
}

/** Tapping a word deletes it, with Undo. A long press opens its menu. */
export function WordChips({ label, words }: WordChipsProps): ReactElement {
  const { canEdit, technique } = useEditor();
  const { deleteEntry } = useEntryActions();
  const { openSheet } = useOverlay();
  const openEntryMenu = useEntryMenu();
  const highlightedId = useEditorView(state => state.highlightedEntryId);

  function openWordMenu(word: Entry): void {
    const otherWords = words.filter(({ id }) => id !== word.id);
    openEntryMenu(word, {
      startEditing: () =>
        openSheet({
          label: 'Edit word',
          content: <EditWordSheet word={word} otherWords={otherWords} />,
        }),
    });
  }

  return (
    <View role="group" aria-label={label}>
      <ChipGroup>
        {words.map(word => (
          <Chip
            key={word.id}
            label={word.text}
            aria-label={canEdit ? `Remove ${word.text}` : word.text}
            accent={technique.accent}
            isHighlighted={word.id === highlightedId}
            trailingIcon={canEdit ? XIcon : undefined}
            onPress={() => (canEdit ? deleteEntry(word) : openWordMenu(word))}
            onLongPress={() => openWordMenu(word)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
