const COMMON_OPTIONS = {
  globalSetup: '<rootDir>/test/support/jest/globalSetup.ts',
  globalTeardown: '<rootDir>/test/support/jest/globalTeardown.ts',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  // A global is slow to look up in Jest's sandbox, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest/async-storage-mock',
  },
};

/** The packages that publish JSX, Flow or ES modules, by the start of their names. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'sonner-native',
];

function buildAppProject(platform) {
  return {
    ...COMMON_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/support/jest/AppEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      '<rootDir>/test/support/jest/reduceRenderCost.ts',
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/jest/mockNativeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setUpAppTests.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle.
  maxWorkers: '100%',
  projects: [
    {
      ...COMMON_OPTIONS,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
    },
    buildAppProject('ios'),
    buildAppProject('android'),
  ],
};
