import { useOverlay } from '../../components/overlay';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../store/hooks';
import { createBackupFileName, serializeBackup } from './writeBackup';

export interface SharedBackup {
  fileName: string;
  /** Tells whether the backup still holds everything that its files do. */
  isCurrent(): boolean;
}

/**
 * Returns a function that offers a backup to the share sheet, and resolves to
 * null after reporting a failure. The share outcome is not used: Android can
 * report 'dismissed' after a save, and 'shared' when an app was only opened.
 */
export function useShareBackup(): (
  fileIds?: readonly string[],
) => Promise<SharedBackup | null> {
  const { store } = useAppStore();
  const { clock, fileCache, shareSheet } = useServices();
  const { showToast } = useOverlay();
  const reportRefusal = useRefusalToast();

  return async fileIds => {
    const time = clock.getTime();
    const json = serializeBackup(store.getState(), time, fileIds);
    if (!reportRefusal(json)) {
      return null;
    }
    const fileName = createBackupFileName(time);
    try {
      await shareSheet.shareFile(
        await fileCache.writeTextFile(fileName, json.value, 'application/json'),
      );
    } catch {
      showToast({
        message:
          'The backup couldn’t be saved. Your files are safe, so you can try again.',
      });
      return null;
    }
    return {
      fileName,
      isCurrent: () => {
        const currentJson = serializeBackup(store.getState(), time, fileIds);
        return currentJson.ok && currentJson.value === json.value;
      },
    };
  };
}
