import type { ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';

export function SignInScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="SignIn" />
    </Screen>
  );
}
