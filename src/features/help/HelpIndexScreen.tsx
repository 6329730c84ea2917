import type { ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';

export function HelpIndexScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="HelpIndex" />
    </Screen>
  );
}
