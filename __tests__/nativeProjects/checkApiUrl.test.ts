import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

let projectDirectory: string;

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'sparkfold-'));
  mkdirSync(path.join(projectDirectory, 'ios'));
});

afterEach(() => rmSync(projectDirectory, { recursive: true }));

function writeEnvFile(text: string) {
  writeFileSync(path.join(projectDirectory, '.env'), text);
}

function runBuildPhase(configuration: 'Debug' | 'Release') {
  return spawnSync('sh', ['ios/check-api-url.sh'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      ENVFILE: '',
      CONFIGURATION: configuration,
      SRCROOT: path.join(projectDirectory, 'ios'),
    },
  });
}

describe('the "Check API_URL" build phase', () => {
  test.each(['API_URL=https://example.com', 'API_URL="https://example.com"'])(
    'passes a release build with %s',
    line => {
      writeEnvFile(line);

      expect(runBuildPhase('Release').status).toBe(0);
    },
  );

  test.each([
    'API_URL=',
    'API_URL=http://example.com',
    '# API_URL=https://example.com',
  ])('fails a release build with %s', line => {
    writeEnvFile(line);

    expect(runBuildPhase('Release')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('must start with https://'),
    });
  });

  test('fails a release build with no .env file', () => {
    expect(runBuildPhase('Release').status).toBe(1);
  });

  test('passes a debug build with no .env file', () => {
    expect(runBuildPhase('Debug').status).toBe(0);
  });
});
