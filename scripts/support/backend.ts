import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
  migrateDatabase,
} from './database';
import {
  SERVER_DIRECTORY,
  getPythonPath,
  getServerEnvironment,
} from './environment';
import { startMailbox, type Mailbox } from './mailbox';
import { pollUntil } from './pollUntil';
import { findFreePort } from './ports';

interface BackendOptions {
  /** The prefix of a new database, which `stop()` drops. */
  databaseName: string;
  /** The PostgreSQL server to create it on. By default, `DATABASE_URL`. */
  databaseServerUrl?: string;
  /** By default, any free port. */
  port?: number;
  smtpPort?: number;
  /** Server settings that override the development ones. */
  environment?: Record<string, string>;
  /** Further arguments for uvicorn. */
  serverArguments?: string[];
  /** The file descriptor for the server's log. By default, this process's stderr. */
  logDescriptor?: number;
}

/** The Django server on a temporary database, with an SMTP sink. */
export interface Backend {
  url: string;
  databaseUrl: string;
  mailbox: Mailbox;
  /** Stops the server process only. SIGKILL simulates a crash. */
  stopServer(signal?: NodeJS.Signals): Promise<void>;
  /** Starts the server process again, on the same port and database. */
  startServer(): Promise<void>;
  stop(): Promise<void>;
}

export function getUvicornArguments(port: number): string[] {
  return [
    ...['-m', 'uvicorn', 'config.asgi:application'],
    ...['--port', String(port)],
    ...['--lifespan', 'off'],
    ...['--ws-max-size', '1024'],
    ...['--ws-per-message-deflate', 'false'],
    ...['--timeout-graceful-shutdown', '2'],
    '--no-proxy-headers',
  ];
}

export function checkHealth(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    response => response.ok,
    () => false,
  );
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function startBackend(options: BackendOptions): Promise<Backend> {
  const databaseUrl = createTemporaryDatabaseUrl(
    options.databaseName,
    options.databaseServerUrl,
  );
  await createDatabaseIfMissing(databaseUrl);
  const mailbox = await startMailbox(options.smtpPort);
  const port = await findFreePort(options.port);
  const url = `http://127.0.0.1:${port}`;
  let serverProcess: ChildProcess | undefined;

  async function startServer(): Promise<void> {
    const child = spawn(
      getPythonPath(),
      [
        ...getUvicornArguments(port),
        ...['--log-level', 'warning'],
        ...(options.serverArguments ?? []),
      ],
      {
        cwd: SERVER_DIRECTORY,
        env: getServerEnvironment({
          // The preview's proxy forwards each simulated phone's own address.
          TRUSTED_PROXY_COUNT: '1',
          DATABASE_URL: databaseUrl,
          EMAIL_URL: mailbox.url,
          PUBLIC_URL: url,
          ...options.environment,
        }),
        stdio: ['ignore', 'ignore', options.logDescriptor ?? 'inherit'],
      },
    );
    serverProcess = child;
    await pollUntil(`${url}/health`, () => {
      if (hasExited(child)) {
        throw new Error(`The server exited with code ${child.exitCode}`);
      }
      return checkHealth(url);
    });
  }

  async function stopServer(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (serverProcess && !hasExited(serverProcess)) {
      serverProcess.kill(signal);
      await once(serverProcess, 'exit');
    }
  }

  async function stop(): Promise<void> {
    await stopServer();
    await mailbox.stop();
    await dropDatabase(databaseUrl);
  }

  try {
    await migrateDatabase(databaseUrl);
    await startServer();
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, databaseUrl, mailbox, stopServer, startServer, stop };
}
