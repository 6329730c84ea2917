import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { MenuItem } from '../../components/overlay';
import type { TextAppearance } from '../../components/ui';
import { isErased } from '../../domain/entries';
import type { Entry } from '../../domain/types';
import { useActions } from '../../store/hooks';
import { radii, useTheme } from '../../theme';
import { EditableText } from './EditableText';
import { useEditor, useEditorView } from './editorContext';
import { useEntryActions } from './useEntryActions';
import { useEntryMenu } from './useEntryMenu';

interface EntryTextProps {
  entry: Entry;
  /** The accessible name of the input: "Idea", "Note". */
  label: string;
  appearance?: TextAppearance;
  relocationItems?: MenuItem[];
  style?: StyleProp<ViewStyle>;
}

/** An entry's text: tap to edit in place, long-press for its menu, erase to delete. */
export function EntryText({
  entry,
  relocationItems,
  style,
  ...textProps
}: EntryTextProps): ReactElement {
  const { fileId, canEdit, technique } = useEditor();
  const theme = useTheme();
  const actions = useActions();
  const { deleteEntry } = useEntryActions();
  const openEntryMenu = useEntryMenu();
  const isHighlighted = useEditorView(
    state => state.highlightedEntryId === entry.id,
  );
  return (
    <EditableText
      {...textProps}
      storedText={entry.text}
      placeholder={isErased(entry) ? 'Removed' : undefined}
      draftKey={`edit:${entry.id}`}
      canEdit={canEdit && !isErased(entry)}
      onSave={(text, previousText) =>
        actions.updateEntry(fileId, entry.id, { text }, { text: previousText })
      }
      isRequired
      onClear={() => deleteEntry(entry)}
      onLongPress={startEditing =>
        openEntryMenu(entry, { startEditing, relocationItems })
      }
      style={[
        style,
        isHighlighted && {
          backgroundColor: theme.resolveAccent(technique.accent).border,
          borderRadius: radii.small,
        },
      ]}
    />
  );
}
