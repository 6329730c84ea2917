import type { ApiClient } from '../api/client';
import type { ApiError, ApiResult } from '../api/result';
import type { Notice } from '../domain/notices';
import type { Clock } from '../services/device';
import type { Repository } from '../storage/repository';
import type { RuntimeStore } from './runtimeState';

/** What every change to the phone's data needs, whether the user or the server made it. */
export interface LocalContext {
  repository: Repository;
  clock: Clock;
  emitNotice(notice: Notice): void;
}

export interface RuntimeContext extends LocalContext {
  runtime: RuntimeStore;
}

export type ApiCall<Value> = (api: ApiClient) => Promise<ApiResult<Value>>;

/** The server's final answer to a request: a value, or a 4xx other than 401 and 429. */
export type Reply<Value> =
  { ok: true; value: Value } | { ok: false; error: ApiError };

/** Lives as long as one token does. */
export interface SyncContext extends RuntimeContext {
  /** Rejects with `SyncInterruption` when there is no final answer. */
  sendRequest<Value>(call: ApiCall<Value>): Promise<Reply<Value>>;
}
