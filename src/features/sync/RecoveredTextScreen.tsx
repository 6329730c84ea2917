import type { ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';

export function RecoveredTextScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="RecoveredText" />
    </Screen>
  );
}
