import { useMemo } from 'react';
import { useOverlay } from '../../components/overlay';
import { truncateText } from '../../domain/text';
import type { Entry, NewEntry } from '../../domain/types';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useServices } from '../../hooks/useServices';
import type { EntryChanges } from '../../store/actions/entries';
import { useActions } from '../../store/hooks';
import { useEditor } from './editorContext';

interface EntryActions {
  /** Returns whether the entry was added. */
  addEntry: (input: NewEntry) => boolean;
  updateEntry: (entryId: string, changes: Omit<EntryChanges, 'text'>) => void;
  moveEntry: (entryId: string, toIndex: number) => void;
  deleteEntry: (entry: Entry) => void;
}

const QUOTED_TEXT_LENGTH = 32;

/** The open file's entry actions, with their haptics and toasts. Identities are stable. */
export function useEntryActions(): EntryActions {
  const { fileId, technique } = useEditor();
  const actions = useActions();
  const { haptics } = useServices();
  const { showToast } = useOverlay();
  const checkResult = useRefusalToast();

  return useMemo(() => {
    function confirmWithHaptic(isAccepted: boolean): boolean {
      if (isAccepted) {
        haptics.playImpact();
      }
      return isAccepted;
    }
    return {
      addEntry: input =>
        confirmWithHaptic(checkResult(actions.addEntry(fileId, input))),
      updateEntry: (entryId, changes) =>
        confirmWithHaptic(
          checkResult(actions.updateEntry(fileId, entryId, changes)),
        ),
      moveEntry: (entryId, toIndex) =>
        confirmWithHaptic(
          checkResult(actions.moveEntry(fileId, entryId, toIndex)),
        ),
      deleteEntry: entry => {
        if (checkResult(actions.deleteEntry(fileId, entry.id))) {
          showToast({
            message:
              technique.deletionMessage ??
              `“${truncateText(entry.text, QUOTED_TEXT_LENGTH)}” deleted`,
            action: {
              label: 'Undo',
              onPress: () => checkResult(actions.undoDeleteEntry(entry.id)),
            },
          });
        }
      },
    };
  }, [actions, checkResult, fileId, haptics, showToast, technique]);
}
