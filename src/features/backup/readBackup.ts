import {
  createRefusal,
  createSuccess,
  type Refusal,
  type Result,
} from '../../domain/result';
import { isBlank } from '../../domain/text';
import type { PickedDocument } from '../../services/documents';
import { findBackupFault } from './backupRules';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSchema,
  headerSchema,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  type Backup,
} from './backupSchema';

const REFUSAL_MESSAGES = {
  tooLarge: `That file is over ${MAX_BACKUP_MEGABYTES} MB, which is more than a backup can be.`,
  unreadable:
    'That file couldn’t be read as text. Check that it’s a Sparkfold backup, and that it has finished downloading.',
  empty: 'That file is empty. It may not have finished saving or downloading.',
  notBackup:
    'That file isn’t a Sparkfold backup. Look for one whose name starts with “Sparkfold backup”.',
  truncated:
    'That backup is cut short or damaged. Download it again, or try another copy.',
  newerVersion:
    'That backup is from a newer version of Sparkfold. Update the app, then try again.',
  noContent: 'That backup holds no files or projects.',
};

function refuseBackup(cause: keyof typeof REFUSAL_MESSAGES): Refusal {
  return createRefusal('invalidInput', REFUSAL_MESSAGES[cause]);
}

function refuseDamagedBackup(fault: string): Refusal {
  return createRefusal('invalidInput', `That backup is damaged. ${fault}`);
}

function parseDocument(document: unknown): Result<Backup> {
  const header = headerSchema.safeParse(document);
  if (
    !header.success &&
    header.error.issues.some(({ path }) => path[0] !== 'version')
  ) {
    return refuseBackup('notBackup');
  }
  if (header.success && header.data.version > BACKUP_VERSION) {
    return refuseBackup('newerVersion');
  }
  const parsed = backupSchema.safeParse(document);
  if (!parsed.success) {
    const path = parsed.error.issues[0]?.path.join('.');
    return refuseDamagedBackup(`The value at “${path}” is missing or wrong.`);
  }
  const backup = parsed.data;
  if (backup.files.length === 0 && backup.projects.length === 0) {
    return refuseBackup('noContent');
  }
  const fault = findBackupFault(backup);
  return fault ? refuseDamagedBackup(fault) : createSuccess(backup);
}

export function parseBackup(text: string): Result<Backup> {
  if (isBlank(text)) {
    return refuseBackup('empty');
  }
  let document: unknown;
  try {
    // trimStart() also removes a byte order mark, which JSON.parse() rejects.
    document = JSON.parse(text.trimStart());
  } catch {
    return refuseBackup(
      text.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'notBackup',
    );
  }
  return parseDocument(document);
}

export async function readBackup(
  document: PickedDocument,
): Promise<Result<Backup>> {
  if (document.byteCount > MAX_BACKUP_BYTES) {
    return refuseBackup('tooLarge');
  }
  const text = await document.readText().catch(() => null);
  if (text === null) {
    return refuseBackup('unreadable');
  }
  // `byteCount` is 0 when the document provider reports no size.
  return text.length > MAX_BACKUP_BYTES
    ? refuseBackup('tooLarge')
    : parseBackup(text);
}
