import { useNavigation } from '@react-navigation/native';
import { useOverlay } from '../../components/overlay';
import {
  ExportIcon,
  FilePdfIcon,
  QuestionIcon,
  StackIcon,
  TimerIcon,
  UserPlusIcon,
  UsersIcon,
} from '../../components/ui/icons';
import { isOwner } from '../../domain/access';
import { useShareText } from '../../hooks/useShareText';
import { useAppStore } from '../../store/hooks';
import { selectEntries, selectFile, selectRound } from '../../store/selectors';
import { useEditor } from '../../techniques/common/editorContext';
import { formatDocument } from '../../techniques/common/markdown';
import { StartRoundSheet } from '../rounds/StartRoundSheet';

export function useEditorMenu(): () => void {
  const { fileId, technique } = useEditor();
  const { store } = useAppStore();
  const { openMenu, openSheet } = useOverlay();
  const navigation = useNavigation();
  const shareText = useShareText();

  // The store is read on use: opening the menu saves a field that was being edited.
  function sendAsText(): void {
    const file = selectFile(store.getState(), fileId);
    const entries = selectEntries(store.getState(), fileId);
    if (file) {
      const blocks = technique.formatMarkdown({ file, entries });
      shareText(file.title, formatDocument(file, blocks));
    }
  }

  return () => {
    const file = selectFile(store.getState(), fileId);
    const hasEntries = selectEntries(store.getState(), fileId).length > 0;
    const isOwnFile = file !== undefined && isOwner(file);
    const isRoundRunning =
      selectRound(store.getState(), fileId)?.hasEnded === false;
    openMenu({
      label: 'File menu',
      groups: [
        [
          isOwnFile && {
            label: 'Share',
            icon: UserPlusIcon,
            onPress: () => navigation.navigate('Share', { fileId }),
          },
          {
            label: 'Guests',
            icon: UsersIcon,
            onPress: () =>
              navigation.navigate('Share', { fileId, section: 'guests' }),
          },
          isOwnFile && {
            label: 'Start a round',
            icon: TimerIcon,
            disabledReason: isRoundRunning ? 'A round is running' : undefined,
            onPress: () =>
              openSheet({
                label: 'Start a round',
                content: (
                  <StartRoundSheet fileId={fileId} technique={technique} />
                ),
              }),
          },
        ],
        [
          technique.canExportPdf && {
            label: 'Export PDF',
            icon: FilePdfIcon,
            disabledReason: hasEntries ? undefined : 'Add an idea first',
            onPress: () => navigation.navigate('PdfPreview', { fileId }),
          },
          { label: 'Send as text', icon: ExportIcon, onPress: sendAsText },
        ],
        [
          {
            label: 'Combine',
            icon: StackIcon,
            onPress: () =>
              navigation.navigate('Combine', { fileIds: [fileId] }),
          },
          {
            label: 'Help',
            icon: QuestionIcon,
            onPress: () =>
              navigation.navigate('HelpTopic', { techniqueId: technique.id }),
          },
        ],
      ],
    });
  };
}
