import type { ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';

export function AccountScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Account" />
    </Screen>
  );
}
