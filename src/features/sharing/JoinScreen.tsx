import type { ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';

export function JoinScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Join" />
    </Screen>
  );
}
