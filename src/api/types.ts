import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type ApiUser = Schemas['User'];
export type ApiSession = Schemas['Session'];
export type ApiFile = Schemas['File'];
export type ApiEntry = Schemas['Entry'];
export type ApiMember = Schemas['Member'];
export type ApiProject = Schemas['Project'];
export type ApiProjectList = Schemas['ProjectList'];
export type ApiRound = Schemas['Round'];
export type ApiSnapshot = Schemas['Snapshot'];

export type FileWrite = Schemas['FileRequest'];
export type EntryWrite = Schemas['EntryRequest'];
export type BatchEntryWrite = Schemas['EntryBatchItem'];
export type ProjectWrite = Schemas['ProjectRequest'];
export type RoundWrite = Schemas['RoundRequest'];
export type GuestRole = Schemas['GuestRoleRequest']['role'];

export type EntryWriteResult = Schemas['EntryWriteResult'];
export type EntryBatchResult = Schemas['EntryBatchResult'];

export type ApiErrorBody = Schemas['ApiError'];
export type ApiErrorCode = ApiErrorBody['code'];

export type LiveEvent = Schemas['LiveEvent'];
export type PingMessage = Schemas['PingMessage'];
