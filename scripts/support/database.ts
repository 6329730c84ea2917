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

async function runPython(args: string[], databaseUrl: string): Promise<void> {
  await promisify(execFile)(getPythonPath(), args, {
    cwd: SERVER_DIRECTORY,
    env: getServerEnvironment({ DATABASE_URL: databaseUrl }),
  });
}

async function runDatabaseCommand(
  command: 'create' | 'drop',
  databaseUrl: string,
): Promise<void> {
  const scriptPath = path.join(
    PROJECT_DIRECTORY,
    'scripts/prepare_database.py',
  );
  try {
    await runPython([scriptPath, command], databaseUrl);
  } catch (error) {
    if (error instanceof PrerequisiteError) {
      throw error;
    }
    const output = (error as { stderr: string }).stderr.trim();
    throw new PrerequisiteError(
      output.includes('ModuleNotFoundError')
        ? 'server/.venv is incomplete: run `poetry -C server install`.'
        : `Start PostgreSQL, or set DATABASE_URL to a server where you can create databases (${output}).`,
    );
  }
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
  return runPython(['manage.py', 'migrate', '--no-input'], databaseUrl);
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runDatabaseCommand('drop', databaseUrl);
}
