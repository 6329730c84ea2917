import { useNavigation, type NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useOverlay } from '../../components/overlay';
import { useServices } from '../../hooks/useServices';
import type { RootStackParams } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';
import { selectFile } from '../../store/selectors';

function isEditorShowing(
  state: NavigationState | undefined,
  fileId: string,
): boolean {
  const route = state?.routes[state.index];
  return (
    route?.name === 'Editor' &&
    (route.params as RootStackParams['Editor']).fileId === fileId
  );
}

/** Signals the end of a round on any screen, without interrupting typing. */
export function useRoundEndAlert(): void {
  const { store, subscribeToNotices } = useAppStore();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { showToast } = useOverlay();
  useEffect(
    () =>
      subscribeToNotices(notice => {
        const file =
          notice.type === 'roundEnded' &&
          selectFile(store.getState(), notice.fileId);
        if (file) {
          haptics.playNotification();
          const message = `Time’s up in “${file.title}”`;
          if (isEditorShowing(navigation.getState(), file.id)) {
            AccessibilityInfo.announceForAccessibility(message);
          } else {
            showToast({ message });
          }
        }
      }),
    [haptics, navigation, showToast, store, subscribeToNotices],
  );
}
