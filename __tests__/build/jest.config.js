module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/*.test.ts'],
  transform: { '\\.ts$': '@swc/jest' },
  testTimeout: 900_000,
};
