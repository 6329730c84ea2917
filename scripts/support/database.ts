import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  DATABASE_URL,
  PROJECT_DIRECTORY,
  PrerequisiteError,
  SERVER_DIRECTORY,
  getPythonPath,
  getServerEnvironment,
} from './environment';

/** The line of a Python traceback that names its final exception, or else the last line. */
function summarizeErrorOutput(output: string): string {
  const lines = output.trim().split('\n');
  // PostgreSQL's `DETAIL:` and `HINT:` lines, which can follow, have no lower-case letter.
  const exceptionLines = lines.filter(line => /^[\w.]*[a-z]\w*: /.test(line));
  return exceptionLines.at(-1) ?? lines.at(-1) ?? '';
}

/** `describeFailure` turns the one-line cause into the message of a `PrerequisiteError`. */
async function runPython(
  args: string[],
  databaseUrl: string,
  describeFailure: (cause: string) => string,
): Promise<void> {
  const pythonPath = getPythonPath();
  try {
    await promisify(execFile)(pythonPath, args, {
      cwd: SERVER_DIRECTORY,
      env: getServerEnvironment({ DATABASE_URL: databaseUrl }),
    });
  } catch (error) {
    const { stderr, message } = error as Error & { stderr?: string };
    throw new PrerequisiteError(
      stderr?.includes('ModuleNotFoundError')
        ? 'server/.venv is incomplete: run `poetry -C server install`.'
        : describeFailure(summarizeErrorOutput(stderr || message)),
    );
  }
}

function runDatabaseCommand(
  command: 'create' | 'drop',
  databaseUrl: string,
): Promise<void> {
  const scriptPath = path.join(
    PROJECT_DIRECTORY,
    'scripts/prepare_database.py',
  );
  return runPython(
    [scriptPath, command],
    databaseUrl,
    cause =>
      `Start PostgreSQL, or set DATABASE_URL to a server where you can create databases (${cause}).`,
  );
}

/** `serverUrl` with a new database name that starts with `prefix`. */
export function createTemporaryDatabaseUrl(
  prefix: string,
  serverUrl = DATABASE_URL,
): string {
  const name = `${prefix}_${randomBytes(4).toString('hex')}`;
  return serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runDatabaseCommand('create', databaseUrl);
}

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runPython(
    ['manage.py', 'migrate', '--no-input'],
    databaseUrl,
    cause =>
      `Migrating the database failed: ${cause}\nIf it belongs to another project or branch, set DATABASE_URL to a new database.`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runDatabaseCommand('drop', databaseUrl);
}
