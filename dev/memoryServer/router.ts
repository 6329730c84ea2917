import type { operations } from '../../src/api/schema.generated';
import { authenticateToken } from './access';
import type { CallerContext, ServerContext } from './context';
import { RequestError } from './errors';
import { deleteAccount } from './handlers/accountDeletion';
import * as accounts from './handlers/accounts';
import * as entries from './handlers/entries';
import { deleteEntry } from './handlers/entryDeletion';
import * as files from './handlers/files';
import * as projects from './handlers/projects';
import * as rounds from './handlers/rounds';
import * as sharing from './handlers/sharing';
import { parseInput, pathSchema } from './requestSchemas';

export interface ServerRequest {
  method: string;
  path: string;
  token: string;
  body: unknown;
}

type OperationId = keyof operations;

type PathIds<Id extends OperationId> = NonNullable<
  operations[Id]['parameters']['path']
>;

type ResponseBody<Id extends OperationId> =
  operations[Id]['responses'] extends {
    200: { content: { 'application/json': infer Body } };
  }
    ? Body
    : void;

type Handler<Context, Id extends OperationId> = (
  context: Context,
  ids: PathIds<Id>,
  body: unknown,
) => ResponseBody<Id>;

type PublicOperationId = 'getHealth' | 'requestSignInCode' | 'signIn';

/** Keyed by the schema's operations, so a route that is missing here fails the type check. */
type RouteTable<Context, Ids extends OperationId> = {
  [Id in Ids]: [signature: string, handler: Handler<Context, Id>];
};

const PUBLIC_ROUTES: RouteTable<ServerContext, PublicOperationId> = {
  getHealth: ['GET /health', () => ({ status: 'ok' })],
  requestSignInCode: ['POST /auth/code', accounts.requestSignInCode],
  signIn: ['POST /auth/verify', accounts.signIn],
};

const AUTHENTICATED_ROUTES: RouteTable<
  CallerContext,
  Exclude<OperationId, PublicOperationId>
> = {
  signOut: [
    'POST /auth/logout',
    caller => accounts.revokeToken(caller, caller.token),
  ],
  getAccount: ['GET /account', caller => ({ ...caller.user })],
  updateAccount: ['PATCH /account', accounts.updateAccount],
  deleteAccount: ['DELETE /account', deleteAccount],
  listFiles: ['GET /files', files.listFiles],
  getSnapshot: ['GET /files/:fileId', files.getSnapshot],
  putFile: ['PUT /files/:fileId', files.putFile],
  deleteFile: ['DELETE /files/:fileId', files.deleteFile],
  putEntry: ['PUT /files/:fileId/entries/:entryId', entries.putEntry],
  deleteEntry: ['DELETE /files/:fileId/entries/:entryId', deleteEntry],
  putEntryBatch: ['POST /files/:fileId/entry-batches', entries.putEntryBatch],
  listProjects: ['GET /projects', projects.listProjects],
  putProject: ['PUT /projects/:projectId', projects.putProject],
  deleteProject: ['DELETE /projects/:projectId', projects.deleteProject],
  inviteGuest: ['POST /files/:fileId/guests', sharing.inviteGuest],
  setGuestRole: ['PATCH /files/:fileId/guests/:userId', sharing.setGuestRole],
  removeGuest: ['DELETE /files/:fileId/guests/:userId', sharing.removeGuest],
  createJoinCode: ['POST /files/:fileId/join-code', sharing.createJoinCode],
  deleteJoinCode: ['DELETE /files/:fileId/join-code', sharing.deleteJoinCode],
  joinFile: ['POST /join', sharing.joinFile],
  putRound: ['PUT /files/:fileId/rounds/:roundId', rounds.putRound],
  endRound: ['POST /files/:fileId/rounds/:roundId/end', rounds.endRound],
  putBallot: ['PUT /files/:fileId/rounds/:roundId/votes', rounds.putBallot],
};

interface Route {
  pattern: RegExp;
  handle(context: ServerContext, request: ServerRequest, ids: unknown): unknown;
}

function compileRoutes<Context>(
  table: Record<
    string,
    [string, (context: Context, ids: never, body: unknown) => unknown]
  >,
  getContext: (context: ServerContext, token: string) => Context,
): Route[] {
  return Object.values(table).map(([signature, handler]) => ({
    pattern: new RegExp(`^${signature.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
    handle: (context, { token, body }, ids) =>
      handler(
        getContext(context, token),
        parseInput(pathSchema, ids) as never,
        body,
      ),
  }));
}

const ROUTES = [
  ...compileRoutes(PUBLIC_ROUTES, context => context),
  ...compileRoutes(AUTHENTICATED_ROUTES, authenticateToken),
];

export function handleRequest(
  context: ServerContext,
  request: ServerRequest,
): { status: number; body: unknown } {
  try {
    const body = dispatchRequest(context, request);
    return { status: body === undefined ? 204 : 200, body };
  } catch (error) {
    if (error instanceof RequestError) {
      return { status: error.status, body: error.body };
    }
    throw error;
  } finally {
    if (request.method !== 'GET') {
      context.changes.emit();
    }
  }
}

function dispatchRequest(
  context: ServerContext,
  request: ServerRequest,
): unknown {
  const signature = `${request.method} ${request.path}`;
  for (const { pattern, handle } of ROUTES) {
    const match = pattern.exec(signature);
    if (match) {
      return handle(context, request, { ...match.groups });
    }
  }
  throw new RequestError('not_found');
}
