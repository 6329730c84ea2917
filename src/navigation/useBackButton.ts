import {
  useFocusEffect,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useLatestCallback } from '../hooks/useLatestCallback';

/** While `isEnabled`, Android's back button and iOS's back swipe call `onPress` instead of leaving the screen. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const navigation = useNavigation();
  // The native stack reports a prevented swipe as POP, which the app itself never dispatches.
  usePreventRemove(isEnabled, ({ data: { action } }) =>
    action.type === 'POP' ? onPress() : navigation.dispatch(action),
  );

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
