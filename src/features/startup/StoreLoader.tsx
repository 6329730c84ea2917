import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { NewerDatabaseError } from '../../domain/errors';
import { useServices } from '../../hooks/useServices';
import { createAppStore, type AppStore } from '../../store/createAppStore';
import { AppStoreProvider } from '../../store/hooks';
import { ThemeProvider } from '../../theme';
import { RecoveryScreen, type FailureKind } from './RecoveryScreen';

/** Opens the database, then renders its children. The splash screen covers the wait. */
export function StoreLoader({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [appStore, setAppStore] = useState<AppStore | null>(null);
  const [failure, setFailure] = useState<FailureKind | null>(null);

  useEffect(() => {
    const loading = createAppStore(services);
    loading.then(setAppStore, (error: unknown) =>
      setFailure(
        error instanceof NewerDatabaseError
          ? 'databaseNewer'
          : 'databaseUnavailable',
      ),
    );
    return () => {
      loading.then(
        loadedStore => loadedStore.dispose(),
        () => undefined,
      );
    };
  }, [attemptCount, services]);

  if (appStore) {
    return <AppStoreProvider appStore={appStore}>{children}</AppStoreProvider>;
  }
  return (
    failure && (
      <ThemeProvider appearance="system">
        <RecoveryScreen
          failure={failure}
          onRetry={() => setAttemptCount(count => count + 1)}
        />
      </ThemeProvider>
    )
  );
}
