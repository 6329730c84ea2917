import type { ApiErrorBody, ApiErrorCode } from '../../src/api/types';

const STATUS_BY_CODE: Record<ApiErrorCode, number> = {
  validation_error: 400,
  invalid_code: 401,
  not_authenticated: 401,
  account_deleted: 401,
  not_owner: 403,
  read_only: 403,
  collaboration_off: 403,
  no_access: 403,
  not_found: 404,
  code_not_found: 404,
  method_not_allowed: 405,
  file_limit: 409,
  entry_limit: 409,
  project_limit: 409,
  guest_limit: 409,
  consecutive_segment: 409,
  file_conflict: 409,
  project_conflict: 409,
  round_conflict: 409,
  file_deleted: 410,
  entry_deleted: 410,
  project_deleted: 410,
  request_too_large: 413,
  rate_limited: 429,
  server_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
};

/** The API specifies only these messages. */
const MESSAGE_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
  code_not_found: 'Code not found',
  guest_limit: 'This file has no free guest places',
};

/** A handler throws this before its first write, because there is no rollback. */
export class RequestError extends Error {
  readonly status: number;
  readonly body: ApiErrorBody;

  constructor(code: ApiErrorCode, fields?: ApiErrorBody['fields']) {
    super(MESSAGE_BY_CODE[code] ?? `The request failed with ${code}`);
    this.status = STATUS_BY_CODE[code];
    this.body = { code, message: this.message, fields };
  }
}

export function createFieldError(field: string, message: string): RequestError {
  return new RequestError('validation_error', { [field]: [message] });
}

/** Enforces a field that is optional on update and required on creation. */
export function requireField<Value>(
  field: string,
  value: Value | undefined,
): Value {
  if (value === undefined) {
    throw createFieldError(field, 'Required on creation.');
  }
  return value;
}
