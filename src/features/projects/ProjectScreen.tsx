import type { ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';

export function ProjectScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Project" />
    </Screen>
  );
}
