import type { ApiErrorCode, LiveEvent } from '../../src/api/types';
import type {
  Network,
  Socket,
  SocketHandlers,
} from '../../src/services/network';
import { getDatabaseEpoch, type ServerContext } from './context';
import { RequestError } from './errors';
import { acceptSocket, type ServerSocket } from './live';
import { handleRequest, type ServerRequest } from './router';

const BASE_URL = 'https://api.sparkfold.test';
const CAPTIVE_PORTAL_PAGE = '<!doctype html><title>Sign in to Wi-Fi</title>';

export type Fault =
  /** The request never reaches the server. */
  | { kind: 'loseRequest' }
  /** The server commits, and the response never arrives. */
  | { kind: 'loseResponse' }
  /** The request never reaches the server and never settles, so the client times out. */
  | { kind: 'hang' }
  | { kind: 'serverError' }
  | { kind: 'captivePortal' }
  /** `status` defaults to the one that the API uses for `code`. */
  | {
      kind: 'refuse';
      code: ApiErrorCode;
      status?: number;
      retryAfterSeconds?: number;
    };

interface FaultScope {
  /** The number of matching requests to affect: 1 by default, and may be Infinity. */
  count?: number;
  method?: string;
  path?: RegExp;
}

interface LoggedRequest {
  method: string;
  path: string;
  body: unknown;
  /** Null unless the server handled the request. */
  status: number | null;
  responseBody: unknown;
}

/** One phone's connection to the in-memory server. */
export interface MemoryNetwork extends Network {
  /** Going offline also drops the sockets and loses the responses in flight. */
  setOffline(isOffline: boolean): void;
  /** Delays each request before it reaches the server. With 0, no timer is used. */
  setDelay(delayMs: number): void;
  /** Discards incoming socket events, leaving the sockets open. */
  setDropsEvents(dropsEvents: boolean): void;
  dropSockets(): void;
  /** Faults apply in the order in which they were added, one per request. */
  addFault(fault: Fault, scope?: FaultScope): void;
  clearFaults(): void;
  /** The server commits, but responses wait until the returned function is called. */
  holdResponses(): () => void;
  getRequestLog(): LoggedRequest[];
  getEventLog(): LiveEvent[];
}

export function createMemoryNetwork(context: ServerContext): MemoryNetwork {
  const requestLog: LoggedRequest[] = [];
  const eventLog: LiveEvent[] = [];
  const dropCallbacks = new Set<() => void>();
  let pendingFaults: (FaultScope & { fault: Fault; count: number })[] = [];
  let responseHold: Promise<void> | null = null;
  let isOffline = false;
  let dropsEvents = false;
  let delayMs = 0;

  function takeFault({ method, path }: ServerRequest): Fault | undefined {
    const pending = pendingFaults.find(
      scope =>
        scope.count > 0 &&
        (scope.method ?? method) === method &&
        (scope.path?.test(path) ?? true),
    );
    if (pending) {
      pending.count -= 1;
    }
    return pending?.fault;
  }

  function createResponse(
    status: number,
    body: unknown,
    headers: Record<string, string> = {},
  ): Response {
    return new Response(body === undefined ? null : JSON.stringify(body), {
      status,
      headers: {
        'Content-Type': 'application/json',
        'Server-Time': new Date(context.clock.getTime()).toISOString(),
        ...headers,
      },
    });
  }

  async function simulateFault(fault: Fault): Promise<Response> {
    switch (fault.kind) {
      case 'hang':
        return new Promise(() => {});
      case 'captivePortal':
        return new Response(CAPTIVE_PORTAL_PAGE, {
          headers: { 'Content-Type': 'text/html' },
        });
      case 'serverError':
        return simulateFault({ kind: 'refuse', code: 'server_error' });
      case 'refuse': {
        const { code, status, retryAfterSeconds } = fault;
        const error = new RequestError(code);
        return createResponse(
          status ?? error.status,
          error.body,
          retryAfterSeconds === undefined
            ? {}
            : { 'Retry-After': String(retryAfterSeconds) },
        );
      }
      default:
        throw createNetworkError();
    }
  }

  async function fetch(request: Request): Promise<Response> {
    const serverRequest = await readRequest(request);
    const { method, path, body } = serverRequest;
    const logged: LoggedRequest = {
      method,
      path,
      body,
      status: null,
      responseBody: undefined,
    };
    requestLog.push(logged);
    if (delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
    if (isOffline) {
      throw createNetworkError();
    }
    const fault = takeFault(serverRequest);
    if (fault && fault.kind !== 'loseResponse') {
      return simulateFault(fault);
    }
    const reply = handleRequest(context, serverRequest);
    logged.status = reply.status;
    logged.responseBody = reply.body;
    const response = createResponse(reply.status, reply.body, {
      'Database-Epoch': getDatabaseEpoch(context),
    });
    await responseHold;
    if (fault || isOffline) {
      throw createNetworkError();
    }
    return response;
  }

  function openSocket(
    path: string,
    token: string,
    handlers: SocketHandlers,
  ): Socket {
    let serverSocket: ServerSocket | null = null;

    // Like a real socket, this one never calls back synchronously, and keeps the order of messages.
    function deferWhileOpen(callback: () => void): void {
      Promise.resolve().then(() => dropCallbacks.has(dropSocket) && callback());
    }
    function close(): void {
      dropCallbacks.delete(dropSocket);
      serverSocket?.close();
    }
    function dropSocket(): void {
      deferWhileOpen(() => {
        close();
        handlers.onClose();
      });
    }
    function deliverEvent(event: LiveEvent): void {
      if (!dropsEvents && !isOffline) {
        deferWhileOpen(() => {
          eventLog.push(event);
          handlers.onMessage(JSON.stringify(event));
        });
      }
    }

    dropCallbacks.add(dropSocket);
    deferWhileOpen(() => {
      serverSocket = isOffline
        ? null
        : acceptSocket(context, path, token, {
            send: deliverEvent,
            close: dropSocket,
          });
      if (!serverSocket) {
        dropSocket();
      }
    });
    return {
      send: data => deferWhileOpen(() => serverSocket?.receive(data)),
      close,
    };
  }

  function dropSockets(): void {
    dropCallbacks.forEach(drop => drop());
  }

  return {
    baseUrl: BASE_URL,
    fetch,
    openSocket,
    dropSockets,
    setOffline(value) {
      isOffline = value;
      if (isOffline) {
        dropSockets();
      }
    },
    setDelay(value) {
      delayMs = value;
    },
    setDropsEvents(value) {
      dropsEvents = value;
    },
    addFault(fault, scope) {
      pendingFaults.push({ ...scope, fault, count: scope?.count ?? 1 });
    },
    clearFaults() {
      pendingFaults = [];
    },
    holdResponses() {
      let release = () => {};
      responseHold = new Promise(resolve => {
        release = resolve;
      });
      return release;
    },
    getRequestLog: () => [...requestLog],
    getEventLog: () => [...eventLog],
  };
}

async function readRequest(request: Request): Promise<ServerRequest> {
  const text = await request.text();
  return {
    method: request.method,
    path: request.url.slice(BASE_URL.length),
    token: request.headers.get('Authorization')?.replace(/^Bearer /, '') ?? '',
    body: text === '' ? undefined : JSON.parse(text),
  };
}

function createNetworkError(): Error {
  return new TypeError('Network request failed');
}
