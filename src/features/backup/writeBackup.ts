import { format } from 'date-fns/format';
import * as z from 'zod/mini';
import { findDependents, isErased } from '../../domain/entries';
import {
  createRefusal,
  createSuccess,
  type Refusal,
  type Result,
} from '../../domain/result';
import { countUtf8Bytes } from '../../domain/text';
import type { IdeaFile } from '../../domain/types';
import {
  selectEntries,
  selectOwnFiles,
  selectProjects,
} from '../../store/selectors';
import type { AppState } from '../../store/state';
import { findBackupFault } from './backupRules';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSchema,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  type Backup,
  type BackupFile,
} from './backupSchema';

/** The most files in a version 1 document, and the most entries in each. */
const VERSION_1_MAX_COUNT = 100;

/** The lowest version that can hold `files`, so that older apps can restore most backups. */
function getRequiredVersion(files: readonly BackupFile[]): number {
  const counts = [files.length, ...files.map(file => file.entries.length)];
  return Math.max(...counts) > VERSION_1_MAX_COUNT ? BACKUP_VERSION : 1;
}

function refuseWrite(fault: string): Refusal {
  return createRefusal('invalidInput', `The backup couldn’t be made. ${fault}`);
}

function buildBackupFile(state: AppState, file: IdeaFile): BackupFile {
  const entries = selectEntries(state, file.id);
  return {
    ...file,
    projectId: state.projects[file.projectId ?? '']?.id ?? null,
    entries: entries.filter(
      entry => !isErased(entry) || findDependents(entries, entry.id).length > 0,
    ),
  };
}

/**
 * The JSON of every own file and project or, given `fileIds`, of those files
 * and their projects. Refuses to write what `readBackup` would reject.
 */
export function serializeBackup(
  state: AppState,
  time: number,
  fileIds?: readonly string[],
): Result<string> {
  const files = selectOwnFiles(state)
    .filter(({ id }) => !fileIds || fileIds.includes(id))
    .map(file => buildBackupFile(state, file));
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: getRequiredVersion(files),
    createdAt: time,
    projects: selectProjects(state).filter(
      ({ id }) => !fileIds || files.some(file => file.projectId === id),
    ),
    files,
  };
  const fault = findBackupFault(backup);
  if (fault) {
    return refuseWrite(fault);
  }
  const json = `${JSON.stringify(z.encode(backupSchema, backup), null, 2)}\n`;
  return countUtf8Bytes(json) > MAX_BACKUP_BYTES
    ? refuseWrite(
        `It would be over ${MAX_BACKUP_MEGABYTES} MB. Save a few files at a time with Make room.`,
      )
    : createSuccess(json);
}

/** It includes the second, so that saving a later backup beside an earlier one doesn't replace it. */
export function createBackupFileName(time: number): string {
  return `Sparkfold backup ${format(time, 'yyyy-MM-dd HH.mm.ss')}.json`;
}
