import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useOverlay, type MenuItem } from '../../components/overlay';
import { RowReorderingContext } from '../../components/ui';
import {
  ArrowBendDownRightIcon,
  ArrowDownIcon,
  ArrowUpIcon,
  CopyIcon,
  PencilSimpleIcon,
  TrashIcon,
} from '../../components/ui/icons';
import { canDeleteEntry } from '../../domain/access';
import type { Entry } from '../../domain/types';
import { useCopyText } from '../../hooks/useCopyText';
import { useAppStore } from '../../store/hooks';
import { selectEntries, selectFile, selectUserId } from '../../store/selectors';
import { useEditor } from './editorContext';
import { useEntryActions } from './useEntryActions';

interface EntryMenuOptions {
  startEditing?: () => void;
  /** For an entry that the user may remove from where it is, such as "Move to". */
  relocationItems?: MenuItem[];
}

export function useEntryMenu(): (
  entry: Entry,
  options?: EntryMenuOptions,
) => void {
  const { fileId, canEdit, technique } = useEditor();
  const { store } = useAppStore();
  const { openMenu } = useOverlay();
  const { deleteEntry } = useEntryActions();
  const navigation = useNavigation();
  const copyText = useCopyText();
  const rowReordering = useContext(RowReorderingContext);

  return (entry, { startEditing, relocationItems = [] } = {}) => {
    const state = store.getState();
    const file = selectFile(state, fileId);
    const canDelete = file && canDeleteEntry(file, entry, selectUserId(state));
    const canContinue =
      file &&
      technique
        .listExcerpts({ file, entries: selectEntries(state, fileId) })
        .some(excerpt => excerpt.entryId === entry.id);
    // A child entry shares its parent's row, and moving that row would move the parent.
    const reordering = entry.parentId === null ? rowReordering : null;
    openMenu({
      label: 'Entry options',
      title: entry.text,
      groups: [
        [
          canEdit &&
            startEditing && {
              label: 'Edit',
              icon: PencilSimpleIcon,
              onPress: startEditing,
            },
          {
            label: 'Copy',
            icon: CopyIcon,
            onPress: () => copyText(entry.text),
          },
          reordering?.moveUp && {
            label: 'Move up',
            icon: ArrowUpIcon,
            onPress: reordering.moveUp,
          },
          reordering?.moveDown && {
            label: 'Move down',
            icon: ArrowDownIcon,
            onPress: reordering.moveDown,
          },
          ...(canDelete ? relocationItems : []),
          canContinue && {
            label: 'Continue with another technique',
            icon: ArrowBendDownRightIcon,
            onPress: () =>
              navigation.navigate('TechniquePicker', {
                continuation: { fileId, entryIds: [entry.id] },
              }),
          },
        ],
        [
          canDelete && {
            label: 'Delete',
            icon: TrashIcon,
            isDestructive: true,
            onPress: () => deleteEntry(entry),
          },
        ],
      ],
    });
  };
}
