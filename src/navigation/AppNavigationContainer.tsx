import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../theme';

export function AppNavigationContainer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { splashScreen } = useServices();
  const { colors, scheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, scheme],
  );
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => splashScreen.hide()}
    >
      {children}
    </NavigationContainer>
  );
}
