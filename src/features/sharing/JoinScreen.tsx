import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { FormPage } from '../../components/forms/FormPage';
import { Screen, TopBar } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/hooks';
import { CodeForm } from '../signIn/CodeForm';
import { selectActiveUser } from '../signIn/session';
import { findJoinCode, parseJoinCode } from './joinCodes';
import { useJoinForm } from './useJoinForm';

// Latin letters and digits, with no suggestions to rewrite the code.
const KEYBOARD_TYPE = Platform.select({
  android: 'visible-password',
  ios: 'ascii-capable',
} as const);

export function JoinScreen(props: ScreenProps<'Join'>): ReactElement {
  const isSignedIn = useAppState(state => selectActiveUser(state) !== null);
  const field = useJoinForm(props);

  return (
    <Screen>
      <TopBar />
      <FormPage
        title="Join a file"
        message="Enter the 6-character code from the file’s owner, or paste their link."
      >
        <CodeForm
          field={field}
          label="Join code"
          autoFocus={!props.route.params?.code}
          autoComplete="off"
          keyboardType={KEYBOARD_TYPE}
          parseCode={parseJoinCode}
          findCode={findJoinCode}
          missingCodeMessage="Copy a join code or link first."
          submitLabel={isSignedIn ? 'Join' : 'Sign in and join'}
        />
      </FormPage>
    </Screen>
  );
}
