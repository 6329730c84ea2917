import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useLatestCallback } from '../hooks/useLatestCallback';

/** While `isEnabled`, Android's back button calls `onPress` instead of leaving the screen. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const handlePress = useLatestCallback(() => {
    onPress();
    return true;
  });
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !isEnabled) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        handlePress,
      );
      return () => subscription.remove();
    }, [handlePress, isEnabled]),
  );
}
