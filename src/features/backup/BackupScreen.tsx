import type { ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';

export function BackupScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Backup" />
    </Screen>
  );
}
