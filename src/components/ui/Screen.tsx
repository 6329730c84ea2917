import { useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, sizes, useTheme } from '../../theme';
import { KeyboardSafeView } from './KeyboardSafeView';
import { ScreenSurfaceContext } from './screenSurface';

interface ScreenProps {
  background?: 'background' | 'editorBackground';
  children: ReactNode;
}

/** Keeps its children inside the safe area, above the keyboard, and at most 640 wide. */
export function Screen({
  background = 'background',
  children,
}: ScreenProps): ReactElement {
  const backgroundColor = useTheme().colors[background];
  const insets = useSafeAreaInsets();
  const surface = useMemo(
    () => ({ backgroundColor, bottomInset: insets.bottom }),
    [backgroundColor, insets.bottom],
  );
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardSafeView style={{ backgroundColor }}>
      <View style={[styles.fill, safeAreaPadding]}>
        <View style={[styles.fill, contentColumn]}>
          <ScreenSurfaceContext value={surface}>
            {children}
          </ScreenSurfaceContext>
        </View>
      </View>
    </KeyboardSafeView>
  );
}

/** The screen's main action, within thumb reach. Place it last in a Screen. */
export function ScreenFooter({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { backgroundColor } = useContext(ScreenSurfaceContext);
  return <View style={[styles.footer, { backgroundColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: 8, paddingVertical: 8, paddingHorizontal: sizes.pageMargin },
});
