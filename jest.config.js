const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

/** Packages that publish ES modules only. */
const esModulePackages = ['@exodus/bytes', 'entities', 'pretty-bytes'];

/** Name prefixes of packages whose React Native entry point needs Babel. */
const reactNativePackages = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'expo',
  'immer',
  'mediabunny',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const buildIgnorePattern = packageNames =>
  `/node_modules/(?!${packageNames.join('|')})`;

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/src/adapters/',
        '<rootDir>/__tests__/build/',
      ],
      moduleNameMapper,
      transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [buildIgnorePattern(esModulePackages)],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: [
        '<rootDir>/**/*.test.tsx',
        '<rootDir>/src/adapters/**/*.test.ts',
      ],
      moduleNameMapper,
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupAppTests.ts'],
      transformIgnorePatterns: [
        buildIgnorePattern([...esModulePackages, ...reactNativePackages]),
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};
