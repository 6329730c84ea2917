import { once } from 'node:events';
import { connect } from 'node:net';
import { createDatabaseIfMissing } from './support/database';
import {
  DATABASE_URL,
  PrerequisiteError,
  assertNodeVersion,
  getChromiumPath,
  getExecutablePath,
  getPostgresBinaryDirectory,
  runScript,
} from './support/environment';

async function assertRedisIsRunning(): Promise<void> {
  const url = new URL(process.env.REDIS_URL || 'redis://localhost');
  const socket = connect(Number(url.port || 6379), url.hostname);
  await once(socket, 'connect').catch(() => {
    throw new PrerequisiteError(
      `Redis is not running at ${url.host}: start it, or set REDIS_URL.`,
    );
  });
  socket.destroy();
}

runScript(async () => {
  assertNodeVersion();
  getChromiumPath();
  getExecutablePath('pdftotext', 'Poppler (poppler-utils on Debian)');
  // The fault tests start their own PostgreSQL and Redis.
  getPostgresBinaryDirectory();
  getExecutablePath('redis-server', 'Redis (redis-server on Debian)');
  await createDatabaseIfMissing(DATABASE_URL);
  await assertRedisIsRunning();
});
