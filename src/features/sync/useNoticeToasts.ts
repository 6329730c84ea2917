import { useEffect } from 'react';
import { useOverlay } from '../../components/overlay';
import { useAppStore } from '../../store/hooks';

/** Tells the user what happened outside any action of theirs. */
export function useNoticeToasts(): void {
  const { subscribeToNotices, actions } = useAppStore();
  const { showToast } = useOverlay();
  useEffect(
    () =>
      subscribeToNotices(notice => {
        if (notice.type === 'storageFailed') {
          showToast({
            message:
              'This phone couldn’t save your last change. It is still on screen.',
            action: { label: 'Retry', onPress: actions.syncNow },
          });
        }
      }),
    [actions, showToast, subscribeToNotices],
  );
}
