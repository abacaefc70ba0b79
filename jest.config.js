const { availableParallelism } = require('node:os');

const expoPreset = require('jest-expo/ios/jest-preset');

const [transformAllowList, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' };
const audioAssetTransform = { '\\.wav$': '<rootDir>/test/support/asset-path-transformer.js' };
// A global lookup is slow in Jest's sandbox, which shows in loops over audio samples.
const sandboxInjectedGlobals = ['Math'];

module.exports = {
  testTimeout: 60000,
  // The default leaves one core idle, which on two cores doubles the time.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    // *.test.ts: plain Node, without React Native.
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      moduleNameMapper,
      sandboxInjectedGlobals,
      transform: { ...audioAssetTransform, '\\.[jt]sx?$': 'babel-jest' },
    },
    // *.test.tsx: the React Native test environment.
    {
      displayName: 'app',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      moduleNameMapper,
      sandboxInjectedGlobals,
      transform: audioAssetTransform,
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup-app-tests.ts'],
      transformIgnorePatterns: [
        transformAllowList.replace('(?!(', '(?!(react-redux|@reduxjs|immer|'),
        ...otherIgnorePatterns,
      ],
    },
  ],
};
