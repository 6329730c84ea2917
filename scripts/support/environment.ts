import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { engines } from '../../package.json';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres:///sparkfold';

/** A missing prerequisite. `message` is one line that says what to do. */
export class PrerequisiteError extends Error {}

export function assertNodeVersion(): void {
  const minimumVersion = engines.node.replace('>=', '');
  const version = process.versions.node;
  if (version.localeCompare(minimumVersion, 'en', { numeric: true }) < 0) {
    throw new PrerequisiteError(
      `Node.js ${version} is too old: install ${minimumVersion} or newer.`,
    );
  }
}

export function getPythonPath(): string {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!existsSync(pythonPath)) {
    throw new PrerequisiteError(
      'server/.venv is missing: run `poetry -C server install`.',
    );
  }
  return pythonPath;
}

function findExecutable(names: string[]): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => names.map(name => path.join(directory, name)))
    .find(existsSync);
}

export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    findExecutable(['chromium', 'chromium-browser', 'google-chrome']);
  if (!chromiumPath || !existsSync(chromiumPath)) {
    throw new PrerequisiteError(
      'Chromium was not found: install it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromiumPath;
}

export function getExecutablePath(name: string, packageName: string): string {
  const executablePath = findExecutable([name]);
  if (!executablePath) {
    throw new PrerequisiteError(
      `${name} is not on PATH: install ${packageName}.`,
    );
  }
  return executablePath;
}

/** The directory of `initdb` and `postgres`, which Debian leaves off `PATH`. */
export function getPostgresBinaryDirectory(): string {
  const packageName = 'the PostgreSQL server (postgresql on Debian)';
  const pgConfigPath = getExecutablePath('pg_config', packageName);
  const directory = execFileSync(pgConfigPath, ['--bindir']).toString().trim();
  if (!existsSync(path.join(directory, 'initdb'))) {
    throw new PrerequisiteError(
      `initdb is not in ${directory}: install ${packageName}.`,
    );
  }
  return directory;
}

/** The server settings for development and tests. */
export function getServerEnvironment(
  overrides: Record<string, string> = {},
): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DATABASE_URL,
    DEBUG: 'true',
    PYTHONUNBUFFERED: '1',
    ...overrides,
  };
}

/** Runs a script, printing a missing prerequisite without a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch(error => {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exit(1);
  });
}
