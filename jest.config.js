const os = require('node:os');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'mobx',
  'ky',
  'p-limit',
  'yocto-queue',
  'd3-',
  'internmap',
];

/** With Metro's caller, Babel keeps the classes and async functions that the phone's Hermes runs. */
function createBabelTransform(platform) {
  return ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }];
}

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/benchmarks'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // The sandbox intercepts each read of a global, which makes numeric loops several times slower.
  sandboxInjectedGlobals: ['Array', 'Infinity', 'Math', 'Number', 'Object'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupTests.js'],
};

const UI_TEST_PATTERN = '/src/(App|components/|navigators/|screens/).*\\.test\\.js$';

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {
      '\\.[jt]sx?$': createBabelTransform(platform),
      '\\.mjs$': createBabelTransform(platform),
    },
    testMatch: null,
    testRegex: UI_TEST_PATTERN,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/dev/testing/setupNativeLibraries.js'],
  };
}

module.exports = {
  // Jest's default leaves one of two cores idle.
  maxWorkers: Math.min(4, os.availableParallelism()),
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.m?js$': createBabelTransform() },
      testRegex: '\\.test\\.js$',
      testPathIgnorePatterns: [UI_TEST_PATTERN],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
