import { Easing, FadeInDown } from 'react-native-reanimated';

// Reanimated skips each of these while the system's Reduce Motion is on.

export const EXIT_DURATION_MS = 180;

export const standardTiming = {
  duration: EXIT_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};

export const sheetSpring = {
  stiffness: 340,
  damping: 34,
  mass: 1,
  overshootClamping: true,
};

export const slideInAnimation = FadeInDown.duration(200);
