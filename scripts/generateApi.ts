import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { PROJECT_DIRECTORY, runScript } from './support/environment';
import { runPythonOrExit } from './support/runPython';

const SCHEMA_PATH = 'server/openapi.yaml';
const TYPES_PATH = 'src/api/schema.generated.ts';
const CHECK_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/generated');

function generateFiles(outputDirectory: string): void {
  const schemaPath = path.join(outputDirectory, SCHEMA_PATH);
  mkdirSync(path.dirname(schemaPath), { recursive: true });
  runPythonOrExit([
    ...['manage.py', 'spectacular', '--validate', '--fail-on-warn'],
    ...['--file', schemaPath],
  ]);
  execFileSync(
    'openapi-typescript',
    [
      schemaPath,
      '--default-non-nullable=false',
      '--output',
      path.join(outputDirectory, TYPES_PATH),
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function isStale(relativePath: string): boolean {
  const readFile = (directory: string) =>
    readFileSync(path.join(directory, relativePath), 'utf8');
  return readFile(PROJECT_DIRECTORY) !== readFile(CHECK_DIRECTORY);
}

runScript(async () => {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  generateFiles(values.check ? CHECK_DIRECTORY : PROJECT_DIRECTORY);
  const stalePaths = values.check
    ? [SCHEMA_PATH, TYPES_PATH].filter(isStale)
    : [];
  for (const stalePath of stalePaths) {
    console.error(`${stalePath} is stale: run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
});
