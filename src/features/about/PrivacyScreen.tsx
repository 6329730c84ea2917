import type { ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Privacy" />
    </Screen>
  );
}
