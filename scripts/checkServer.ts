import { runScript } from './support/environment';
import { runPythonOrExit } from './support/runPython';

const RUFF_ARGUMENTS = [
  '--config',
  'pyproject.toml',
  '.',
  '../scripts',
  '../benchmarks/server',
];

runScript(async () => {
  runPythonOrExit(['-m', 'ruff', 'check', ...RUFF_ARGUMENTS]);
  runPythonOrExit(['-m', 'ruff', 'format', '--check', ...RUFF_ARGUMENTS]);
  runPythonOrExit(['-m', 'mypy']);
});
