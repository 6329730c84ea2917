import type { ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';

export function LicensesScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Licenses" />
    </Screen>
  );
}
