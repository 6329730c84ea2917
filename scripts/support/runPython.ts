import { spawnSync } from 'node:child_process';
import {
  SERVER_DIRECTORY,
  getPythonPath,
  getServerEnvironment,
} from './environment';

/** Runs the server's Python in `server/`, and exits with its code if it fails. */
export function runPythonOrExit(args: string[]): void {
  console.log(`> python ${args.join(' ')}`);
  const { status } = spawnSync(getPythonPath(), args, {
    cwd: SERVER_DIRECTORY,
    env: getServerEnvironment(),
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
