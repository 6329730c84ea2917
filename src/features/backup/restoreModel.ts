import { formatConjunction, formatCount } from '../../components/formatting';
import { buildFileCopy } from '../../domain/copies';
import { discardValue, type Result } from '../../domain/result';
import type { AppStore } from '../../store/createAppStore';
import { selectOwnFiles, selectProjects } from '../../store/selectors';
import type { AppState } from '../../store/state';
import { describeFile } from '../home/homeModel';
import type { Backup, BackupFile } from './backupSchema';

/** "3 files and 1 project". */
export function describeContents(
  fileCount: number,
  projectCount: number,
): string {
  return formatConjunction([
    ...(fileCount > 0 ? [formatCount(fileCount, 'file')] : []),
    ...(projectCount > 0 ? [formatCount(projectCount, 'project')] : []),
  ]);
}

export function describeBackupFile(file: BackupFile): string {
  return describeFile(buildFileCopy(file, null, file.createdAt));
}

type FileIdentity = Pick<BackupFile, 'technique' | 'title' | 'createdAt'>;

/** A restore keeps `createdAt`, so this matches a file with its original and with other restores. */
export function haveSameOrigin(
  first: FileIdentity,
  second: FileIdentity,
): boolean {
  return (
    first.technique === second.technique &&
    first.title === second.title &&
    first.createdAt === second.createdAt
  );
}

export function isOnPhone(state: AppState, file: BackupFile): boolean {
  return selectOwnFiles(state).some(other => haveSameOrigin(file, other));
}

/** The phone's counterpart of a backup's project: the original, or an earlier restore of it. */
function findPhoneProjectId(
  state: AppState,
  project: Backup['projects'][number],
): string | undefined {
  return selectProjects(state).find(
    ({ id, title, createdAt }) =>
      id === project.id ||
      (title === project.title && createdAt === project.createdAt),
  )?.id;
}

/** The projects that restoring `files` creates: theirs and the empty ones, unless the phone has them. */
export function listNewProjects(
  state: AppState,
  backup: Backup,
  files: readonly BackupFile[],
): Backup['projects'] {
  return backup.projects.filter(project => {
    const isMember = (file: BackupFile): boolean =>
      file.projectId === project.id;
    const isIncluded = files.some(isMember) || !backup.files.some(isMember);
    return isIncluded && findPhoneProjectId(state, project) === undefined;
  });
}

/** Adds copies of `files`, or nothing. A copy rejoins its project if the phone has it. */
export function restoreFiles(
  { store, actions }: Pick<AppStore, 'store' | 'actions'>,
  backup: Backup,
  files: readonly BackupFile[],
): Result {
  const state = store.getState();
  const result = actions.importCopies({
    files,
    projects: listNewProjects(state, backup, files),
  });
  if (result.ok) {
    result.value.forEach((fileId, index) => {
      const project = backup.projects.find(
        ({ id }) => id === files[index]?.projectId,
      );
      const phoneProjectId = project && findPhoneProjectId(state, project);
      if (phoneProjectId) {
        actions.setFileProject(fileId, phoneProjectId);
      }
    });
  }
  return discardValue(result);
}
