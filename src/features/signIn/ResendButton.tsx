import { useState, type ReactElement } from 'react';
import { formatCountdown } from '../../components/formatting';
import { useOverlay } from '../../components/overlay';
import { Button } from '../../components/ui';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useServices } from '../../hooks/useServices';
import { useActions } from '../../store/hooks';

const RESEND_DELAY_MS = 30_000;

interface ResendButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendButton({
  email,
  onSent,
}: ResendButtonProps): ReactElement {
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
