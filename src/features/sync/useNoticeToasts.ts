import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOverlay } from '../../components/overlay';
import type { ToastOptions } from '../../components/overlay/overlayContext';
import { useAppStore } from '../../store/hooks';
import { describeNotice, type NoticeAction } from './noticeMessages';

/** Tells the user what happened outside any action of theirs. */
export function useNoticeToasts(): void {
  const { subscribeToNotices, actions } = useAppStore();
  const { showToast, dismissSheet } = useOverlay();
  const navigation = useNavigation();

  useEffect(() => {
    function createToastAction(action: NoticeAction): ToastOptions['action'] {
      switch (action.type) {
        case 'retry':
          return { label: 'Retry', onPress: actions.syncNow };
        case 'viewRecoveredText':
          return {
            label: 'View',
            onPress: () => {
              dismissSheet();
              navigation.navigate('RecoveredText');
            },
          };
        case 'openFile':
          return {
            label: 'Open',
            onPress: () => {
              dismissSheet();
              navigation.navigate('Editor', { fileId: action.fileId });
            },
          };
      }
    }
    return subscribeToNotices(notice => {
      const description = describeNotice(notice);
      if (description) {
        const { message, action } = description;
        showToast({ message, action: action && createToastAction(action) });
      }
    });
  }, [actions, dismissSheet, navigation, showToast, subscribeToNotices]);
}
