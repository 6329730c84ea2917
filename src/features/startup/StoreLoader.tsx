import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { NewerDatabaseError } from '../../domain/errors';
import { useServices } from '../../hooks/useServices';
import { createAppStore, type AppStore } from '../../store/createAppStore';
import { AppStoreProvider } from '../../store/hooks';
import { ThemeProvider } from '../../theme';
import { RecoveryScreen, type FailureKind } from './RecoveryScreen';

interface FailedAttempt {
  attemptCount: number;
  failure: FailureKind;
}

/** Opens the database, then renders its children. The splash screen covers the wait. */
export function StoreLoader({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [appStore, setAppStore] = useState<AppStore | null>(null);
  const [failedAttempt, setFailedAttempt] = useState<FailedAttempt | null>(
    null,
  );

  useEffect(() => {
    const loading = createAppStore(services);
    loading.then(setAppStore, (error: unknown) =>
      setFailedAttempt({
        attemptCount,
        failure:
          error instanceof NewerDatabaseError
            ? 'databaseNewer'
            : 'databaseUnavailable',
      }),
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
    failedAttempt && (
      <ThemeProvider appearance="system">
        <RecoveryScreen
          failure={failedAttempt.failure}
          // An overlapping attempt would open the database twice and dispose of the first store.
          isRetrying={attemptCount > failedAttempt.attemptCount}
          onRetry={() => setAttemptCount(failedAttempt.attemptCount + 1)}
        />
      </ThemeProvider>
    )
  );
}
