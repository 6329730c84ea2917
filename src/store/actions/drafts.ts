import { sanitizeText } from '../../domain/text';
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
