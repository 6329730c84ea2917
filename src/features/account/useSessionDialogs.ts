import { useOverlay } from '../../components/overlay';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useActions } from '../../store/hooks';
import { describeUnsyncedWork } from './unsyncedWork';

interface SessionDialogs {
  confirmSignOut: () => void;
  confirmDeletion: () => void;
  isDeleting: boolean;
}

export function useSessionDialogs(): SessionDialogs {
  const actions = useActions();
  const { openDialog, showToast } = useOverlay();
  const reportRefusal = useRefusalToast();

  const [signOut] = useExclusiveAction(async (keepLocalCopies: boolean) => {
    await actions.signOut({ keepLocalCopies });
    showToast({ message: 'You’re signed out.' });
  });

  const [deleteAccount, isDeleting] = useExclusiveAction(async () => {
    if (reportRefusal(await actions.deleteAccount())) {
      showToast({ message: 'Your account and its data have been deleted.' });
    }
  });

  function confirmSignOut(): void {
    const unsyncedWork = describeUnsyncedWork(actions.getUnsyncedSummary());
    if (unsyncedWork === '') {
      openDialog({
        title: 'Sign out?',
        message:
          'Your account’s files leave this phone, and come back when you sign in.',
        // Keeps any text that is recovered while the dialog is open.
        actions: [{ label: 'Sign out', onPress: () => signOut(true) }],
      });
      return;
    }
    openDialog({
      title: 'Some work is only on this phone',
      message: `You have ${unsyncedWork}. You can keep a copy on this phone when you sign out.`,
      actions: [
        { label: 'Keep a copy and sign out', onPress: () => signOut(true) },
        {
          label: 'Discard and sign out',
          variant: 'danger',
          onPress: () => signOut(false),
        },
      ],
      cancelLabel: 'Stay signed in',
    });
  }

  function confirmDeletion(): void {
    openDialog({
      title: 'Delete your account and data?',
      message:
        'This deletes your files for you and your guests, and everything you wrote in other people’s files. It can’t be undone. Files that you never uploaded stay on this phone.',
      actions: [
        {
          label: 'Delete everything',
          variant: 'danger',
          onPress: deleteAccount,
        },
      ],
    });
  }

  return { confirmSignOut, confirmDeletion, isDeleting };
}
