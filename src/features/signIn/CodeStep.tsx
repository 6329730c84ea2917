import type { ReactElement } from 'react';
import { FormPage } from '../../components/forms/FormPage';
import { useFormField } from '../../components/forms/useFormField';
import { AppText } from '../../components/ui';
import { createRefusal } from '../../domain/result';
import type { SignInOutcome } from '../../store/actions/account';
import { useActions } from '../../store/hooks';
import { CodeForm } from './CodeForm';
import { CODE_LENGTH } from './codeInput';
import { ResendButton } from './ResendButton';
import { findSignInCode, parseSignInCode } from './signInCodes';

interface CodeStepProps {
  email: string;
  onVerified: (outcome: SignInOutcome) => void;
}

export function CodeStep({ email, onVerified }: CodeStepProps): ReactElement {
  const actions = useActions();
  const field = useFormField('', async code => {
    if (code.length < CODE_LENGTH) {
      return createRefusal('invalidInput', 'Enter all 6 digits.');
    }
    const result = await actions.verifySignInCode(email, code);
    if (result.ok) {
      onVerified(result.value);
    }
    return result;
  });
  return (
    <FormPage
      title="Check your inbox"
      message={
        <>
          We sent a 6-digit code to <AppText weight="medium">{email}</AppText>.
          It works for 10&nbsp;minutes.
        </>
      }
    >
      <CodeForm
        field={field}
        label="6-digit code"
        autoFocus
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        keyboardType="number-pad"
        parseCode={parseSignInCode}
        findCode={findSignInCode}
        missingCodeMessage="Copy the code from the e-mail first."
        submitLabel="Sign in"
      />
      <ResendButton email={email} onSent={() => field.setValue('')} />
    </FormPage>
  );
}
