import type { ReactElement } from 'react';
import { Banner } from '../../components/ui';
import { CloudWarningIcon } from '../../components/ui/icons';
import { useAppState } from '../../store/hooks';

/** Shown while the account may hold text that this phone lacks. */
export function SyncWarning(): ReactElement | null {
  const isOutOfSync = useAppState(
    ({ session, isConnected, syncStatus, downloadProgress }) =>
      session !== null &&
      (!isConnected ||
        syncStatus.state === 'error' ||
        downloadProgress !== null),
  );
  return isOutOfSync ? (
    <Banner
      severity="warning"
      icon={CloudWarningIcon}
      message="This phone isn’t up to date with your account. A backup made now may miss what was written elsewhere."
    />
  ) : null;
}
