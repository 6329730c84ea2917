import type { ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';

export function HelpTopicScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="HelpTopic" />
    </Screen>
  );
}
