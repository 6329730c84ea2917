import { createEmitter } from '../domain/emitter';
import type { Database } from '../services/database';
import { DEFAULT_SETTINGS, type Settings } from './rows';
import { Table, type StoredRow, type TableSchema } from './table';
import * as schemas from './tableSchemas';
import { WriteQueue } from './writeQueue';

const DRAFT_DEBOUNCE_MS = 400;

export interface ChangeSummary {
  /** The rows of `table` that a transaction stored or deleted. A row can repeat. */
  listRows<Row extends StoredRow>(table: Table<Row>): readonly Row[];
}

/**
 * The phone's data: read and changed synchronously in memory, and written to
 * SQLite behind. All changes of one synchronous run land in one SQL transaction.
 */
export class Repository {
  readonly projects = this.createTable(schemas.PROJECTS);
  readonly files = this.createTable(schemas.FILES);
  readonly entries = this.createTable(schemas.ENTRIES);
  readonly rounds = this.createTable(schemas.ROUNDS);
  readonly outbox = this.createTable(schemas.OUTBOX);
  readonly drafts = this.createTable(schemas.DRAFTS);
  readonly recoveredTexts = this.createTable(schemas.RECOVERED_TEXTS);
  readonly settings = this.createTable(schemas.SETTINGS);

  readonly changes = createEmitter<ChangeSummary>();
  /** Emits whether each SQL transaction succeeded. */
  readonly writeResults = createEmitter<boolean>();

  private readonly writeQueue: WriteQueue;
  private changedRows = new Map<object, StoredRow[]>();
  private transactionDepth = 0;
  private draftTimer: ReturnType<typeof setTimeout> | undefined;

  private constructor(database: Database) {
    this.writeQueue = new WriteQueue(database, this.writeResults.emit);
  }

  /** `database` must be migrated. */
  static async load(database: Database): Promise<Repository> {
    const repository = new Repository(database);
    await Promise.all(
      [
        repository.projects,
        repository.files,
        repository.entries,
        repository.rounds,
        repository.outbox,
        repository.drafts,
        repository.recoveredTexts,
        repository.settings,
      ].map(table => table.load(database)),
    );
    return repository;
  }

  getSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
    const row = this.settings.get(key);
    return row ? (row.value as Settings[Key]) : DEFAULT_SETTINGS[key];
  }

  setSetting<Key extends keyof Settings>(key: Key, value: Settings[Key]): void {
    this.settings.put({ id: key, value });
  }

  /** Runs `mutate`, and tells subscribers of all its changes at once. */
  transact<Value>(mutate: () => Value): Value {
    this.transactionDepth += 1;
    try {
      return mutate();
    } finally {
      this.transactionDepth -= 1;
      if (this.transactionDepth === 0 && this.changedRows.size > 0) {
        this.commit();
      }
    }
  }

  /** Resolves to whether every change so far is in SQLite. */
  flush(): Promise<boolean> {
    clearTimeout(this.draftTimer);
    this.draftTimer = undefined;
    return this.writeQueue.flush();
  }

  private commit(): void {
    const { changedRows } = this;
    this.changedRows = new Map();
    if (changedRows.size === 1 && changedRows.has(this.drafts)) {
      // The timer isn't reset by later keystrokes, so continuous typing is stored too.
      this.draftTimer ??= setTimeout(() => this.flush(), DRAFT_DEBOUNCE_MS);
    } else {
      this.flush();
    }
    this.changes.emit({
      listRows: <Row extends StoredRow>(table: Table<Row>) =>
        (changedRows.get(table) ?? []) as Row[],
    });
  }

  private createTable<Row extends StoredRow>(
    schema: TableSchema<Row>,
  ): Table<Row> {
    return new Table(schema, (table, row) =>
      this.transact(() => {
        const rows = this.changedRows.get(table) ?? [];
        rows.push(row);
        this.changedRows.set(table, rows);
        this.writeQueue.add(table, row.id);
      }),
    );
  }
}
