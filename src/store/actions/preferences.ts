import type { EntrySort, Preferences } from '../../domain/types';
import type { ActionContext } from './context';

export function setPreferences(
  { repository }: ActionContext,
  preferences: Partial<Preferences>,
): void {
  for (const [id, value] of Object.entries(preferences)) {
    repository.settings.put({ id, value });
  }
}

export function setEntrySort(
  { repository }: ActionContext,
  fileId: string,
  sort: EntrySort,
): void {
  repository.setSetting('sortByFileId', {
    ...repository.getSetting('sortByFileId'),
    [fileId]: sort,
  });
}
