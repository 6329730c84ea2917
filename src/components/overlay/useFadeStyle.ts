import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { standardTiming } from '../../animations/motion';

/** Fades in on mount, and out once `isClosing` is set. */
export function useFadeStyle(
  isClosing: boolean,
): ReturnType<typeof useAnimatedStyle<{ opacity: number }>> {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.value = withTiming(isClosing ? 0 : 1, standardTiming);
  }, [isClosing, opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.value }));
}
