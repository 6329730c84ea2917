import { getMemberIdentity } from '../../components/members';
import { canOpenFile, isOwner } from '../../domain/access';
import type { SyncStatus } from '../../domain/syncStatus';
import type { IdeaFile, Project } from '../../domain/types';
import {
  selectFiles,
  selectFileSyncStatus,
  selectOwnFiles,
  selectProjects,
  selectSharedFiles,
} from '../../store/selectors';
import type { AppState } from '../../store/state';
import { getTechnique } from '../../techniques/registry';
import type { FileContent } from '../../techniques/types';

const COLLAPSED_PROJECT_COUNT = 3;

export type HomeItem = { key: string } & (
  | { type: 'sectionHeader'; title: string }
  | { type: 'project'; project: Project }
  | { type: 'moreProjects'; hiddenCount: number }
  | { type: 'ownFilesHeader'; fileCount: number }
  | { type: 'file'; file: IdeaFile }
  | { type: 'combine' }
  | { type: 'emptyState' }
  | { type: 'firstSteps' }
);

/** The file opened last or, failing that, the one updated last. */
export function selectRecentFile(state: AppState): IdeaFile | undefined {
  const files = selectFiles(state).filter(canOpenFile);
  return (
    files.find(({ id }) => id === state.preferences.lastOpenedFileId) ??
    files[0]
  );
}

/** Null while signed out, and where "Saved" would contradict a running download. */
export function selectHeaderSyncState({
  session,
  syncStatus,
  downloadProgress,
}: AppState): SyncStatus['state'] | null {
  const isDownloading = downloadProgress && syncStatus.state === 'saved';
  return session && !isDownloading ? syncStatus.state : null;
}

/** Null where a mark would say nothing new: the file has nothing to send, or every file is local. */
export function selectSyncMark(
  state: AppState,
  fileId: string,
): SyncStatus['state'] | null {
  const status = selectFileSyncStatus(state, fileId);
  switch (status.state) {
    case 'saved':
      return null;
    case 'savedLocally':
      return state.session ? status.state : null;
    case 'offline':
    case 'error':
      return status.pendingCount > 0 ? status.state : null;
    default:
      return status.state;
  }
}

/** The start of a row's subtitle: an own file's size, or a shared file's owner. */
export function describeFile(content: FileContent): string {
  const { file } = content;
  if (isOwner(file)) {
    return getTechnique(file.technique).describeSize(content);
  }
  const owner = file.members.find(member => member.role === 'owner');
  return owner
    ? `From ${getMemberIdentity(file.members, owner.userId).name}`
    : 'Shared with you';
}

function createFileItem(file: IdeaFile): HomeItem {
  return { type: 'file', key: file.id, file };
}

function listProjectItems(state: AppState, isExpanded: boolean): HomeItem[] {
  const projects = selectProjects(state);
  // A "Show 1 more" row would take as much room as the project that it hides.
  const isCollapsed =
    !isExpanded && projects.length > COLLAPSED_PROJECT_COUNT + 1;
  const items: HomeItem[] = projects
    .slice(0, isCollapsed ? COLLAPSED_PROJECT_COUNT : undefined)
    .map(project => ({ type: 'project', key: project.id, project }));
  if (isCollapsed) {
    const hiddenCount = projects.length - COLLAPSED_PROJECT_COUNT;
    items.push({ type: 'moreProjects', key: 'moreProjects', hiddenCount });
  }
  return prependHeader('Projects', items);
}

function prependHeader(title: string, items: HomeItem[]): HomeItem[] {
  return items.length === 0
    ? []
    : [{ type: 'sectionHeader', key: title, title }, ...items];
}

export function listHomeItems(
  state: AppState,
  areProjectsExpanded: boolean,
): HomeItem[] {
  const ownFiles = selectOwnFiles(state);
  const sharedFiles = selectSharedFiles(state);
  const items: HomeItem[] = [
    ...listProjectItems(state, areProjectsExpanded),
    { type: 'ownFilesHeader', key: 'ownFiles', fileCount: ownFiles.length },
    ...ownFiles.map(createFileItem),
  ];
  const isEmpty = ownFiles.length === 0 && state.downloadProgress === null;
  if (isEmpty) {
    items.push({ type: 'emptyState', key: 'emptyState' });
  }
  items.push(
    ...prependHeader('Shared with me', sharedFiles.map(createFileItem)),
  );
  if (isEmpty) {
    items.push({ type: 'firstSteps', key: 'firstSteps' });
  }
  if (selectFiles(state).filter(canOpenFile).length > 1) {
    items.push({ type: 'combine', key: 'combine' });
  }
  return items;
}
