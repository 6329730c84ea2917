import { NewerDatabaseError } from '../domain/errors';
import type { Database } from '../services/database';

/** Migration N is at index N - 1. A released migration never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE projects (
      id TEXT PRIMARY KEY NOT NULL,
      ownerId TEXT,
      title TEXT NOT NULL,
      problem TEXT NOT NULL,
      createdAt INTEGER NOT NULL,
      isOnServer INTEGER NOT NULL
    )`,
    `CREATE TABLE files (
      id TEXT PRIMARY KEY NOT NULL,
      ownerId TEXT,
      ownerName TEXT NOT NULL,
      technique TEXT NOT NULL,
      title TEXT NOT NULL,
      problem TEXT NOT NULL,
      body TEXT NOT NULL,
      projectId TEXT,
      role TEXT NOT NULL,
      collaborative INTEGER NOT NULL,
      joinCode TEXT,
      members TEXT NOT NULL,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL,
      deletedAt INTEGER,
      revision INTEGER,
      contentRevision INTEGER NOT NULL
    )`,
    `CREATE TABLE entries (
      id TEXT PRIMARY KEY NOT NULL,
      fileId TEXT NOT NULL,
      authorId TEXT,
      section TEXT,
      parentId TEXT,
      relatedId TEXT,
      text TEXT NOT NULL,
      score INTEGER NOT NULL,
      selected INTEGER NOT NULL,
      resolved INTEGER NOT NULL,
      "order" REAL NOT NULL,
      sourceFileTitle TEXT,
      createdAt INTEGER NOT NULL,
      deletedAt INTEGER,
      serverUpdatedAt INTEGER
    )`,
    `CREATE TABLE rounds (
      id TEXT PRIMARY KEY NOT NULL,
      fileId TEXT NOT NULL,
      kind TEXT NOT NULL,
      isShared INTEGER NOT NULL,
      startedAt INTEGER NOT NULL,
      endsAt INTEGER NOT NULL,
      durationSeconds INTEGER NOT NULL,
      ideaGoal INTEGER,
      hasEnded INTEGER NOT NULL,
      isDismissed INTEGER NOT NULL,
      entryCounts TEXT NOT NULL,
      voterIds TEXT NOT NULL,
      ballot TEXT NOT NULL,
      results TEXT NOT NULL
    )`,
    `CREATE TABLE outbox (
      id TEXT PRIMARY KEY NOT NULL,
      rowType TEXT NOT NULL,
      fileId TEXT,
      sequence INTEGER NOT NULL,
      sent TEXT,
      queued TEXT,
      isDeletion INTEGER NOT NULL,
      parkedCause TEXT
    )`,
    `CREATE TABLE drafts (
      id TEXT PRIMARY KEY NOT NULL,
      fileId TEXT NOT NULL,
      slotKey TEXT NOT NULL,
      text TEXT NOT NULL
    )`,
    `CREATE TABLE recoveredTexts (
      id TEXT PRIMARY KEY NOT NULL,
      ownerId TEXT,
      text TEXT NOT NULL,
      cause TEXT NOT NULL,
      fileId TEXT,
      fileTitle TEXT NOT NULL,
      source TEXT NOT NULL,
      section TEXT,
      parentId TEXT,
      relatedId TEXT,
      createdAt INTEGER NOT NULL
    )`,
    `CREATE TABLE settings (
      id TEXT PRIMARY KEY NOT NULL,
      value TEXT
    )`,
  ],
];

/** Applies the missing migrations in one transaction. */
export async function migrateDatabase(
  database: Database,
): Promise<{ isNewDatabase: boolean }> {
  const [row] = await database.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(version, MIGRATIONS.length);
  }
  if (version < MIGRATIONS.length) {
    await database.executeBatch(
      [
        ...MIGRATIONS.slice(version).flat(),
        `PRAGMA user_version = ${MIGRATIONS.length}`,
      ].map(sql => ({ sql })),
    );
  }
  return { isNewDatabase: version === 0 };
}
