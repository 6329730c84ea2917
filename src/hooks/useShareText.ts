import { useOverlay } from '../components/overlay';
import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';

export function useShareText(): (title: string, text: string) => Promise<void> {
  const { shareSheet } = useServices();
  const { showToast } = useOverlay();
  const [shareText] = useExclusiveAction(
    async (title: string, text: string) => {
      try {
        await shareSheet.shareText(title, text);
      } catch {
        showToast({
          message:
            'Sharing didn’t work. Nothing is lost, so you can try again.',
        });
      }
    },
  );
  return shareText;
}
