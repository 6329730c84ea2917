import { sanitizeText } from '../../domain/text';
import type { EntrySort, Preferences } from '../../domain/types';
import { getDraftId } from '../../storage/rows';
import type { ActionContext } from './context';

/**
 * Stores a composer's unsent text; an empty `text` removes the draft. If
 * `slotKey` contains an entry's id, the draft ends with that entry.
 */
export function setDraft(
  { repository }: ActionContext,
  fileId: string,
  slotKey: string,
  text: string,
): void {
  const id = getDraftId(fileId, slotKey);
  if (text === '') {
    repository.drafts.delete(id);
  } else if (repository.files.get(fileId)) {
    repository.drafts.put({ id, fileId, slotKey, text: sanitizeText(text) });
  }
}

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
