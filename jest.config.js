const LOGIC_DIRECTORIES =
  'domain|storage|sync|store|api|memoryServer|scripts|dev';
const SERVER_DIRECTORIES = 'contract|faults';

// These packages publish untranspiled ES modules, JSX or Flow.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'phosphor-react-native',
  'standard-navigation',
];

const sharedOptions = {
  roots: ['__tests__', 'src', 'dev'].map(name => `<rootDir>/${name}`),
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testRegex: `/__tests__/(${LOGIC_DIRECTORIES})/.*[.]test[.]tsx?$`,
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testRegex: `/__tests__/(?!(${LOGIC_DIRECTORIES}|${SERVER_DIRECTORIES})/).*[.]test[.]tsx?$`,
      // A real timer would update a component outside act(), at a time that
      // depends on the machine's load. findBy and waitFor advance the fake ones.
      fakeTimers: {
        enableGlobally: true,
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
      },
      moduleNameMapper: {
        // Metro bundles this package's source, which is what the patch changes.
        '^react-native-draggable-flatlist$':
          'react-native-draggable-flatlist/src',
      },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpAppTests.ts'],
      transformIgnorePatterns: [
        `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
      ],
    },
    {
      ...sharedOptions,
      displayName: 'server',
      testRegex: `/__tests__/(${SERVER_DIRECTORIES})/.*[.]test[.]tsx?$`,
    },
  ],
};
