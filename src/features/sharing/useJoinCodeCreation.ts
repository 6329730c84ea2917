import { useOverlay } from '../../components/overlay';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useActions } from '../../store/hooks';
import type { SharedFile } from './useSharedFile';

/** Creates the file's join code, or replaces the one that it has. */
export function useJoinCodeCreation(
  file: SharedFile,
): [createCode: () => Promise<void>, isCreating: boolean] {
  const actions = useActions();
  const { showToast } = useOverlay();
  const reportRefusal = useRefusalToast();
  return useExclusiveAction(async () => {
    if (reportRefusal(await actions.createJoinCode(file.id)) && file.joinCode) {
      showToast({ message: 'The old code no longer works.' });
    }
  });
}
