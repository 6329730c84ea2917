import { LIMITS } from '../../domain/limits';
import { createRefusal, createSuccess, type Result } from '../../domain/result';
import { isBlank, truncateText } from '../../domain/text';
import type { IdeaFile, RecoveredText } from '../../domain/types';
import { getVisibleFile } from '../../storage/queries';
import type { ActionContext } from './context';
import { addEntry } from './entries';
import { createFile, updateFile } from './files';

export function dismissRecoveredText(
  { repository }: ActionContext,
  id: string,
): void {
  repository.recoveredTexts.delete(id);
}

/** Adds text to its file without replacing any, and returns whether that was possible. */
function addToFile(
  context: ActionContext,
  file: IdeaFile,
  recovered: RecoveredText,
): boolean {
  const { source, text, section, parentId, relatedId } = recovered;
  if (source === 'entry') {
    const input = { text, section, parentId, relatedId };
    return addEntry(context, file.id, input).ok;
  }
  if (source === 'problem' || source === 'body') {
    const joined = isBlank(file[source]) ? text : `${file[source]}\n\n${text}`;
    return updateFile(context, file.id, { [source]: joined }).ok;
  }
  // The user is choosing between two titles that they can both see.
  return source === 'title' && updateFile(context, file.id, { title: text }).ok;
}

/**
 * Adds the text back to its file, or else to a new Write text file. Returns
 * the id of the file that now holds it.
 */
export function restoreRecoveredText(
  context: ActionContext,
  id: string,
): Result<string> {
  const { repository } = context;
  const recovered = repository.recoveredTexts.get(id);
  if (!recovered) {
    return createRefusal('notFound');
  }
  const file = getVisibleFile(repository, recovered.fileId ?? '');
  const title = recovered.fileTitle
    ? `Recovered from ${recovered.fileTitle}`
    : 'Recovered text';
  const result =
    file && addToFile(context, file, recovered)
      ? createSuccess(file.id)
      : createFile(context, {
          technique: 'text',
          title: truncateText(title, LIMITS.titleLength),
          body: recovered.text,
        });
  if (result.ok) {
    repository.recoveredTexts.delete(id);
  }
  return result;
}
