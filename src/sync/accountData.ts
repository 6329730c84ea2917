import type { IdeaFile } from '../domain/types';
import { purgeFile } from '../storage/purge';
import {
  isInUnconfirmedProject,
  listAccountFiles,
  listProjectFiles,
} from '../storage/queries';
import type { LocalContext } from './context';
import { insertLocalCopy } from './fileRemoval';
import { replaceWithLocalProject } from './localWrites';
import { listDraftTexts, storeRecoveredTexts } from './recovery';

/** What exists only on this phone, and would leave it at sign-out. */
export interface UnsyncedSummary {
  changeCount: number;
  draftCount: number;
  recoveredTextCount: number;
}

export function summarizeUnsynced({
  repository,
}: LocalContext): UnsyncedSummary {
  const files = listAccountFiles(repository);
  return {
    changeCount: repository.outbox.listAll().length,
    draftCount: files.flatMap(({ id }) => repository.drafts.listByFile(id))
      .length,
    recoveredTextCount: repository.recoveredTexts
      .listAll()
      .filter(text => text.ownerId !== null).length,
  };
}

function keepFileLocally(context: LocalContext, file: IdeaFile): void {
  const { repository } = context;
  const hasChanges =
    repository.outbox.listByFile(file.id).length > 0 ||
    isInUnconfirmedProject(repository, file);
  const origin = hasChanges ? insertLocalCopy(context, file) : file;
  const draftTexts = listDraftTexts(repository.drafts.listByFile(file.id));
  storeRecoveredTexts(context, origin, 'signedOut', draftTexts);
}

/** Replaces each of the account's projects that is still needed with a local copy. */
function removeAccountProjects(
  context: LocalContext,
  keepLocalCopies: boolean,
): void {
  const { repository } = context;
  const { projects, outbox } = repository;
  for (const project of projects.listAll().filter(row => row.ownerId)) {
    const hasLocalFiles = listProjectFiles(repository, project.id).length > 0;
    if (hasLocalFiles || (keepLocalCopies && outbox.get(project.id))) {
      replaceWithLocalProject(context, project);
    } else {
      projects.delete(project.id);
    }
  }
  outbox.deleteByFile(null);
}

/** Removes the session and everything of the account's from the phone. Local files stay. */
export function removeAccountData(
  context: LocalContext,
  keepLocalCopies: boolean,
): void {
  const { repository } = context;
  const { recoveredTexts } = repository;
  repository.transact(() => {
    for (const file of listAccountFiles(repository)) {
      if (keepLocalCopies && file.deletedAt === null) {
        keepFileLocally(context, file);
      }
      purgeFile(repository, file.id);
    }
    removeAccountProjects(context, keepLocalCopies);
    for (const { id } of recoveredTexts.listAll().filter(row => row.ownerId)) {
      if (keepLocalCopies) {
        recoveredTexts.update(id, { ownerId: null });
      } else {
        recoveredTexts.delete(id);
      }
    }
    repository.setSetting('unverifiedFileIds', []);
    repository.setSetting('session', null);
  });
}
