import { isDeepEqual } from '../domain/equality';
import type { Database, SqlStatement, SqlValue } from '../services/database';

type ColumnType = 'scalar' | 'boolean' | 'json';

export interface StoredRow {
  id: string;
  fileId?: string | null;
}

export interface TableSchema<Row extends StoredRow> {
  name: string;
  /** A column has the name of the property that it stores. */
  columns: Record<keyof Row, ColumnType>;
}

/** The in-memory copy of one SQLite table. Rows are immutable. */
export class Table<Row extends StoredRow> {
  private readonly rows = new Map<string, Row>();
  private readonly rowsByFileId = new Map<string | null, Map<string, Row>>();
  private readonly columns: [string, ColumnType][];
  private readonly insertSql: string;

  constructor(
    private readonly schema: TableSchema<Row>,
    private readonly onChange: (table: Table<Row>, row: Row) => void,
  ) {
    this.columns = Object.entries(schema.columns);
    const names = this.columns.map(([name]) => `"${name}"`).join(', ');
    const placeholders = this.columns.map(() => '?').join(', ');
    this.insertSql = `INSERT OR REPLACE INTO ${schema.name} (${names}) VALUES (${placeholders})`;
  }

  async load(database: Database): Promise<void> {
    const records = await database.query<Record<string, unknown>>(
      `SELECT * FROM ${this.schema.name}`,
    );
    const encodedColumns = this.columns.filter(([, type]) => type !== 'scalar');
    for (const record of records) {
      for (const [name, type] of encodedColumns) {
        record[name] = decodeValue(record[name], type);
      }
      this.indexRow(record as unknown as Row);
    }
  }

  get(id: string): Row | undefined {
    return this.rows.get(id);
  }

  countRows(): number {
    return this.rows.size;
  }

  listAll(): Row[] {
    return Array.from(this.rows.values());
  }

  listByFile(fileId: string | null): Row[] {
    return Array.from(this.rowsByFileId.get(fileId)?.values() ?? []);
  }

  /** A row equal to the stored one is ignored, so the stored one keeps its identity. */
  put(row: Row): void {
    if (!isDeepEqual(this.rows.get(row.id), row)) {
      this.indexRow(row);
      this.onChange(this, row);
    }
  }

  /** Does nothing if the row doesn't exist. */
  update(id: string, values: Partial<Row>): void {
    const row = this.rows.get(id);
    if (row) {
      this.put({ ...row, ...values });
    }
  }

  delete(id: string): void {
    const row = this.rows.get(id);
    if (row) {
      this.rows.delete(id);
      this.rowsByFileId.get(row.fileId ?? null)?.delete(id);
      this.onChange(this, row);
    }
  }

  deleteByFile(fileId: string | null): void {
    this.listByFile(fileId).forEach(row => this.delete(row.id));
  }

  /** The statement that makes SQLite match the in-memory state of row `id`. */
  buildStatement(id: string): SqlStatement {
    const row = this.rows.get(id);
    if (!row) {
      return {
        sql: `DELETE FROM ${this.schema.name} WHERE id = ?`,
        parameters: [id],
      };
    }
    return {
      sql: this.insertSql,
      parameters: this.columns.map(([name, type]) =>
        encodeValue(row[name as keyof Row], type),
      ),
    };
  }

  private indexRow(row: Row): void {
    const fileId = row.fileId ?? null;
    const fileRows = this.rowsByFileId.get(fileId) ?? new Map<string, Row>();
    this.rowsByFileId.set(fileId, fileRows.set(row.id, row));
    this.rows.set(row.id, row);
  }
}

function encodeValue(value: unknown, type: ColumnType): SqlValue {
  if (value === null || type === 'scalar') {
    return value as SqlValue;
  }
  return type === 'boolean' ? Number(value) : JSON.stringify(value);
}

function decodeValue(value: unknown, type: ColumnType): unknown {
  if (type === 'boolean') {
    return value === 1;
  }
  return typeof value === 'string' ? JSON.parse(value) : null;
}
