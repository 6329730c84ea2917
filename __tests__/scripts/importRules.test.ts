import { spawnSync } from 'node:child_process';
import { PROJECT_DIRECTORY } from '../../scripts/support/environment';

function listViolatedRuleIds(filePath: string, source: string) {
  const { stdout } = spawnSync(
    'node_modules/.bin/eslint',
    ['--format', 'json', '--stdin', '--stdin-filename', filePath],
    { cwd: PROJECT_DIRECTORY, input: source, encoding: 'utf8' },
  );
  const [{ messages }] = JSON.parse(stdout);
  return messages.map(({ ruleId }: { ruleId: string }) => ruleId);
}

test.each([
  ['src/domain/example.ts', '../store/selectors'],
  ['src/features/example.ts', '../storage/queries'],
  ['src/features/example.ts', '../services/native/nativeServices'],
  ['src/store/example.ts', '../../dev/mail'],
])('%s cannot import %s', (filePath, modulePath) => {
  const ruleIds = listViolatedRuleIds(filePath, `import '${modulePath}';`);

  expect(ruleIds).toEqual(['import/no-restricted-paths']);
});

test.each(['react-native-keychain', 'phosphor-react-native/src/icons/X'])(
  'a feature cannot import %s',
  modulePath => {
    const ruleIds = listViolatedRuleIds(
      'src/features/example.ts',
      `import '${modulePath}';`,
    );

    expect(ruleIds).toEqual(['no-restricted-imports']);
  },
);
