import type { ReactElement } from 'react';
import { FormPage } from '../../components/forms/FormPage';
import { useFormField } from '../../components/forms/useFormField';
import { AppText, Button } from '../../components/ui';
import { validateEmail } from '../../domain/validation';
import type { SignInPurpose } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/hooks';
import { EmailField } from './EmailField';

const TITLES: Record<SignInPurpose, string> = {
  sync: 'Sign in',
  share: 'Sign in to share',
  join: 'Sign in to join',
};

interface EmailStepProps {
  purpose: SignInPurpose;
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  purpose,
  initialEmail,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const actions = useActions();
  const isExpired = useAppState(state => state.session?.isExpired);

  function continueWithAddress(input: string): void {
    const email = validateEmail(input);
    if (email.ok) {
      onCodeSent(email.value);
    }
  }

  const field = useFormField(initialEmail, async input => {
    const result = await actions.requestSignInCode(input);
    if (result.ok) {
      continueWithAddress(input);
    }
    return result;
  });
  const reason = field.refusal?.reason;

  return (
    <FormPage
      title={isExpired ? 'Sign in again' : TITLES[purpose]}
      message={
        isExpired
          ? 'Your work is safe on this phone, and syncs once you’re back in.'
          : 'We’ll e-mail you a code, so there’s no password. If you’re new, this creates your account.'
      }
    >
      <EmailField
        label="E-mail address"
        autoComplete="email"
        autoFocus
        value={field.value}
        error={field.error}
        onChangeText={field.setValue}
        onSubmitEditing={() => field.submit()}
      />
      <Button
        label="Send code"
        isBusy={field.isSubmitting}
        onPress={field.submit}
      />
      {reason === 'rateLimited' && (
        <Button
          label="I already have a code"
          variant="secondary"
          onPress={() => continueWithAddress(field.value)}
        />
      )}
      {(reason === 'offline' || reason === 'serverUnavailable') && (
        <AppText variant="caption" tone="textTertiary">
          You can keep working, and sign in later.
        </AppText>
      )}
    </FormPage>
  );
}
