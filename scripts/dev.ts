import concurrently from 'concurrently';
import { parseArgs } from 'node:util';
import type { MailMessage } from '../dev/mail';
import { checkHealth, getUvicornArguments } from './support/backend';
import { createDatabaseIfMissing, migrateDatabase } from './support/database';
import {
  DATABASE_URL,
  PrerequisiteError,
  SERVER_DIRECTORY,
  assertNodeVersion,
  getServerEnvironment,
  runScript,
} from './support/environment';
import { startMailbox } from './support/mailbox';
import { pollUntil } from './support/pollUntil';
import { findFreePort, readPort } from './support/ports';
import { startDevPreview } from './support/previewServer';

function reservePort(variable: string, defaultPort: number): Promise<number> {
  const port = readPort(variable, defaultPort);
  return findFreePort(port).catch(() => {
    throw new PrerequisiteError(
      `Port ${port} is in use: stop what is listening on it, or set ${variable}.`,
    );
  });
}

function printMail({ to, subject, text }: MailMessage): void {
  const lines = [
    `To: ${to}`,
    `Subject: ${subject}`,
    ...text.trim().split('\n'),
  ];
  console.log(lines.map(line => `[mail] ${line}`).join('\n'));
}

runScript(async () => {
  assertNodeVersion();
  const { values: options } = parseArgs({
    options: { 'no-metro': { type: 'boolean' } },
  });
  const apiPort = await reservePort('API_PORT', 8000);
  const previewPort = await reservePort('PREVIEW_PORT', 5173);
  const metroPort = options['no-metro']
    ? null
    : await reservePort('METRO_PORT', 8081);
  const apiUrl = `http://127.0.0.1:${apiPort}`;

  await createDatabaseIfMissing(DATABASE_URL);
  await migrateDatabase(DATABASE_URL);
  const mailbox = await startMailbox(0, printMail);
  const preview = await startDevPreview({
    port: previewPort,
    apiUrl,
    mailMessages: mailbox.messages,
  });

  // Vite's handler would exit before concurrently has stopped its commands.
  process.removeAllListeners('SIGTERM');

  const serverCommand = {
    name: 'server',
    command: `.venv/bin/python ${getUvicornArguments(apiPort).join(' ')} --reload`,
    cwd: SERVER_DIRECTORY,
    env: getServerEnvironment({ EMAIL_URL: mailbox.url, PUBLIC_URL: apiUrl }),
  };
  const metroCommand = {
    name: 'metro',
    command: `react-native start --port ${metroPort}`,
  };
  const { result } = concurrently(
    metroPort ? [serverCommand, metroCommand] : [serverCommand],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );

  pollUntil('the server', () => checkHealth(apiUrl)).then(
    () => console.log(`\nSparkfold is running at ${preview.url}\n`),
    error => console.error(error.message),
  );

  // concurrently has already reported which command failed.
  const exitCode = await result.then(
    () => 0,
    () => 1,
  );
  process.exit(exitCode);
});
