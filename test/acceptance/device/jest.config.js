module.exports = {
  rootDir: '../../..',
  testMatch: ['<rootDir>/test/acceptance/device/run.ts'],
  moduleNameMapper: { '^@(test|tools)/(.*)$': '<rootDir>/$1/$2' },
  transform: { '\\.ts$': '@swc/jest' },
  testTimeout: 1_200_000,
  maxWorkers: 1,
  globalSetup: 'detox/runners/jest/globalSetup',
  globalTeardown: 'detox/runners/jest/globalTeardown',
  reporters: ['detox/runners/jest/reporter'],
  testEnvironment: 'detox/runners/jest/testEnvironment',
};
