import type { ApiResult } from '../../src/api/result';
import type { ApiErrorCode } from '../../src/api/types';

/** The value of a call that the test requires to succeed. */
export async function unwrapResult<Value>(
  call: Promise<ApiResult<Value>>,
): Promise<Value> {
  const result = await call;
  if (!result.ok) {
    throw new Error(`The request failed: ${JSON.stringify(result.failure)}`);
  }
  return result.value;
}

export function matchError(
  status: number,
  code: ApiErrorCode,
  details: object = {},
) {
  return {
    ok: false,
    failure: expect.objectContaining({ kind: 'api', status, code, ...details }),
  };
}

export function matchFieldError(field: string) {
  const fields = expect.objectContaining({ [field]: [expect.any(String)] });
  return matchError(400, 'validation_error', { fields });
}
