import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayProvider } from './components/overlay';
import { ErrorBoundary } from './features/startup/ErrorBoundary';
import { StoreLoader } from './features/startup/StoreLoader';
import { ServicesContext, useServices } from './hooks/useServices';
import { AppNavigationContainer } from './navigation/AppNavigationContainer';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { useAppState } from './store/hooks';
import { ThemeProvider } from './theme';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StoreLoader>
              <LoadedApp />
            </StoreLoader>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function LoadedApp(): ReactElement {
  const appearance = useAppState(state => state.preferences.appearance);
  const { systemAppearance } = useServices();
  useEffect(
    () => systemAppearance.setAppearance(appearance),
    [appearance, systemAppearance],
  );
  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary>
        <AppNavigationContainer>
          <OverlayProvider>
            <RootNavigator />
          </OverlayProvider>
        </AppNavigationContainer>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
