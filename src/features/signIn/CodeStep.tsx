import { useState, type ReactElement } from 'react';
import { useOverlay } from '../../components/overlay';
import { AppText, Button, ButtonRow } from '../../components/ui';
import { createRefusal } from '../../domain/result';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useServices } from '../../hooks/useServices';
import type { SignInOutcome } from '../../store/actions/account';
import { useActions } from '../../store/hooks';
import { formatCountdown } from '../../components/formatting';
import { CodeField } from './CodeField';
import { CODE_LENGTH, findSignInCode, parseSignInCode } from './codeInput';
import { FormPage } from '../../components/forms/FormPage';
import { useFormField } from '../../components/forms/useFormField';
import { PasteButton } from './PasteButton';

const RESEND_DELAY_MS = 30_000;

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
      title="Check your e-mail"
      message={
        <>
          We sent a 6-digit code to <AppText weight="medium">{email}</AppText>.
          It works for 10 minutes.
        </>
      }
    >
      <CodeField
        label="6-digit code"
        autoFocus
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        keyboardType="number-pad"
        code={field.value}
        error={field.error}
        parseCode={parseSignInCode}
        onChange={field.setValue}
        onSubmit={field.submit}
      />
      <ButtonRow>
        <PasteButton
          findCode={findSignInCode}
          missingCodeMessage="Copy the code from the e-mail first."
          onPaste={field.submit}
        />
        <Button
          label="Sign in"
          isBusy={field.isSubmitting}
          onPress={field.submit}
          fillsRow
        />
      </ButtonRow>
      <ResendButton email={email} onSent={() => field.setValue('')} />
    </FormPage>
  );
}

interface ResendButtonProps {
  email: string;
  onSent: () => void;
}

function ResendButton({ email, onSent }: ResendButtonProps): ReactElement {
  const actions = useActions();
  const { clock } = useServices();
  const { showToast } = useOverlay();
  const reportRefusal = useRefusalToast();
  const [sentAt, setSentAt] = useState(() => clock.getTime());
  const remainingMs = sentAt + RESEND_DELAY_MS - useCurrentTime(1_000);

  const [resendCode, isSending] = useExclusiveAction(async () => {
    if (reportRefusal(await actions.requestSignInCode(email))) {
      setSentAt(clock.getTime());
      showToast({ message: 'A new code is on its way.' });
      onSent();
    }
  });

  return (
    <Button
      label={
        remainingMs > 0
          ? `Send a new code in ${formatCountdown(remainingMs)}`
          : 'Send a new code'
      }
      variant="plain"
      disabled={remainingMs > 0}
      isBusy={isSending}
      onPress={resendCode}
    />
  );
}
