import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import type { RoundOptions } from '../../store/actions/rounds';
import { useActions } from '../../store/hooks';

export function useStartRound(
  fileId: string,
  onStarted?: () => void,
): [startRound: (options: RoundOptions) => Promise<void>, isStarting: boolean] {
  const actions = useActions();
  const reportRefusal = useRefusalToast();
  return useExclusiveAction(async (options: RoundOptions) => {
    if (reportRefusal(await actions.startRound(fileId, options))) {
      onStarted?.();
    }
  });
}
