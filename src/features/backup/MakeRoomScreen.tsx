import type { ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';

export function MakeRoomScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="MakeRoom" />
    </Screen>
  );
}
