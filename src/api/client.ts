import createClient from 'openapi-fetch';
import {
  openLiveConnection,
  type LiveConnection,
  type LiveHandlers,
} from './liveConnection';
import { mapResult, type ApiResult } from './result';
import type { paths } from './schema.generated';
import { createTransport, type TransportOptions } from './transport';
import type {
  ApiFile,
  ApiMember,
  ApiProject,
  ApiProjectList,
  ApiRound,
  ApiSession,
  ApiSnapshot,
  ApiUser,
  BatchEntryWrite,
  EntryBatchResult,
  EntryWrite,
  EntryWriteResult,
  FileWrite,
  GuestRole,
  ProjectWrite,
  RoundWrite,
} from './types';

interface ApiClientOptions extends TransportOptions {
  /** Fixed for the client's lifetime, so that one account's requests are never sent as another's. */
  token: string | null;
}

type Reply<Value = void> = Promise<ApiResult<Value>>;

/** One function per route. None of them rejects. */
export interface ApiClient {
  requestSignInCode(email: string): Reply;
  verifySignInCode(email: string, code: string): Reply<ApiSession>;
  signOut(): Reply;
  getAccount(): Reply<ApiUser>;
  updateAccount(displayName: string): Reply<ApiUser>;
  deleteAccount(): Reply;

  listFiles(): Reply<ApiFile[]>;
  getFile(fileId: string): Reply<ApiSnapshot>;
  putFile(fileId: string, write: FileWrite): Reply<ApiFile>;
  deleteFile(fileId: string): Reply;

  putEntry(
    fileId: string,
    entryId: string,
    write: EntryWrite,
  ): Reply<EntryWriteResult>;
  deleteEntry(fileId: string, entryId: string): Reply;
  putEntryBatch(
    fileId: string,
    entries: BatchEntryWrite[],
  ): Reply<EntryBatchResult>;

  listProjects(): Reply<ApiProjectList>;
  putProject(projectId: string, write: ProjectWrite): Reply<ApiProject>;
  deleteProject(projectId: string): Reply;

  inviteGuest(fileId: string, email: string, role: GuestRole): Reply<ApiMember>;
  updateGuestRole(
    fileId: string,
    userId: string,
    role: GuestRole,
  ): Reply<ApiMember>;
  removeGuest(fileId: string, userId: string): Reply;
  createJoinCode(fileId: string): Reply<string>;
  deleteJoinCode(fileId: string): Reply;
  joinFile(code: string): Reply<ApiFile>;

  putRound(fileId: string, roundId: string, write: RoundWrite): Reply<ApiRound>;
  endRound(fileId: string, roundId: string): Reply<ApiRound>;
  putVotes(
    fileId: string,
    roundId: string,
    entryIds: string[],
  ): Reply<ApiRound>;

  openLiveConnection(fileId: string, handlers: LiveHandlers): LiveConnection;
}

export function createApiClient({
  token,
  ...transportOptions
}: ApiClientOptions): ApiClient {
  const { network } = transportOptions;
  const sendRequest = createTransport(transportOptions);
  const { GET, POST, PUT, PATCH, DELETE } = createClient<paths>({
    baseUrl: network.baseUrl,
    headers: token === null ? {} : { Authorization: `Bearer ${token}` },
  });

  return {
    requestSignInCode: email =>
      sendRequest(options =>
        POST('/auth/code', { ...options, body: { email } }),
      ),
    verifySignInCode: (email, code) =>
      sendRequest(options =>
        POST('/auth/verify', { ...options, body: { email, code } }),
      ),
    signOut: () => sendRequest(options => POST('/auth/logout', options)),
    getAccount: () => sendRequest(options => GET('/account', options)),
    updateAccount: displayName =>
      sendRequest(options =>
        PATCH('/account', { ...options, body: { displayName } }),
      ),
    deleteAccount: () => sendRequest(options => DELETE('/account', options)),

    listFiles: async () =>
      mapResult(
        await sendRequest(options => GET('/files', options)),
        body => body.files,
      ),
    getFile: fileId =>
      sendRequest(options =>
        GET('/files/{fileId}', { ...options, params: { path: { fileId } } }),
      ),
    putFile: (fileId, body) =>
      sendRequest(options =>
        PUT('/files/{fileId}', {
          ...options,
          params: { path: { fileId } },
          body,
        }),
      ),
    deleteFile: fileId =>
      sendRequest(options =>
        DELETE('/files/{fileId}', { ...options, params: { path: { fileId } } }),
      ),

    putEntry: (fileId, entryId, body) =>
      sendRequest(options =>
        PUT('/files/{fileId}/entries/{entryId}', {
          ...options,
          params: { path: { fileId, entryId } },
          body,
        }),
      ),
    deleteEntry: (fileId, entryId) =>
      sendRequest(options =>
        DELETE('/files/{fileId}/entries/{entryId}', {
          ...options,
          params: { path: { fileId, entryId } },
        }),
      ),
    putEntryBatch: (fileId, entries) =>
      sendRequest(options =>
        POST('/files/{fileId}/entry-batches', {
          ...options,
          params: { path: { fileId } },
          body: { entries },
        }),
      ),

    listProjects: () => sendRequest(options => GET('/projects', options)),
    putProject: (projectId, body) =>
      sendRequest(options =>
        PUT('/projects/{projectId}', {
          ...options,
          params: { path: { projectId } },
          body,
        }),
      ),
    deleteProject: projectId =>
      sendRequest(options =>
        DELETE('/projects/{projectId}', {
          ...options,
          params: { path: { projectId } },
        }),
      ),

    inviteGuest: (fileId, email, role) =>
      sendRequest(options =>
        POST('/files/{fileId}/guests', {
          ...options,
          params: { path: { fileId } },
          body: { email, role },
        }),
      ),
    updateGuestRole: (fileId, userId, role) =>
      sendRequest(options =>
        PATCH('/files/{fileId}/guests/{userId}', {
          ...options,
          params: { path: { fileId, userId } },
          body: { role },
        }),
      ),
    removeGuest: (fileId, userId) =>
      sendRequest(options =>
        DELETE('/files/{fileId}/guests/{userId}', {
          ...options,
          params: { path: { fileId, userId } },
        }),
      ),
    createJoinCode: async fileId =>
      mapResult(
        await sendRequest(options =>
          POST('/files/{fileId}/join-code', {
            ...options,
            params: { path: { fileId } },
          }),
        ),
        body => body.joinCode,
      ),
    deleteJoinCode: fileId =>
      sendRequest(options =>
        DELETE('/files/{fileId}/join-code', {
          ...options,
          params: { path: { fileId } },
        }),
      ),
    joinFile: code =>
      sendRequest(options => POST('/join', { ...options, body: { code } })),

    putRound: (fileId, roundId, body) =>
      sendRequest(options =>
        PUT('/files/{fileId}/rounds/{roundId}', {
          ...options,
          params: { path: { fileId, roundId } },
          body,
        }),
      ),
    endRound: (fileId, roundId) =>
      sendRequest(options =>
        POST('/files/{fileId}/rounds/{roundId}/end', {
          ...options,
          params: { path: { fileId, roundId } },
        }),
      ),
    putVotes: (fileId, roundId, entryIds) =>
      sendRequest(options =>
        PUT('/files/{fileId}/rounds/{roundId}/votes', {
          ...options,
          params: { path: { fileId, roundId } },
          body: { entryIds },
        }),
      ),

    openLiveConnection: (fileId, handlers) =>
      openLiveConnection(network, token ?? '', fileId, handlers),
  };
}
