import { createSuccess, type Result } from './result';
import {
  FILE_TEXT_FIELDS,
  validateFileText,
  type FileText,
} from './validation';

interface TextEdit {
  /** The validated values of the fields that the user changed. */
  fields: Partial<FileText>;
  /** Stored values that arrived while the user was typing, and that `fields` replaces. */
  unseenTexts: Partial<FileText>;
}

/**
 * Compares an edit of a file or a project with `previous`, the values that its
 * fields last loaded or saved. A field saved unchanged is left out, so that it
 * can't revert a remote edit.
 */
export function resolveTextEdit(
  stored: Partial<FileText>,
  changes: Partial<FileText>,
  previous: Partial<FileText>,
): Result<TextEdit> {
  const validated = validateFileText(changes);
  if (!validated.ok) {
    return validated;
  }
  const normalized = validateFileText(previous);
  const seen = normalized.ok ? normalized.value : previous;
  const edit: TextEdit = { fields: {}, unseenTexts: {} };
  for (const name of FILE_TEXT_FIELDS) {
    const text = validated.value[name];
    if (text !== undefined && text !== seen[name]) {
      edit.fields[name] = text;
      const knownTexts = [text, seen[name], previous[name]];
      if (seen[name] !== undefined && !knownTexts.includes(stored[name])) {
        edit.unseenTexts[name] = stored[name];
      }
    }
  }
  return createSuccess(edit);
}
