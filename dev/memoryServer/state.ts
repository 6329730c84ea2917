import type {
  ApiEntry,
  ApiFile,
  ApiProject,
  ApiRound,
  ApiUser,
  GuestRole,
} from '../../src/api/types';

/** All of this is plain JSON, so that the state can be saved and restored. */

export interface SignInCodeRow {
  email: string;
  code: string;
  expiresAt: number;
  wrongAttemptCount: number;
}

export interface GuestRow {
  userId: string;
  role: GuestRole;
  addedAt: string;
  invitedAt: string | null;
  /** An invited guest appears without their name until they open the file, write or join. */
  isPending: boolean;
}

export interface EntryRow {
  /** Replaced on each write and never mutated, because logs and events share it. */
  entry: ApiEntry;
  /** The round that was running when the entry was created. */
  roundId: string | null;
}

export interface RoundRow extends Pick<
  ApiRound,
  'id' | 'kind' | 'durationSeconds' | 'ideaGoal'
> {
  startedAt: number;
  endsAt: number;
  ballotByUserId: Record<string, string[]>;
}

export interface FileRow extends Omit<ApiFile, 'role' | 'ownerName'> {
  guests: GuestRow[];
  entryRowById: Record<string, EntryRow>;
  /** The rows of deleted entries, without their text. */
  tombstoneById: Record<string, EntryRow>;
  /** Oldest first. */
  rounds: RoundRow[];
}

export interface ServerState {
  users: ApiUser[];
  signInCodes: SignInCodeRow[];
  /** Null after the token's account was deleted. */
  userIdByToken: Record<string, string | null>;
  files: FileRow[];
  projects: ApiProject[];
  ownerIdByDeletedFileId: Record<string, string>;
  ownerIdByDeletedProjectId: Record<string, string>;
}

export function createEmptyState(): ServerState {
  return {
    users: [],
    signInCodes: [],
    userIdByToken: {},
    files: [],
    projects: [],
    ownerIdByDeletedFileId: {},
    ownerIdByDeletedProjectId: {},
  };
}

export function findKeys(
  record: Record<string, unknown>,
  value: unknown,
): string[] {
  return Object.keys(record).filter(key => record[key] === value);
}
