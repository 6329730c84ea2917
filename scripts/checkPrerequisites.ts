import { once } from 'node:events';
import { connect } from 'node:net';
import { createDatabaseIfMissing } from './support/database';
import {
  DATABASE_URL,
  PrerequisiteError,
  assertNodeVersion,
  findExecutable,
  getChromiumPath,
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
  if (!findExecutable(['pdftotext'])) {
    throw new PrerequisiteError(
      'pdftotext was not found: install Poppler (poppler-utils on Debian).',
    );
  }
  await createDatabaseIfMissing(DATABASE_URL);
  await assertRedisIsRunning();
});
