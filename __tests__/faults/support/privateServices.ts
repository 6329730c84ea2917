import {
  execFile,
  spawn,
  type ChildProcess,
  type SpawnOptions,
} from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { getPostgresBinaryDirectory } from '../../../scripts/support/environment';
import { pollUntil } from '../../../scripts/support/pollUntil';
import { findFreePort } from '../../../scripts/support/ports';

/** An instance on loopback that belongs to one test, which may therefore stop it. */
export interface PrivateService {
  url: string;
  /** Resolves once it accepts connections, on the same port and data as before. */
  start(): Promise<void>;
  /** Ends it without a clean shutdown. */
  crash(): Promise<void>;
  /** Ends it and deletes its directory. */
  remove(): Promise<void>;
}

interface ServiceDefinition {
  url: string;
  directory: string;
  command: [executable: string, ...args: string[]];
  account?: Pick<SpawnOptions, 'uid' | 'gid'>;
  readyMessage: string;
  crashSignal: NodeJS.Signals;
}

async function readOutput(executable: string, args: string[]): Promise<string> {
  return (await promisify(execFile)(executable, args)).stdout.trim();
}

async function startService({
  url,
  directory,
  command: [executable, ...args],
  account,
  readyMessage,
  crashSignal,
}: ServiceDefinition): Promise<PrivateService> {
  let child: ChildProcess;

  async function start() {
    let output = '';
    child = spawn(executable, args, { ...account, cwd: directory });
    child.stdout?.on('data', chunk => (output += chunk));
    child.stderr?.on('data', chunk => (output += chunk));
    await once(child, 'spawn');
    await pollUntil(`${executable} to accept connections`, () => {
      if (child.exitCode !== null) {
        throw new Error(
          `${executable} exited with code ${child.exitCode}: ${output}`,
        );
      }
      return output.includes(readyMessage);
    });
  }

  async function crash() {
    if (child.kill(crashSignal)) {
      await once(child, 'exit');
    }
  }

  await start();
  return {
    url,
    start,
    crash,
    async remove() {
      await crash();
      await rm(directory, { recursive: true });
    },
  };
}

/** PostgreSQL refuses to run as root, so root runs it as the `postgres` user. */
async function findPostgresAccount() {
  if (process.getuid?.() !== 0) {
    return undefined;
  }
  return {
    uid: Number(await readOutput('id', ['-u', 'postgres'])),
    gid: Number(await readOutput('id', ['-g', 'postgres'])),
  };
}

export async function startPostgres(): Promise<PrivateService> {
  const binaryDirectory = getPostgresBinaryDirectory();
  const directory = await mkdtemp(path.join(tmpdir(), 'sparkfold-postgres-'));
  const account = await findPostgresAccount();
  if (account) {
    await chown(directory, account.uid, account.gid);
  }
  await promisify(execFile)(
    path.join(binaryDirectory, 'initdb'),
    [
      '--pgdata=.',
      '--username=sparkfold',
      '--auth=trust',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    ],
    { ...account, cwd: directory },
  );
  const port = await findFreePort();
  return startService({
    url: `postgres://sparkfold@127.0.0.1:${port}/postgres`,
    directory,
    command: [
      path.join(binaryDirectory, 'postgres'),
      '-D',
      '.',
      '-h',
      '127.0.0.1',
      '-p',
      String(port),
      '-k',
      '',
    ],
    account,
    readyMessage: 'ready to accept connections',
    // An immediate shutdown: no checkpoint, so the next start recovers from the write-ahead log.
    crashSignal: 'SIGQUIT',
  });
}

export async function startRedis(): Promise<PrivateService> {
  const port = await findFreePort();
  return startService({
    url: `redis://127.0.0.1:${port}`,
    directory: await mkdtemp(path.join(tmpdir(), 'sparkfold-redis-')),
    command: [
      'redis-server',
      '--bind',
      '127.0.0.1',
      '--port',
      String(port),
      '--save',
      '',
    ],
    readyMessage: 'Ready to accept connections',
    crashSignal: 'SIGKILL',
  });
}
