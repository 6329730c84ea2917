import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double-tap timeout. */
const GUARD_DURATION_MS = 300;

/**
 * Absorbs the second half of a double tap that opened an overlay. It would
 * dismiss the overlay, blur its field or press one of its buttons.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? (
    <View
      collapsable={false}
      focusable={false}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
