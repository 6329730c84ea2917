import { useOverlay } from '../components/overlay';
import { useServices } from './useServices';

export function useCopyText(): (text: string) => void {
  const { clipboard } = useServices();
  const { showToast } = useOverlay();
  return text => {
    clipboard.writeText(text);
    showToast({ message: 'Copied' });
  };
}
