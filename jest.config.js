/** Packages published as untranspiled source or as ES modules only. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
  '@gorhom',
  '@wuba',
  'echarts',
  'zrender',
  'color',
  'uuid',
  'fast-check',
  'pure-rand',
  'fontkit',
  'restructure',
  'brotli',
  'linebreak',
  'unicode-trie',
  'unicode-properties',
  'dfa',
];

const commonConfig = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/.cache/', '/dist/'],
};

function createPlatformProject(platform, testMatch) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeModules.ts'],
    testMatch,
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/**/*.test.tsx';

/** A `.test.ts` file runs in Node; a `.test.tsx` file runs under a React Native preset. */
module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  // A worker can take longer than the default 500 ms to free its heap.
  workerGracefulExitTimeout: 3000,
  projects: [
    {
      ...commonConfig,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/builds/'],
    },
    createPlatformProject('ios', ['<rootDir>/**/*.test.tsx']),
    createPlatformProject('android', [ACCEPTANCE_TESTS]),
  ],
};
