import type { ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';

export function ShareScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Share" />
    </Screen>
  );
}
