import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, ButtonRow, Screen, TopBar } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/hooks';
import { CodeField } from '../signIn/CodeField';
import { FormPage } from '../../components/forms/FormPage';
import { PasteButton } from '../signIn/PasteButton';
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
  const form = useJoinForm(props);

  return (
    <Screen>
      <TopBar />
      <FormPage
        title="Join a file"
        message="Enter the 6-character code from the file’s owner, or paste their link."
      >
        <CodeField
          label="Join code"
          autoFocus={!props.route.params?.code}
          autoComplete="off"
          keyboardType={KEYBOARD_TYPE}
          code={form.value}
          error={form.error}
          parseCode={parseJoinCode}
          onChange={form.setValue}
          onSubmit={form.submit}
        />
        <ButtonRow>
          <PasteButton
            findCode={findJoinCode}
            missingCodeMessage="Copy a join code or link first."
            onPaste={form.submit}
          />
          <Button
            label={isSignedIn ? 'Join' : 'Sign in and join'}
            isBusy={form.isSubmitting}
            onPress={form.submit}
            fillsRow
          />
        </ButtonRow>
      </FormPage>
    </Screen>
  );
}
