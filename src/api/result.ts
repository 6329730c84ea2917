import type { ApiErrorBody } from './types';

export interface ApiError extends ApiErrorBody {
  kind: 'api';
  status: number;
  retryAfterMs: number | null;
}

/**
 * After any failure other than a 4xx `api` error, the server may or may not
 * have committed the request.
 */
export type ApiFailure =
  | ApiError
  | { kind: 'unreachable' }
  | { kind: 'timeout' }
  /** A reply that isn't the API's: a captive portal, a proxy's error page, a truncated body. */
  | { kind: 'unexpectedResponse'; status: number };

export type ApiResult<Value> =
  { ok: true; value: Value } | { ok: false; failure: ApiFailure };

export function mapResult<Value, Mapped>(
  result: ApiResult<Value>,
  mapValue: (value: Value) => Mapped,
): ApiResult<Mapped> {
  return result.ok ? { ok: true, value: mapValue(result.value) } : result;
}
