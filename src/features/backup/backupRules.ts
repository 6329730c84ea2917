import { LIMITS } from '../../domain/limits';
import {
  getLinkedSections,
  LINK_FIELDS,
  TECHNIQUE_RULES,
} from '../../domain/techniqueRules';
import {
  formatNumber,
  normalizeSingleLine,
  truncateText,
} from '../../domain/text';
import {
  validateFileText,
  validateSourceTexts,
  validateTitle,
} from '../../domain/validation';
import { getTechnique } from '../../techniques/registry';
import {
  MAX_BACKUP_ENTRY_COUNT,
  MAX_BACKUP_FILE_COUNT,
  MAX_BACKUP_PROJECT_COUNT,
  type Backup,
  type BackupEntry,
  type BackupFile,
} from './backupSchema';

/** Each `find…Fault` function returns a sentence for the user, or undefined if all is well. */

function hasRepeatedId(rows: readonly { id: string }[]): boolean {
  return new Set(rows.map(({ id }) => id)).size < rows.length;
}

function hasValidLinks(entry: BackupEntry, file: BackupFile): boolean {
  const linkedSections = getLinkedSections(file.technique, entry.section);
  const isSelfPair =
    entry.relatedId !== null && entry.relatedId === entry.parentId;
  return (
    !isSelfPair &&
    LINK_FIELDS.every(field => {
      const expectedSection = linkedSections[field];
      return expectedSection === undefined
        ? entry[field] === null
        : file.entries.some(
            ({ id, section }) =>
              id === entry[field] && section === expectedSection,
          );
    })
  );
}

function hasValidSourceTitle({ sourceFileTitle }: BackupEntry): boolean {
  if (sourceFileTitle === null) {
    return true;
  }
  const title = validateTitle(sourceFileTitle);
  return title.ok && title.value === sourceFileTitle;
}

function findEntryFault(
  entry: BackupEntry,
  index: number,
  file: BackupFile,
): string | undefined {
  const subject = `Entry ${index + 1}`;
  if (!TECHNIQUE_RULES[file.technique].sections.includes(entry.section)) {
    return `${subject} isn’t in a section of ${getTechnique(file.technique).name}.`;
  }
  if (!hasValidLinks(entry, file)) {
    return `${subject} is linked to a missing or wrong entry.`;
  }
  return hasValidSourceTitle(entry)
    ? undefined
    : `${subject} names its source file wrongly.`;
}

function findFileFault(file: BackupFile, backup: Backup): string | undefined {
  if (file.entries.length > MAX_BACKUP_ENTRY_COUNT) {
    return `It has ${formatNumber(file.entries.length)} entries, which is more than a backup can hold.`;
  }
  const source = validateSourceTexts(file);
  if (!source.ok) {
    return source.reason === 'emptyText'
      ? 'Its title or one of its entries is empty.'
      : source.message;
  }
  if (file.body !== '' && TECHNIQUE_RULES[file.technique].sections.length > 0) {
    return 'It has free text, which its technique can’t show.';
  }
  if (
    file.projectId !== null &&
    !backup.projects.some(({ id }) => id === file.projectId)
  ) {
    return 'Its project is missing.';
  }
  if (hasRepeatedId(file.entries)) {
    return 'Two of its entries have the same id.';
  }
  return file.entries
    .map((entry, index) => findEntryFault(entry, index, file))
    .find(Boolean);
}

function quoteTitle(title: string): string {
  return `“${truncateText(normalizeSingleLine(title), LIMITS.titleLength)}”`;
}

/** Checks what the schema can't: the limits and entry structure that a restored file needs to sync. */
export function findBackupFault(backup: Backup): string | undefined {
  if (
    backup.files.length > MAX_BACKUP_FILE_COUNT ||
    backup.projects.length > MAX_BACKUP_PROJECT_COUNT
  ) {
    return 'It holds more files or projects than a backup can.';
  }
  if (hasRepeatedId(backup.projects)) {
    return 'Two of its projects have the same id.';
  }
  for (const project of backup.projects) {
    const text = validateFileText(project);
    if (!text.ok) {
      return `Project ${quoteTitle(project.title)}: ${text.reason === 'emptyText' ? 'Its title is empty.' : text.message}`;
    }
  }
  for (const file of backup.files) {
    const fault = findFileFault(file, backup);
    if (fault) {
      return `File ${quoteTitle(file.title)}: ${fault}`;
    }
  }
  return undefined;
}
