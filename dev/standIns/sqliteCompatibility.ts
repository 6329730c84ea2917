import type { SqlValue } from '../../src/services/database';

const MAX_PARAMETER_COUNT = 999;

const UNSUPPORTED_FEATURES: Record<string, RegExp> = {
  UPSERT: /\bON\s+CONFLICT\b[^;]*\bDO\s+(UPDATE|NOTHING)\b/i,
  RETURNING: /\bRETURNING\b/i,
  JSON: /\bjsonb?(_\w+)?\s*\(|->/i,
  FTS5: /\bUSING\s+fts5\b/i,
  'window functions': /\)\s*(OVER\b|FILTER\s*\()/i,
  'RENAME COLUMN': /\bALTER\s+TABLE\s+\S+\s+RENAME\s+(?!TO\b)\S/i,
  'DROP COLUMN': /\bALTER\s+TABLE\s+\S+\s+DROP\b/i,
  'STRICT tables': /\)\s*(WITHOUT\s+ROWID\s*,\s*)?STRICT\b/i,
  'generated columns': /\bGENERATED\s+ALWAYS\b/i,
  'NULLS FIRST and NULLS LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'TRUE and FALSE': /\b(TRUE|FALSE)\b/i,
  'row values': /(WHERE|AND|OR|SET)\s*\(\s*[\w.]+\s*(,\s*[\w.]+\s*)+\)/i,
  'iif(), unixepoch() and concat()': /\b(iif|unixepoch|concat)\s*\(/i,
  'table-valued pragmas': /\bpragma_\w+/i,
};

const LITERALS_AND_COMMENTS = /'[^']*'|"[^"]*"|--.*|\/\*[\s\S]*?\*\//g;

/** Throws when `sql` runs in sql.js but not on Android 7's SQLite 3.9. */
export function assertSqliteCompatibility(
  sql: string,
  parameters: SqlValue[],
): void {
  const code = sql.replace(LITERALS_AND_COMMENTS, ' _ ');
  for (const [feature, pattern] of Object.entries(UNSUPPORTED_FEATURES)) {
    if (pattern.test(code)) {
      throw new Error(`SQLite 3.9 does not support ${feature}: ${sql}`);
    }
  }
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(
      `SQLite 3.9 accepts ${MAX_PARAMETER_COUNT} parameters, got ${parameters.length}`,
    );
  }
}

/** Android keeps parameter types only for INSERT, UPDATE and DELETE. */
export function convertParametersAsAndroid(
  sql: string,
  parameters: SqlValue[],
): SqlValue[] {
  return /^\s*(INSERT|UPDATE|DELETE)\b/i.test(sql)
    ? parameters
    : parameters.map(value => String(value ?? ''));
}
