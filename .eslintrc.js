const NATIVE_CAPABILITY_LIBRARIES = {
  group: [
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-html-to-pdf',
    'react-native-keychain',
    'react-native-share',
    'react-native-sqlite-storage',
  ],
  message: 'Only src/services/native imports these. Use Services.',
};

const ICON_LIBRARY = {
  group: ['phosphor-react-native'],
  message: 'Import icons from src/components/ui/icons.',
};

const BROWSER_LIBRARIES = {
  group: ['react-dom', 'react-native-web', 'sql.js', 'node:*'],
  message: 'src/ runs on the phone.',
};

const REACT_LIBRARIES = {
  group: ['react', 'react-native', '@react-navigation/*'],
  message: 'This layer has no React in it.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

const UI_LAYERS = [
  'animations',
  'components',
  'features',
  'hooks',
  'navigation',
  'techniques',
  'theme',
];

// An edit flows one way: screen, store, storage, sync, api.
const FORBIDDEN_DEPENDENCIES = {
  domain: ['services', 'api', 'storage', 'sync', 'store', ...UI_LAYERS],
  services: ['api', 'storage', 'sync', 'store', ...UI_LAYERS],
  api: ['storage', 'sync', 'store', ...UI_LAYERS],
  storage: ['api', 'sync', 'store', ...UI_LAYERS],
  sync: ['store', ...UI_LAYERS],
  store: UI_LAYERS,
  ...Object.fromEntries(
    UI_LAYERS.map(layer => [layer, ['api', 'storage', 'sync']]),
  ),
  'components/ui': ['features', 'navigation', 'store', 'techniques'],
};

const zones = [
  ...Object.entries(FORBIDDEN_DEPENDENCIES).map(([layer, forbiddenLayers]) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.map(name => `./src/${name}`),
  })),
  {
    target: ['./src/components', './src/hooks', './src/techniques'],
    from: './src/features',
  },
  { target: './src', from: ['./dev', './e2e', './scripts', './__tests__'] },
  {
    target: ['./src/*.tsx', './src/!(services)/**'],
    from: './src/services/native',
    message: 'Only index.js imports the native adapters.',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/.cache',
    '/android',
    '/ios',
    '/server',
    '/coverage',
    '/dist',
    '/playwright-report',
    '*.generated.ts',
  ],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/order': [
      'error',
      {
        groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
    'max-lines': ['error', 300],
    'no-control-regex': 'error',
    'no-void': ['error', { allowAsStatement: true }],
    'no-warning-comments': 'error',
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
      },
    },
    {
      files: ['{src,dev,scripts,benchmarks}/**/*.{ts,tsx}'],
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
      files: ['src/**'],
      rules: {
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
        'no-restricted-globals': [
          'error',
          ...['window', 'document', 'navigator', 'localStorage', 'location'],
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "BinaryExpression[left.property.name='OS'][right.value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
            message: 'src/ has no browser-only code.',
          },
        ],
        ...restrictImports(
          NATIVE_CAPABILITY_LIBRARIES,
          ICON_LIBRARY,
          BROWSER_LIBRARIES,
        ),
      },
    },
    {
      files: ['src/{domain,api,storage,sync}/**'],
      rules: restrictImports(
        NATIVE_CAPABILITY_LIBRARIES,
        ICON_LIBRARY,
        BROWSER_LIBRARIES,
        REACT_LIBRARIES,
      ),
    },
    {
      files: ['src/services/native/**'],
      rules: restrictImports(ICON_LIBRARY, BROWSER_LIBRARIES),
    },
    {
      files: ['src/components/ui/icons.{ts,tsx}', 'src/components/ui/icons/**'],
      rules: restrictImports(NATIVE_CAPABILITY_LIBRARIES, BROWSER_LIBRARIES),
    },
    {
      files: ['src/**/*.web.*'],
      rules: {
        'no-restricted-syntax': [
          'error',
          { selector: 'Program', message: 'src/ has no browser-only files.' },
        ],
      },
    },
    {
      files: ['dev/preview/**'],
      rules: { 'react-native/no-inline-styles': 'off' },
    },
  ],
};
