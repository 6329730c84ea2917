import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOverlay } from '../../components/overlay';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../store/hooks';
import { findLinkCode } from './joinCodes';

/** Opens Join File for each join link, and at launch for a join that a restart interrupted. */
export function useJoinLinks(): void {
  const { deepLinks } = useServices();
  const { store } = useAppStore();
  const { dismissSheet } = useOverlay();
  const navigation = useNavigation();

  useEffect(() => {
    function openJoinScreen(code: string | null | undefined): void {
      if (code) {
        dismissSheet();
        navigation.navigate('Join', { code }, { pop: true });
      }
    }
    const { pendingJoinCode } = store.getState().preferences;
    deepLinks
      .getInitialUrl()
      .then(url => openJoinScreen(findLinkCode(url ?? '') ?? pendingJoinCode));
    return deepLinks.subscribe(url => openJoinScreen(findLinkCode(url)));
  }, [deepLinks, dismissSheet, navigation, store]);
}
