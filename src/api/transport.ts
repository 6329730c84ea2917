import type { Clock } from '../services/device';
import type { Network } from '../services/network';
import { estimateClockOffset } from './clockOffset';
import type { ApiFailure, ApiResult } from './result';
import type { ApiErrorBody } from './types';

const DEFAULT_TIMEOUT_MS = 20_000;
const NO_CONTENT_STATUS = 204;

export interface TransportOptions {
  network: Network;
  clock: Clock;
  /** Receives server time minus phone time, after each response from the API. */
  onClockOffset?: (offsetMs: number) => void;
  /** Receives the `Database-Epoch` header, before its response is returned. */
  onDatabaseEpoch?: (epoch: string) => void;
  /** Covers the whole exchange, including reading the response body. */
  timeoutMs?: number;
}

type RequestOptions = {
  signal: AbortSignal;
  fetch: (request: Request) => Promise<Response>;
};

interface ParsedResponse<Value> {
  data?: Value;
  error?: unknown;
  response: Response;
}

/** An openapi-fetch call, into whose options `requestOptions` is spread. */
type RouteCall<Value> = (
  requestOptions: RequestOptions,
) => Promise<ParsedResponse<Value>>;

/** Never rejects: every failure is classified into the result. */
export type SendRequest = <Value>(
  callRoute: RouteCall<Value>,
) => Promise<ApiResult<Value>>;

export function createTransport({
  network,
  clock,
  onClockOffset,
  onDatabaseEpoch,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: TransportOptions): SendRequest {
  let clockOffsetMs: number | null = null;

  async function fetchAndSampleClock(request: Request): Promise<Response> {
    const sentAt = clock.getTime();
    const response = await network.fetch(request);
    const serverTime = readServerTime(response);
    if (serverTime !== null) {
      clockOffsetMs = estimateClockOffset(clockOffsetMs, {
        sentAt,
        receivedAt: clock.getTime(),
        serverTime,
      });
      onClockOffset?.(clockOffsetMs);
    }
    return response;
  }

  async function runExchange<Value>(
    callRoute: RouteCall<Value>,
    signal: AbortSignal,
  ): Promise<ApiResult<Value>> {
    let status: number | undefined;
    async function fetch(request: Request): Promise<Response> {
      const response = await fetchAndSampleClock(request);
      status = response.status;
      const epoch = response.headers.get('Database-Epoch');
      if (epoch) {
        onDatabaseEpoch?.(epoch);
      }
      return response;
    }
    try {
      return classifyResponse(await callRoute({ signal, fetch }));
    } catch {
      return createFailure(
        status === undefined
          ? { kind: 'unreachable' }
          : { kind: 'unexpectedResponse', status },
      );
    }
  }

  // React Native has no AbortSignal.timeout, and Android's HTTP client has no timeout of its own.
  return callRoute =>
    new Promise(resolve => {
      const controller = new AbortController();
      const timer = setTimeout(() => {
        resolve(createFailure({ kind: 'timeout' }));
        controller.abort();
      }, timeoutMs);
      runExchange(callRoute, controller.signal).then(result => {
        clearTimeout(timer);
        resolve(result);
      });
    });
}

function classifyResponse<Value>({
  data,
  error,
  response,
}: ParsedResponse<Value>): ApiResult<Value> {
  const { status } = response;
  // Only the API sends Server-Time. Without this check, a captive portal's empty reply would acknowledge a delete.
  if (readServerTime(response) !== null) {
    if (data !== undefined || status === NO_CONTENT_STATUS) {
      return { ok: true, value: data as Value };
    }
    if (isErrorBody(error)) {
      const retryAfterMs = readRetryAfterMs(response);
      return createFailure({ ...error, kind: 'api', status, retryAfterMs });
    }
  }
  return createFailure({ kind: 'unexpectedResponse', status });
}

function createFailure(failure: ApiFailure): ApiResult<never> {
  return { ok: false, failure };
}

function isErrorBody(body: unknown): body is ApiErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    typeof body.code === 'string'
  );
}

function readServerTime(response: Response): number | null {
  const serverTime = Date.parse(response.headers.get('Server-Time') ?? '');
  return Number.isNaN(serverTime) ? null : serverTime;
}

function readRetryAfterMs(response: Response): number | null {
  const seconds = Number.parseFloat(response.headers.get('Retry-After') ?? '');
  return seconds >= 0 ? seconds * 1000 : null;
}
