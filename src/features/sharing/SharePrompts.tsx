import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import {
  Button,
  EmptyState,
  ScreenFooter,
  ScrollBody,
} from '../../components/ui';
import { CloudArrowUpIcon } from '../../components/ui/icons';
import { LIMITS } from '../../domain/limits';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useActions, useAppState } from '../../store/hooks';

interface PromptProps {
  title: string;
  message: string;
  children: ReactNode;
}

function Prompt({ title, message, children }: PromptProps): ReactElement {
  return (
    <>
      <ScrollBody>
        <EmptyState title={title} message={message} />
      </ScrollBody>
      <ScreenFooter>{children}</ScreenFooter>
    </>
  );
}

export function SignInPrompt(): ReactElement {
  const navigation = useNavigation();
  const isExpired = useAppState(state => state.session?.isExpired);
  return (
    <Prompt
      title={isExpired ? 'You were signed out' : 'Sharing needs an account'}
      message={
        isExpired
          ? 'Your work is safe on this phone. Sign in again to see who is in this file.'
          : `Sign in with your e-mail address to bring up to ${LIMITS.guestCount} people into this file.`
      }
    >
      <Button
        label={isExpired ? 'Sign in again' : 'Sign in'}
        onPress={() => navigation.navigate('SignIn', { purpose: 'share' })}
      />
    </Prompt>
  );
}

export function UploadPrompt({ fileId }: { fileId: string }): ReactElement {
  const actions = useActions();
  const reportRefusal = useRefusalToast();
  const [uploadFile, isUploading] = useExclusiveAction(async () => {
    // Files added on other phones count towards the limit.
    await actions.syncNow();
    reportRefusal(actions.uploadLocalFiles([fileId]));
  });
  return (
    <Prompt
      title="This file is only on this phone"
      message="Upload it to your account, and you can bring other people in."
    >
      <Button
        label="Upload and share"
        icon={CloudArrowUpIcon}
        isBusy={isUploading}
        onPress={uploadFile}
      />
    </Prompt>
  );
}
