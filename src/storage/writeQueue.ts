import type { Database, SqlStatement } from '../services/database';

interface StatementSource {
  buildStatement(id: string): SqlStatement;
}

/**
 * Writes changed rows to SQLite. Each batch holds the current state of every
 * unwritten row, so the database always matches some past in-memory state, and
 * a failed batch is repaired by the next one.
 */
export class WriteQueue {
  private unwrittenIds = new Map<StatementSource, Set<string>>();
  private lastWrite: Promise<boolean> = Promise.resolve(true);

  constructor(
    private readonly database: Database,
    private readonly onResult: (isStored: boolean) => void,
  ) {}

  add(table: StatementSource, id: string): void {
    const ids = this.unwrittenIds.get(table) ?? new Set<string>();
    this.unwrittenIds.set(table, ids.add(id));
  }

  /** Resolves to whether every row added so far is stored. Never rejects. */
  flush(): Promise<boolean> {
    this.lastWrite = this.lastWrite.then(() => this.writeBatch());
    return this.lastWrite;
  }

  private async writeBatch(): Promise<boolean> {
    const rows = Array.from(this.unwrittenIds).flatMap(([table, ids]) =>
      Array.from(ids, id => ({ table, id })),
    );
    if (rows.length === 0) {
      return true;
    }
    this.unwrittenIds = new Map();
    let isStored = true;
    try {
      await this.database.executeBatch(
        rows.map(({ table, id }) => table.buildStatement(id)),
      );
    } catch {
      rows.forEach(({ table, id }) => this.add(table, id));
      isStored = false;
    }
    this.onResult(isStored);
    return isStored;
  }
}
