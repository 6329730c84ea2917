import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../components/formatting';
import { useOverlay } from '../../components/overlay';
import type { IdeaFile } from '../../domain/types';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useActions } from '../../store/hooks';
import { listGuests } from '../sharing/guests';
import { useShareBackup, type SharedBackup } from './useShareBackup';

function describeDeletion(files: readonly IdeaFile[]): string {
  const subject =
    files.length === 1 ? `“${files[0]?.title}”` : `these ${files.length} files`;
  const location = files.some(file => file.ownerId !== null)
    ? 'your account'
    : 'this phone';
  const guestNote = files.some(file => listGuests(file.members).length > 0)
    ? ' Guests lose access too.'
    : '';
  return `Then you can delete ${subject} from ${location}.${guestNote}`;
}

/** Returns a function that offers a backup of `files`, and deletes them once the user says that it is saved. */
export function useMakeRoom(): [
  makeRoom: (files: readonly IdeaFile[]) => Promise<void>,
  isSaving: boolean,
] {
  const actions = useActions();
  const navigation = useNavigation();
  const { openDialog, showToast } = useOverlay();
  const reportRefusal = useRefusalToast();
  const shareBackup = useShareBackup();

  function deleteFiles(fileIds: readonly string[], backup: SharedBackup): void {
    if (!backup.isCurrent()) {
      showToast({
        message:
          'Something changed after the copy was made, so nothing was deleted. Save a new copy.',
      });
      return;
    }
    fileIds.forEach(fileId => reportRefusal(actions.deleteFile(fileId)));
    showToast({
      message: `${formatCount(fileIds.length, 'file')} deleted`,
      action: {
        label: 'Undo',
        onPress: () =>
          fileIds.forEach(fileId =>
            reportRefusal(actions.undoDeleteFile(fileId)),
          ),
      },
    });
    navigation.goBack();
  }

  return useExclusiveAction(async (files: readonly IdeaFile[]) => {
    const fileIds = files.map(({ id }) => id);
    const backup = await shareBackup(fileIds);
    if (backup) {
      openDialog({
        title: 'Did you save the copy?',
        message: `Check that “${backup.fileName}” is where you sent it.\n\n${describeDeletion(files)}`,
        actions: [
          {
            label: `Yes, delete ${formatCount(files.length, 'file')}`,
            variant: 'danger',
            onPress: () => deleteFiles(fileIds, backup),
          },
        ],
        cancelLabel: 'No, delete nothing',
      });
    }
  });
}
