import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount } from '../../components/formatting';
import { Banner } from '../../components/ui';
import { LIMITS } from '../../domain/limits';
import type { SyncErrorCause, SyncStatus } from '../../domain/syncStatus';
import { useActions } from '../../store/hooks';

const MESSAGES: Record<SyncErrorCause, string> = {
  serverUnavailable:
    'We can’t reach the server. Your work is safe on this phone.',
  signInRequired: 'You were signed out. Your work is safe on this phone.',
  storageFailed: 'Keep the app open, free some space, then retry.',
  fileLimit: `Your account already holds ${LIMITS.fileCount} files. New ones stay on this phone until you delete one.`,
  entryLimit: `The file already holds ${LIMITS.entryCount} entries. Yours stay on this phone until there is room.`,
  projectLimit: `Your account already holds ${LIMITS.projectCount} projects. New ones stay on this phone until you delete one.`,
  refused: 'The server didn’t accept a change. It’s safe on this phone.',
};

function describeFailure({ cause, pendingCount }: SyncStatus): string {
  if (cause === 'storageFailed') {
    return 'This phone couldn’t save your changes';
  }
  return pendingCount === 0
    ? 'Sync has stopped'
    : `${formatCount(pendingCount, 'change hasn’t', 'changes haven’t')} synced`;
}

export function SyncErrorBanner({
  status,
}: {
  status: SyncStatus;
}): ReactElement | null {
  const actions = useActions();
  const navigation = useNavigation();
  if (status.cause === null) {
    return null;
  }
  return (
    <Banner
      severity="danger"
      title={describeFailure(status)}
      message={MESSAGES[status.cause]}
      action={
        status.cause === 'signInRequired'
          ? {
              label: 'Sign in again',
              onPress: () => navigation.navigate('SignIn'),
            }
          : { label: 'Retry', onPress: actions.syncNow }
      }
    />
  );
}
