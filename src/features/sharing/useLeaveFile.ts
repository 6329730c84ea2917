import { useOverlay } from '../../components/overlay';
import type { IdeaFile } from '../../domain/types';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useActions } from '../../store/hooks';

export function useLeaveFile({
  id,
  title,
}: Pick<IdeaFile, 'id' | 'title'>): [
  confirmLeave: () => void,
  isLeaving: boolean,
] {
  const actions = useActions();
  const { openDialog, showToast } = useOverlay();
  const reportRefusal = useRefusalToast();

  const [leaveFile, isLeaving] = useExclusiveAction(async () => {
    if (reportRefusal(await actions.leaveFile(id))) {
      showToast({ message: `You left “${title}”` });
    }
  });

  function confirmLeave(): void {
    openDialog({
      title: 'Leave this file?',
      message: `“${title}” will disappear from your list. What you wrote stays in it, and you’ll need a code or an invitation to come back.`,
      actions: [{ label: 'Leave', variant: 'danger', onPress: leaveFile }],
    });
  }

  return [confirmLeave, isLeaving];
}
