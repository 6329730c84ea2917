import type { ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';

export function TechniquePickerScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="TechniquePicker" />
    </Screen>
  );
}
