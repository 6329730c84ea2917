import { useNavigation } from '@react-navigation/native';
import { useOverlay } from '../../components/overlay';
import {
  CopyIcon,
  PencilSimpleIcon,
  SignOutIcon,
  StackIcon,
  TrashIcon,
} from '../../components/ui/icons';
import { canOpenFile, isOwner } from '../../domain/access';
import type { IdeaFile } from '../../domain/types';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useActions } from '../../store/hooks';
import { useLeaveFile } from '../sharing/useLeaveFile';
import { RenameSheet } from './RenameSheet';

interface FileActions {
  openFile(): void;
  openFileMenu(): void;
}

export function useFileActions(file: IdeaFile): FileActions {
  const actions = useActions();
  const navigation = useNavigation();
  const { openMenu, openSheet, showToast } = useOverlay();
  const reportRefusal = useRefusalToast();
  const [confirmLeave] = useLeaveFile(file);
  const { id: fileId, title } = file;

  function openRenameSheet(): void {
    openSheet({ label: 'Rename file', content: <RenameSheet file={file} /> });
  }

  function duplicateFile(): void {
    const result = actions.duplicateFile(fileId);
    if (reportRefusal(result)) {
      showToast({
        message: `“${title}” duplicated`,
        action: {
          label: 'Open',
          onPress: () =>
            navigation.navigate('Editor', { fileId: result.value }),
        },
      });
    }
  }

  function deleteFile(): void {
    if (reportRefusal(actions.deleteFile(fileId))) {
      showToast({
        message: `“${title}” deleted`,
        action: {
          label: 'Undo',
          onPress: () => reportRefusal(actions.undoDeleteFile(fileId)),
        },
      });
    }
  }

  function openFile(): void {
    if (canOpenFile(file)) {
      navigation.navigate('Editor', { fileId });
    } else {
      showToast({
        message:
          'You can open this file when its owner turns Collaborative on.',
      });
    }
  }

  function openFileMenu(): void {
    openMenu({
      label: 'File options',
      title,
      groups: [
        [
          isOwner(file) && {
            label: 'Rename',
            icon: PencilSimpleIcon,
            onPress: openRenameSheet,
          },
          canOpenFile(file) && {
            label: 'Duplicate',
            icon: CopyIcon,
            onPress: duplicateFile,
          },
          canOpenFile(file) && {
            label: 'Combine',
            icon: StackIcon,
            onPress: () =>
              navigation.navigate('Combine', { fileIds: [fileId] }),
          },
        ],
        [
          isOwner(file)
            ? {
                label: 'Delete',
                icon: TrashIcon,
                isDestructive: true,
                onPress: deleteFile,
              }
            : {
                label: 'Leave',
                icon: SignOutIcon,
                isDestructive: true,
                onPress: confirmLeave,
              },
        ],
      ],
    });
  }

  return { openFile, openFileMenu };
}
