import type { ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';

export function UploadFilesScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="UploadFiles" />
    </Screen>
  );
}
