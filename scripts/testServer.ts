import { runScript } from './support/environment';
import { runPythonOrExit } from './support/runPython';

runScript(async () => {
  runPythonOrExit(['-m', 'pytest', ...process.argv.slice(2)]);
});
