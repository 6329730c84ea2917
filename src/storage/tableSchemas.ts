import type {
  Entry,
  IdeaFile,
  Project,
  RecoveredText,
  Round,
} from '../domain/types';
import type { Draft, OutboxItem, SettingRow } from './rows';
import type { TableSchema } from './table';

export const PROJECTS: TableSchema<Project> = {
  name: 'projects',
  columns: {
    id: 'scalar',
    ownerId: 'scalar',
    title: 'scalar',
    problem: 'scalar',
    createdAt: 'scalar',
    isOnServer: 'boolean',
  },
};

export const FILES: TableSchema<IdeaFile> = {
  name: 'files',
  columns: {
    id: 'scalar',
    ownerId: 'scalar',
    ownerName: 'scalar',
    technique: 'scalar',
    title: 'scalar',
    problem: 'scalar',
    body: 'scalar',
    projectId: 'scalar',
    role: 'scalar',
    collaborative: 'boolean',
    joinCode: 'scalar',
    members: 'json',
    createdAt: 'scalar',
    updatedAt: 'scalar',
    deletedAt: 'scalar',
    revision: 'scalar',
    contentRevision: 'scalar',
  },
};

export const ENTRIES: TableSchema<Entry> = {
  name: 'entries',
  columns: {
    id: 'scalar',
    fileId: 'scalar',
    authorId: 'scalar',
    section: 'scalar',
    parentId: 'scalar',
    relatedId: 'scalar',
    text: 'scalar',
    score: 'scalar',
    selected: 'boolean',
    resolved: 'boolean',
    order: 'scalar',
    sourceFileTitle: 'scalar',
    createdAt: 'scalar',
    deletedAt: 'scalar',
    serverUpdatedAt: 'scalar',
  },
};

export const ROUNDS: TableSchema<Round> = {
  name: 'rounds',
  columns: {
    id: 'scalar',
    fileId: 'scalar',
    kind: 'scalar',
    isShared: 'boolean',
    startedAt: 'scalar',
    endsAt: 'scalar',
    durationSeconds: 'scalar',
    ideaGoal: 'scalar',
    hasEnded: 'boolean',
    isDismissed: 'boolean',
    entryCounts: 'json',
    voterIds: 'json',
    ballot: 'json',
    results: 'json',
  },
};

export const OUTBOX: TableSchema<OutboxItem> = {
  name: 'outbox',
  columns: {
    id: 'scalar',
    rowType: 'scalar',
    fileId: 'scalar',
    sequence: 'scalar',
    sent: 'json',
    queued: 'json',
    isDeletion: 'boolean',
    parkedCause: 'scalar',
  },
};

export const DRAFTS: TableSchema<Draft> = {
  name: 'drafts',
  columns: {
    id: 'scalar',
    fileId: 'scalar',
    slotKey: 'scalar',
    text: 'scalar',
  },
};

export const RECOVERED_TEXTS: TableSchema<RecoveredText> = {
  name: 'recoveredTexts',
  columns: {
    id: 'scalar',
    ownerId: 'scalar',
    text: 'scalar',
    cause: 'scalar',
    fileId: 'scalar',
    fileTitle: 'scalar',
    source: 'scalar',
    section: 'scalar',
    parentId: 'scalar',
    relatedId: 'scalar',
    createdAt: 'scalar',
  },
};

export const SETTINGS: TableSchema<SettingRow> = {
  name: 'settings',
  columns: { id: 'scalar', value: 'json' },
};
