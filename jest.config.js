const NATIVE_TESTS = ['**/*.test.tsx', '**/*.native.test.ts'];

/** Prefixes of the packages that ship ES modules, JSX or Flow, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@hugeicons',
  '@noble',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
];

const SETUP_FILES = [
  '<rootDir>/jest/setupClock.ts',
  '<rootDir>/jest/failOnConsole.ts',
  '<rootDir>/jest/collectGarbage.ts',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: NATIVE_TESTS,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest/setupNative.ts', ...SETUP_FILES],
  };
}

module.exports = {
  // With an empty cache, a file's first test also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts', '!**/*.native.test.ts'],
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      setupFilesAfterEnv: SETUP_FILES,
    },
  ],
};
