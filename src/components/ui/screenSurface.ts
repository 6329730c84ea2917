import { createContext, useContext } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

interface ScreenSurface {
  backgroundColor?: string;
  bottomInset: number;
}

/** The default applies in a sheet, which has no Screen. */
export const ScreenSurfaceContext = createContext<ScreenSurface>({
  bottomInset: 0,
});

interface ScrollEdgeProps {
  style: StyleProp<ViewStyle>;
  contentContainerStyle: StyleProp<ViewStyle>;
}

/**
 * Extends a screen's last scroll view over the bottom inset, so that content
 * scrolls under the home bar. A ScreenFooter covers the extension.
 */
export function useScrollEdgeProps(): ScrollEdgeProps {
  const { bottomInset } = useContext(ScreenSurfaceContext);
  return {
    style: { marginBottom: -bottomInset },
    contentContainerStyle: { paddingBottom: bottomInset + 12 },
  };
}
