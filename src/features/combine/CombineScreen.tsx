import type { ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';

export function CombineScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Combine" />
    </Screen>
  );
}
