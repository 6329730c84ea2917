import { randomBytes } from 'node:crypto';
import { runScript } from './support/environment';
import { runPythonOrExit } from './support/runPython';

const RUFF_ARGUMENTS = ['--config', 'pyproject.toml', '.', '../scripts'];

// The deployment check reads these settings and connects to nothing.
const PRODUCTION_SETTINGS = {
  DEBUG: 'false',
  SECRET_KEY: randomBytes(48).toString('base64url'),
  ALLOWED_HOSTS: 'api.example.com',
  PUBLIC_URL: 'https://api.example.com',
  EMAIL_URL: 'smtp+tls://mail.example.com',
  DEFAULT_FROM_EMAIL: 'sparkfold@example.com',
  REDIS_URL: 'redis://redis.example.com',
};

runScript(async () => {
  runPythonOrExit(['-m', 'ruff', 'check', ...RUFF_ARGUMENTS]);
  runPythonOrExit(['-m', 'ruff', 'format', '--check', ...RUFF_ARGUMENTS]);
  runPythonOrExit(['-m', 'mypy']);
  runPythonOrExit(['manage.py', 'makemigrations', '--check', '--dry-run']);
  runPythonOrExit(
    ['manage.py', 'check', '--deploy', '--fail-level', 'WARNING'],
    PRODUCTION_SETTINGS,
  );
});
