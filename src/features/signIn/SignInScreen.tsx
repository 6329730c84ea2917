import { useState, type ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';
import type { User } from '../../domain/types';
import type { ScreenProps } from '../../navigation/routes';
import { useBackButton } from '../../navigation/useBackButton';
import { useAppStore } from '../../store/hooks';
import { selectLocalFiles } from '../../store/selectors';
import type { AppState } from '../../store/state';
import type { UnsyncedSummary } from '../account/unsyncedWork';
import { AccountSwitchStep } from './AccountSwitchStep';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NameStep } from './NameStep';
import { selectActiveUser } from './session';

type Step =
  | { type: 'email' | 'code'; email: string }
  | { type: 'accountSwitch'; unsynced: UnsyncedSummary }
  | { type: 'name' };

function selectFirstStep(state: AppState): Step {
  return selectActiveUser(state)?.displayName === ''
    ? { type: 'name' }
    : { type: 'email', email: state.session?.user.email ?? '' };
}

export function SignInScreen({
  navigation,
  route,
}: ScreenProps<'SignIn'>): ReactElement {
  const { store } = useAppStore();
  const [step, setStep] = useState(() => selectFirstStep(store.getState()));

  function finishSignIn(): void {
    // The user can leave while a request is in flight.
    if (!navigation.isFocused()) {
      return;
    }
    if (selectLocalFiles(store.getState()).length > 0) {
      navigation.replace('UploadFiles');
    } else {
      navigation.goBack();
    }
  }

  function continueAsUser(user: User): void {
    if (user.displayName === '') {
      setStep({ type: 'name' });
    } else {
      finishSignIn();
    }
  }

  function dismissStep(): void {
    if (step.type === 'code') {
      setStep({ type: 'email', email: step.email });
    } else if (step.type === 'accountSwitch') {
      setStep(selectFirstStep(store.getState()));
    } else if (step.type === 'name') {
      finishSignIn();
    } else {
      navigation.goBack();
    }
  }
  useBackButton(dismissStep, step.type !== 'email');

  return (
    <Screen>
      <TopBar
        dismissal={step.type === 'name' ? 'close' : 'back'}
        onDismiss={dismissStep}
      />
      {step.type === 'email' && (
        <EmailStep
          purpose={route.params?.purpose ?? 'sync'}
          initialEmail={step.email}
          onCodeSent={email => setStep({ type: 'code', email })}
        />
      )}
      {step.type === 'code' && (
        <CodeStep
          email={step.email}
          onVerified={outcome =>
            outcome.status === 'signedIn'
              ? continueAsUser(outcome.user)
              : setStep({ type: 'accountSwitch', unsynced: outcome.unsynced })
          }
        />
      )}
      {step.type === 'accountSwitch' && (
        <AccountSwitchStep
          unsynced={step.unsynced}
          onSignedIn={continueAsUser}
          onCancel={dismissStep}
        />
      )}
      {step.type === 'name' && <NameStep onSaved={finishSignIn} />}
    </Screen>
  );
}
