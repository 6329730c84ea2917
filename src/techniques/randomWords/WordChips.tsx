import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOverlay } from '../../components/overlay';
import { Chip, ChipGroup } from '../../components/ui';
import { XIcon } from '../../components/ui/icons';
import type { Entry } from '../../domain/types';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useEditor, useEditorView } from '../common/editorContext';
import { useEntryActions } from '../common/useEntryActions';
import { useEntryMenu } from '../common/useEntryMenu';
import { EditWordSheet } from './EditWordSheet';

interface WordChipsProps {
  /** The accessible name of the group. */
  label: string;
  words: readonly Entry[];
}

/** About as many chips as fill a phone's screen. The rest follow after the first paint. */
const INITIAL_CHIP_COUNT = 24;

export function WordChips({ label, words }: WordChipsProps): ReactElement {
  const { openSheet } = useOverlay();
  const chipCount = useDeferredValue(Infinity, INITIAL_CHIP_COUNT);

  const editWord = useLatestCallback((word: Entry) => {
    const otherWords = words.filter(({ id }) => id !== word.id);
    openSheet({
      label: 'Edit word',
      content: <EditWordSheet word={word} otherWords={otherWords} />,
    });
  });

  return (
    <View role="group" aria-label={label}>
      <ChipGroup>
        {words.slice(0, chipCount).map(word => (
          <WordChip key={word.id} word={word} onEdit={editWord} />
        ))}
      </ChipGroup>
    </View>
  );
}

interface WordChipProps {
  word: Entry;
  onEdit: (word: Entry) => void;
}

/** Tapping a word deletes it, with Undo. A long press opens its menu. */
const WordChip = memo(function WordChipView({
  word,
  onEdit,
}: WordChipProps): ReactElement {
  const { canEdit, technique } = useEditor();
  const { deleteEntry } = useEntryActions();
  const openEntryMenu = useEntryMenu();
  const isHighlighted = useEditorView(
    state => state.highlightedEntryId === word.id,
  );

  function openMenu(): void {
    openEntryMenu(word, { startEditing: () => onEdit(word) });
  }

  return (
    <Chip
      label={word.text}
      aria-label={canEdit ? `Remove ${word.text}` : word.text}
      accent={technique.accent}
      isHighlighted={isHighlighted}
      trailingIcon={canEdit ? XIcon : undefined}
      onPress={canEdit ? () => deleteEntry(word) : openMenu}
      onLongPress={openMenu}
    />
  );
});
