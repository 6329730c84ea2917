import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves the screen once its subject is gone. A covered screen waits until it is uncovered. */
export function useCloseWhen(shouldClose: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldClose && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation, shouldClose]);
}
