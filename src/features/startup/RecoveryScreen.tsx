import { useEffect, type ReactElement } from 'react';
import {
  Button,
  EmptyState,
  Screen,
  ScreenFooter,
  ScrollBody,
} from '../../components/ui';
import { useServices } from '../../hooks/useServices';

const EXPLANATIONS = {
  databaseUnavailable: {
    title: 'Your files didn’t open',
    message:
      'Nothing has been deleted. Check that your phone has free space, then try again.',
  },
  databaseNewer: {
    title: 'Update Sparkfold',
    message:
      'Your files were saved by a newer version of the app. They are safe, and will open once you update.',
  },
  renderError: {
    title: 'Something went wrong',
    message:
      'This screen couldn’t be shown. Your files are safe on this phone.',
  },
};

export type FailureKind = keyof typeof EXPLANATIONS;

interface RecoveryScreenProps {
  failure: FailureKind;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function RecoveryScreen({
  failure,
  isRetrying,
  onRetry,
}: RecoveryScreenProps): ReactElement {
  const { splashScreen } = useServices();
  useEffect(() => splashScreen.hide(), [splashScreen]);
  return (
    <Screen>
      <ScrollBody>
        <EmptyState {...EXPLANATIONS[failure]} />
      </ScrollBody>
      <ScreenFooter>
        <Button label="Try again" isBusy={isRetrying} onPress={onRetry} />
      </ScreenFooter>
    </Screen>
  );
}
