import { useEffect } from 'react';
import { useOverlay } from '../../components/overlay';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../store/hooks';
import { selectFile } from '../../store/selectors';

/** Signals the end of a round on any screen, without interrupting typing. */
export function RoundEndAlert(): null {
  const { store, subscribeToNotices } = useAppStore();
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
          showToast({ message: `Time’s up in “${file.title}”` });
        }
      }),
    [haptics, showToast, store, subscribeToNotices],
  );
  return null;
}
