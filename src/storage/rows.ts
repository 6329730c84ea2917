import type { ParkedCause } from '../domain/syncStatus';
import type { Preferences, Session } from '../domain/types';

export type FieldValue = string | number | boolean | null;
export type FieldValues = Readonly<Record<string, FieldValue>>;

export interface Change {
  /** The edited fields. A creation has every editable field. */
  fields: FieldValues;
  /** What each edited field held before. Empty for a creation. */
  previous: FieldValues;
  /** The phone's time, without the clock offset. */
  editedAt: number;
}

export interface SentChange extends Change {
  /** The `updatedAt` in the request, stored so that a retry is identical. */
  requestUpdatedAt: number;
}

/** Everything that the server has yet to confirm about the row with this `id`. */
export interface OutboxItem {
  id: string;
  rowType: 'project' | 'file' | 'entry';
  /** Null for a project. */
  fileId: string | null;
  sequence: number;
  /** In flight, or its response was lost. */
  sent: SentChange | null;
  /** Never sent, so later edits merge into it. */
  queued: Change | null;
  isDeletion: boolean;
  parkedCause: ParkedCause | null;
}

export interface Draft {
  id: string;
  fileId: string;
  slotKey: string;
  text: string;
}

export function getDraftId(fileId: string, slotKey: string): string {
  return `${fileId}/${slotKey}`;
}

export interface Settings extends Preferences {
  session: Session | null;
  /** Server time minus phone time. */
  clockOffsetMs: number;
  /** The server time of the latest sign-in. */
  signedInAt: number;
  /** The latest one received. `sync/databaseEpoch.ts` explains it and the next two. */
  databaseEpoch: string | null;
  unverifiedFileIds: readonly string[];
  areProjectsUnverified: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  lastOpenedFileId: null,
  sortByFileId: {},
  pendingJoinCode: null,
};

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_PREFERENCES,
  session: null,
  clockOffsetMs: 0,
  signedInAt: 0,
  databaseEpoch: null,
  unverifiedFileIds: [],
  areProjectsUnverified: false,
};

export interface SettingRow {
  id: string;
  value: unknown;
}
