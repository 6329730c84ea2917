import type { SERVER_TECHNIQUE_RULES } from './techniqueRules.generated';

/** Every time in this module is in milliseconds since the epoch. */

export type TechniqueId = keyof typeof SERVER_TECHNIQUE_RULES;

export type GuestRole = 'editor' | 'viewer';
export type Role = 'owner' | GuestRole;

export interface User {
  id: string;
  email: string;
  /** Empty until the user has chosen one. */
  displayName: string;
}

export interface Session {
  user: User;
  /** The server refused the token. Files and outbox wait for the same user to sign in. */
  isExpired: boolean;
}

export interface Member {
  userId: string;
  displayName: string;
  role: Role;
  /** Only the owner receives addresses. */
  email: string | null;
}

export interface FileFields {
  title: string;
  problem: string;
  body: string;
  projectId: string | null;
}

export interface IdeaFile extends FileFields {
  id: string;
  /** Null for a file that exists only on this phone. */
  ownerId: string | null;
  /** Empty until the server has the file. */
  ownerName: string;
  technique: TechniqueId;
  role: Role;
  collaborative: boolean;
  joinCode: string | null;
  /** The owner and the guests. Empty until the first snapshot. */
  members: readonly Member[];
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
  /** The server revision that the stored entries reflect. Null until the server has the file. */
  revision: number | null;
  contentRevision: number;
}

export interface EntryFields {
  text: string;
  /** 1 to 5, or 0 for unscored. */
  score: number;
  selected: boolean;
  resolved: boolean;
  order: number;
}

export interface Entry extends EntryFields {
  id: string;
  fileId: string;
  authorId: string | null;
  section: string | null;
  parentId: string | null;
  relatedId: string | null;
  sourceFileTitle: string | null;
  createdAt: number;
  deletedAt: number | null;
  /** The server's `updatedAt` as last received. Null until the server has the entry. */
  serverUpdatedAt: number | null;
}

export type NewEntry = Pick<Entry, 'text'> &
  Partial<
    Pick<
      Entry,
      | 'section'
      | 'parentId'
      | 'relatedId'
      | 'score'
      | 'selected'
      | 'resolved'
      | 'sourceFileTitle'
    >
  >;

export interface ProjectFields {
  title: string;
  problem: string;
}

export interface Project extends ProjectFields {
  id: string;
  ownerId: string | null;
  createdAt: number;
  isOnServer: boolean;
}

export type RoundKind = 'timer' | 'silent' | 'vote';

export interface VoteResult {
  entryId: string;
  voteCount: number;
  rank: number;
}

export interface Round {
  id: string;
  fileId: string;
  kind: RoundKind;
  /** A shared round's times are server times. A local round's are phone times. */
  isShared: boolean;
  startedAt: number;
  endsAt: number;
  durationSeconds: number;
  ideaGoal: number | null;
  /** True once the round is over and its entries and results are on the phone. */
  hasEnded: boolean;
  /** The user closed the ended round's summary on this phone. */
  isDismissed: boolean;
  /** Entries written during a shared round, by user id. */
  entryCounts: Readonly<Record<string, number>>;
  voterIds: readonly string[];
  /** The entry ids that this user voted for; an id can repeat. */
  ballot: readonly string[];
  /** Empty until a vote has ended. */
  results: readonly VoteResult[];
}

export type RecoveryCause =
  | 'conflict'
  | 'entryDeleted'
  | 'readOnly'
  | 'consecutiveSegment'
  | 'refused'
  | 'collaborationOff'
  | 'fileGone'
  | 'serverRestored'
  | 'signedOut';

export interface RecoveredText {
  id: string;
  /** The account that it came from, or null for a local file's text. */
  ownerId: string | null;
  text: string;
  cause: RecoveryCause;
  /** The file may no longer exist. Null for a project's text. */
  fileId: string | null;
  fileTitle: string;
  source: 'entry' | 'draft' | 'title' | 'problem' | 'body';
  section: string | null;
  parentId: string | null;
  relatedId: string | null;
  createdAt: number;
}

export type EntrySort = 'order' | 'score';
export type Appearance = 'system' | 'light' | 'dark';

export interface Preferences {
  appearance: Appearance;
  lastOpenedFileId: string | null;
  sortByFileId: Readonly<Record<string, EntrySort>>;
  /** A code from a join link, kept while the user signs in. */
  pendingJoinCode: string | null;
}
