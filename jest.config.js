const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const modulePathIgnorePatterns = ['<rootDir>/artifacts/', '<rootDir>/(dev/)?functions/lib/'];
const setUpFetchPath = '<rootDir>/tests/support/jest/setUpFetch.js';

function matchTests(directories) {
  return directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts?(x)`);
}

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    setupFiles: [setUpFetchPath],
    testMatch: matchTests(directories),
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform: 'web', isServer: true } },
      ],
    },
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

function createPhoneProject(platform, preset, otherPlatform) {
  const { watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    displayName: platform,
    testEnvironment: '<rootDir>/tests/support/jest/phoneEnvironment.js',
    testMatch: matchTests(['src', 'tests/acceptance', 'tests/app']),
    testPathIgnorePatterns: ['/node_modules/', `\\.${otherPlatform}\\.test\\.`],
    // React reads these for every element, and a global lookup in Jest's sandbox is slow.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // The React Native builds of the Firebase SDK are ES modules, some with the extension .mjs.
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(firebase|@firebase|react-error-boundary|'),
    ),
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      setUpFetchPath,
      '<rootDir>/tests/support/jest/setUpPhone.js',
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, ...moduleNameMapper },
    modulePathIgnorePatterns,
  };
}

module.exports = {
  // Suites share one set of emulators and reset its data, so they run serially.
  maxWorkers: 1,
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit', ['domain/src', 'functions/src', 'dev', 'tests/native']),
    createNodeProject('server', [
      'tests/server',
      'tests/rules',
      'tests/contract',
      'tests/simulation',
      'tests/operations',
    ]),
    createPhoneProject('ios', iosPreset, 'android'),
    createPhoneProject('android', androidPreset, 'ios'),
    createNodeProject('endToEnd', ['tests/endToEnd']),
  ],
};
