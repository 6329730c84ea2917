import { format } from 'date-fns/format';
import * as z from 'zod/mini';
import { findDependents, isErased } from '../../domain/entries';
import { createRefusal, createSuccess, type Result } from '../../domain/result';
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
  type Backup,
  type BackupFile,
} from './backupSchema';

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
 * and their projects. Refuses to write what `parseBackup` would reject.
 */
export function serializeBackup(
  state: AppState,
  time: number,
  fileIds?: readonly string[],
): Result<string> {
  const files = selectOwnFiles(state).filter(
    ({ id }) => !fileIds || fileIds.includes(id),
  );
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: time,
    projects: selectProjects(state).filter(
      ({ id }) => !fileIds || files.some(file => file.projectId === id),
    ),
    files: files.map(file => buildBackupFile(state, file)),
  };
  const fault = findBackupFault(backup);
  return fault
    ? createRefusal('invalidInput', `The backup couldn’t be made. ${fault}`)
    : createSuccess(
        `${JSON.stringify(z.encode(backupSchema, backup), null, 2)}\n`,
      );
}

/** It includes the second, so that saving a later backup beside an earlier one doesn't replace it. */
export function createBackupFileName(time: number): string {
  return `Sparkfold backup ${format(time, 'yyyy-MM-dd HH.mm.ss')}.json`;
}
