const androidPreset = require('jest-expo/android/jest-preset');

// Packages that ship ES modules or TypeScript only.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'phosphor-react-native',
  'tinybase',
  '@formatjs',
  '@legendapp',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // *.test.ts: logic without React Native, in plain Node.
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts', '**/packages/*/src/**/*.test.ts'],
      roots: ['<rootDir>', '<rootDir>/../../packages'],
      transform: {
        '\\.m?[jt]sx?$': ['babel-jest', { configFile: `${__dirname}/babel.config.js` }],
      },
      transformIgnorePatterns,
    },
    {
      // *.test.tsx: screens and adapters, on the Android build of React Native.
      displayName: 'screens',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      transform: { '\\.mjs$': androidPreset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns,
    },
  ],
};
