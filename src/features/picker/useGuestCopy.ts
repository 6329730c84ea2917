import { useOverlay } from '../../components/overlay';
import { useActions } from '../../store/hooks';

/** Returns a function that copies a file's guests in the background, and reports by toast. */
export function useGuestCopy(): (
  sourceFileId: string,
  targetFileId: string,
) => Promise<void> {
  const actions = useActions();
  const { showToast } = useOverlay();
  return async function copyGuests(sourceFileId, targetFileId) {
    const result = await actions.copyGuests(sourceFileId, targetFileId);
    if (result.ok) {
      showToast({
        message: 'Your guests will find this file on their Home screen.',
      });
      return;
    }
    showToast({
      message: `Your guests weren’t added. ${result.message}`,
      action: {
        label: 'Retry',
        onPress: () => copyGuests(sourceFileId, targetFileId),
      },
    });
  };
}
