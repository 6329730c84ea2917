import type { ApiFile, ApiSnapshot, FileWrite } from '../../../src/api/types';
import { LIMITS } from '../../../src/domain/limits';
import { TECHNIQUE_RULES } from '../../../src/domain/techniqueRules';
import { FILE_TEXT_FIELDS } from '../../../src/domain/validation';
import {
  findFile,
  getAuthorizedFile,
  isFileDeleted,
  listMemberFiles,
} from '../access';
import {
  clampToPresent,
  getDatabaseEpoch,
  getTimestamp,
  type CallerContext,
} from '../context';
import { createFieldError, RequestError, requireField } from '../errors';
import { recordChange } from '../live';
import { fileSchema, parseInput } from '../requestSchemas';
import type { FileRow } from '../state';
import { toFile, toSnapshot } from '../views';
import { stopRunningRound } from './rounds';
import { replaceExistingJoinCode } from './sharing';

const MUTABLE_FIELDS = [
  ...FILE_TEXT_FIELDS,
  'collaborative',
  'projectId',
] as const;

export function listFiles(caller: CallerContext): { files: ApiFile[] } {
  const files = listMemberFiles(caller)
    .map(file => toFile(caller, file))
    .sort(
      (first, second) =>
        Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    );
  return { files };
}

export function getSnapshot(
  caller: CallerContext,
  { fileId }: { fileId: string },
): ApiSnapshot {
  return toSnapshot(caller, getAuthorizedFile(caller, fileId, 'read'));
}

export function putFile(
  caller: CallerContext,
  { fileId }: { fileId: string },
  body: unknown,
): ApiFile {
  const write = parseInput(fileSchema, body);
  const isOwnProject = caller.state.projects.some(
    ({ id, ownerId }) => id === write.projectId && ownerId === caller.user.id,
  );
  if (write.projectId && !isOwnProject) {
    write.projectId = null;
  }
  if (!findFile(caller, fileId) && !isFileDeleted(caller, fileId)) {
    return toFile(caller, createFile(caller, fileId, write));
  }
  const file = getAuthorizedFile(caller, fileId, 'owner');
  updateFile(caller, file, write);
  return toFile(caller, file);
}

export function deleteFile(
  caller: CallerContext,
  { fileId }: { fileId: string },
): void {
  if (findFile(caller, fileId)) {
    eraseFile(caller, getAuthorizedFile(caller, fileId, 'owner'));
  }
}

export function eraseFile(caller: CallerContext, file: FileRow): void {
  const { state } = caller;
  state.files = state.files.filter(other => other !== file);
  state.ownerIdByDeletedFileId[file.id] = file.ownerId;
  recordChange(caller, file, (revision, userId) =>
    userId === file.ownerId
      ? { type: 'file.changed', revision }
      : { type: 'guest.removed', revision, userId },
  );
}

function createFile(
  caller: CallerContext,
  fileId: string,
  write: FileWrite,
): FileRow {
  // The client is editing a file that this server never had, or lost in a restore.
  if (write.baseContentRevision) {
    throw new RequestError('not_found');
  }
  const title = requireField('title', write.title);
  const technique = requireField('technique', write.technique);
  validateCollaborative(technique, write);
  const ownFiles = caller.state.files.filter(
    ({ ownerId }) => ownerId === caller.user.id,
  );
  if (ownFiles.length >= LIMITS.fileCount) {
    throw new RequestError('file_limit');
  }
  const file: FileRow = {
    id: fileId,
    ownerId: caller.user.id,
    title,
    technique,
    problem: write.problem ?? '',
    body: write.body ?? '',
    collaborative: write.collaborative ?? false,
    projectId: write.projectId ?? null,
    joinCode: null,
    createdAt: clampToPresent(caller, write.createdAt),
    updatedAt: getTimestamp(caller),
    revision: 1,
    contentRevision: 1,
    guests: [],
    entryRowById: {},
    tombstoneById: {},
    rounds: [],
  };
  caller.state.files.push(file);
  return file;
}

function updateFile(
  caller: CallerContext,
  file: FileRow,
  write: FileWrite,
): void {
  validateCollaborative(file.technique, write);
  const epoch = getDatabaseEpoch(caller);
  const {
    baseContentRevision = file.contentRevision,
    baseDatabaseEpoch = epoch,
  } = write;
  if (
    FILE_TEXT_FIELDS.some(field => field in write) &&
    (baseContentRevision !== file.contentRevision ||
      baseDatabaseEpoch !== epoch)
  ) {
    throw new RequestError('file_conflict');
  }
  const changedFields = MUTABLE_FIELDS.filter(
    field => field in write && write[field] !== file[field],
  );
  if (changedFields.length === 0) {
    return;
  }
  Object.assign(
    file,
    Object.fromEntries(changedFields.map(field => [field, write[field]])),
  );
  if (FILE_TEXT_FIELDS.some(field => changedFields.includes(field))) {
    file.contentRevision += 1;
  }
  if (changedFields.includes('collaborative')) {
    replaceExistingJoinCode(caller, file);
    stopRunningRound(caller, file);
  }
  recordChange(caller, file);
}

function validateCollaborative(
  technique: FileRow['technique'],
  write: FileWrite,
): void {
  if (write.collaborative && !TECHNIQUE_RULES[technique].canCollaborate) {
    throw createFieldError(
      'collaborative',
      `Must be false for technique ${technique}.`,
    );
  }
}
