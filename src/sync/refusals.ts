import type { ApiErrorCode } from '../api/types';
import {
  createRefusal,
  createSuccess,
  type Refusal,
  type RefusalReason,
  type Result,
} from '../domain/result';
import type { ParkedCause } from '../domain/syncStatus';
import type { IdeaFile, RecoveryCause } from '../domain/types';
import type { LocalContext, Reply } from './context';
import { SyncInterruption } from './interruption';

const REASON_BY_CODE: Partial<Record<ApiErrorCode, RefusalReason>> = {
  validation_error: 'invalidInput',
  invalid_code: 'invalidCode',
  not_authenticated: 'signInRequired',
  account_deleted: 'signInRequired',
  not_owner: 'notOwner',
  read_only: 'readOnly',
  collaboration_off: 'collaborationOff',
  no_access: 'notFound',
  not_found: 'notFound',
  file_deleted: 'notFound',
  entry_deleted: 'notFound',
  code_not_found: 'codeNotFound',
  guest_limit: 'guestLimit',
  round_conflict: 'roundConflict',
  rate_limited: 'rateLimited',
  mail_unavailable: 'mailUnavailable',
};

const PARKED_CAUSE_BY_CODE: Partial<Record<ApiErrorCode, ParkedCause>> = {
  file_limit: 'fileLimit',
  entry_limit: 'entryLimit',
  project_limit: 'projectLimit',
};

export function getParkedCause(code: ApiErrorCode): ParkedCause {
  return PARKED_CAUSE_BY_CODE[code] ?? 'refused';
}

export function toRefusal(failure: SyncInterruption['failure']): Refusal {
  switch (failure.kind) {
    case 'api':
      return createRefusal(REASON_BY_CODE[failure.code] ?? 'serverUnavailable');
    case 'sessionEnded':
      return createRefusal('signInRequired');
    case 'storageFailed':
      return createRefusal('storageFailed');
    default:
      return createRefusal('serverUnavailable');
  }
}

export function toResult<Value>(reply: Reply<Value>): Result<Value> {
  return reply.ok ? createSuccess(reply.value) : toRefusal(reply.error);
}

/** Turns an interruption of `task` into a refusal that the user can read. */
export async function catchInterruption<Value>(
  task: Promise<Result<Value>>,
): Promise<Result<Value>> {
  try {
    return await task;
  } catch (error) {
    return error instanceof SyncInterruption
      ? toRefusal(error.failure)
      : createRefusal('serverUnavailable');
  }
}

export function emitUndoNotice(
  context: LocalContext,
  file: IdeaFile,
  cause: RecoveryCause,
): void {
  context.emitNotice({
    type: 'changeUndone',
    cause,
    fileId: file.id,
    fileTitle: file.title,
  });
}
