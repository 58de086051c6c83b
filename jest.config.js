/** Dependencies that are published only as ES modules, JSX or TypeScript. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@ark',
  '@expo',
  '@maplibre',
  '@op-engineering',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'ark',
  'burnt',
  'expo',
  'is-network-error',
  'jest-expo',
  'p-queue',
  'p-retry',
  'p-timeout',
  'react-error-boundary',
  'react-native',
  'saxen',
  'standard-navigation',
  'swissgrid',
  'thumbhash',
];

const sharedOptions = {
  clearMocks: true,
  modulePathIgnorePatterns: ['<rootDir>/(generated|dist|dev/dist|.cache)/'],
  // A global lookup is slow in Jest's `vm` context, and React does several for each element.
  sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Math', 'Number', 'Object', 'String'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
};

const reactNativeOptions = {
  ...sharedOptions,
  // Jest does not transform `.mjs` files, so it takes the icons from the CommonJS build.
  moduleNameMapper: {
    '^lucide-react-native/(icons/.+)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/$1.js',
  },
  // An asynchronous `act` waits for these, and Reanimated replaces the animation frame functions.
  fakeTimers: {
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'requestAnimationFrame',
      'cancelAnimationFrame',
    ],
  },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupReactNative.ts'],
};

const NATIVE_TEST_PATTERN = '<rootDir>/src/native/**/*.test.{ts,tsx}';

module.exports = {
  // The default leaves one core to the main process, which is idle.
  maxWorkers: '100%',
  // The first render in a run with an empty cache includes the Babel transform of React Native.
  testTimeout: 120_000,
  // A worker's memory grows with each test file. The limit also enforces a worker on two cores.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/native/'],
    },
    {
      ...reactNativeOptions,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.tsx', NATIVE_TEST_PATTERN],
      testPathIgnorePatterns: ['/node_modules/', '\\.android\\.test\\.'],
    },
    {
      ...reactNativeOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: [NATIVE_TEST_PATTERN],
      testPathIgnorePatterns: ['/node_modules/', '\\.ios\\.test\\.'],
    },
  ],
};
