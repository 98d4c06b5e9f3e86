const swc = ['@swc/jest', { jsc: { target: 'es2022' } }];
const swcWithJsx = [
  '@swc/jest',
  {
    jsc: {
      target: 'es2022',
      parser: { syntax: 'ecmascript', jsx: true },
      transform: { react: { runtime: 'automatic' } },
    },
  },
];

/** Packages that publish ES modules. swc compiles them several times faster than Babel. */
const esModulePackages = [
  '@exodus/bytes',
  '@react-navigation',
  '@shopify/flash-list',
  'entities',
  'immer',
  'pretty-bytes',
  'react-error-boundary',
  // Its hooks need the worklets Babel plugin.
  'react-native-reanimated(?!.*/hook/)',
  'react-redux',
  'standard-navigation',
].join('|');

/** Name prefixes of packages that need Babel, for Flow or a plugin. Paper and SVG publish CommonJS. */
const babelPackages = '@?expo|@gorhom|@?react-native(?!-paper|-svg)';

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^mediabunny$': require.resolve('mediabunny'),
  },
  // Global lookups are slow in Jest's sandbox, and React makes several for each element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
  transformIgnorePatterns: [
    `/node_modules/(?!${esModulePackages}|${babelPackages})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  // Jest's default leaves one core idle, which on two cores is half of the machine.
  maxWorkers: '100%',
  // With an empty cache, the first test of a worker also compiles React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/src/adapters/',
        '<rootDir>/__tests__/build/',
      ],
      transform: { '\\.[jt]s$': swc },
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: [
        '<rootDir>/**/*.test.tsx',
        '<rootDir>/src/adapters/**/*.test.ts',
      ],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupAppTests.ts'],
      transform: {
        [`/node_modules/(${esModulePackages})/.+\\.js$`]: swcWithJsx,
        '^(?!.*node_modules).*/(dev|services|store|utils)/.+\\.ts$': swc,
      },
    },
  ],
};
