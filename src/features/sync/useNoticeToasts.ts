import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOverlay } from '../../components/overlay';
import { useAppStore } from '../../store/hooks';
import { describeNotice } from './noticeMessages';

/** Tells the user what happened outside any action of theirs. */
export function useNoticeToasts(): void {
  const { subscribeToNotices, actions } = useAppStore();
  const { showToast, dismissSheet } = useOverlay();
  const navigation = useNavigation();

  useEffect(() => {
    const toastActions = {
      retry: { label: 'Retry', onPress: actions.syncNow },
      viewRecoveredText: {
        label: 'View',
        onPress: () => {
          dismissSheet();
          navigation.navigate('RecoveredText');
        },
      },
    };
    return subscribeToNotices(notice => {
      const description = describeNotice(notice);
      if (description) {
        const { message, action } = description;
        showToast({ message, action: action && toastActions[action] });
      }
    });
  }, [actions, dismissSheet, navigation, showToast, subscribeToNotices]);
}
