import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
  getPythonPath,
  getServerEnvironment,
  runScript,
} from './support/environment';
import { runPythonOrExit } from './support/runPython';

const SCHEMA_PATH = 'server/openapi.yaml';
const TYPES_PATH = 'src/api/schema.generated.ts';
const RULES_PATH = 'src/domain/techniqueRules.generated.ts';
const GENERATED_PATHS = [SCHEMA_PATH, TYPES_PATH, RULES_PATH];
const CHECK_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/generated');

function generateSchemaAndTypes(outputDirectory: string): void {
  const schemaPath = path.join(outputDirectory, SCHEMA_PATH);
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

function generateTechniqueRules(outputDirectory: string): void {
  const rulesJson = execFileSync(
    getPythonPath(),
    ['manage.py', 'print_technique_rules'],
    { cwd: SERVER_DIRECTORY, env: getServerEnvironment(), encoding: 'utf8' },
  );
  writeFileSync(
    path.join(outputDirectory, RULES_PATH),
    `// \`npm run generate:api\` writes this file from server/files/techniques.py.

export const SERVER_TECHNIQUE_RULES = ${rulesJson.trim()} as const;
`,
  );
}

function generateFiles(outputDirectory: string): void {
  for (const relativePath of GENERATED_PATHS) {
    const directory = path.join(outputDirectory, path.dirname(relativePath));
    mkdirSync(directory, { recursive: true });
  }
  generateSchemaAndTypes(outputDirectory);
  generateTechniqueRules(outputDirectory);
}

function isStale(relativePath: string): boolean {
  const readFile = (directory: string) =>
    readFileSync(path.join(directory, relativePath), 'utf8');
  return readFile(PROJECT_DIRECTORY) !== readFile(CHECK_DIRECTORY);
}

runScript(async () => {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  generateFiles(values.check ? CHECK_DIRECTORY : PROJECT_DIRECTORY);
  const stalePaths = values.check ? GENERATED_PATHS.filter(isStale) : [];
  for (const stalePath of stalePaths) {
    console.error(`${stalePath} is stale: run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
});
