import { mkdir, open } from 'node:fs/promises';
import path from 'node:path';
import { startBackend } from '../../../scripts/support/backend';
import { PROJECT_DIRECTORY } from '../../../scripts/support/environment';
import { findFreePort } from '../../../scripts/support/ports';
import { toTestServer } from '../../contract/support/servers';
import { closeAllSockets } from '../../contract/support/sockets';
import { startPostgres, startRedis } from './privateServices';
import { startSmtpProxy } from './smtpProxy';

/** Importing this module stops whatever each test started, in reverse order. */

// A client's backoff and its ping interval run on real timers here.
jest.setTimeout(180_000);

const LOG_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/fault-logs');

const cleanups: (() => Promise<unknown>)[] = [];

export function addCleanup(cleanup: () => Promise<unknown>): void {
  cleanups.unshift(cleanup);
}

afterEach(async () => {
  closeAllSockets();
  for (const cleanup of cleanups.splice(0)) {
    await cleanup();
  }
});

/** An outage makes the server log tracebacks, which would bury the test results. */
async function openServerLog() {
  const testName = expect.getState().currentTestName ?? '';
  await mkdir(LOG_DIRECTORY, { recursive: true });
  return open(
    path.join(LOG_DIRECTORY, `${testName.replace(/\W+/g, '-')}.log`),
    'w',
  );
}

interface DeploymentOptions {
  workerCount?: number;
  environment?: Record<string, string>;
}

/** Django with its own PostgreSQL, Redis and SMTP server. */
export async function startDeployment({
  workerCount = 1,
  environment,
}: DeploymentOptions = {}) {
  const postgres = await startPostgres();
  addCleanup(postgres.remove);
  const redis = await startRedis();
  addCleanup(redis.remove);
  const smtpPort = await findFreePort();
  const smtp = await startSmtpProxy(smtpPort);
  addCleanup(smtp.stop);
  const log = await openServerLog();
  addCleanup(() => log.close());

  const backend = await startBackend({
    databaseName: 'sparkfold_faults',
    databaseServerUrl: postgres.url,
    smtpPort,
    environment: { REDIS_URL: redis.url, EMAIL_URL: smtp.url, ...environment },
    serverArguments: ['--workers', String(workerCount)],
    logDescriptor: log.fd,
  });
  // Not `backend.stop()`, which needs PostgreSQL: a test may leave that stopped.
  addCleanup(backend.mailbox.stop);
  addCleanup(() => backend.stopServer());
  return { backend, postgres, redis, smtp, server: toTestServer(backend) };
}
