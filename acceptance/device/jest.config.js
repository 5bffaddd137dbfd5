module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/acceptance/device/run.ts'],
  transform: { '\\.ts$': '@swc/jest' },
  testTimeout: 1_200_000,
  maxWorkers: 1,
  globalSetup: 'detox/runners/jest/globalSetup',
  globalTeardown: 'detox/runners/jest/globalTeardown',
  reporters: ['detox/runners/jest/reporter'],
  testEnvironment: 'detox/runners/jest/testEnvironment',
};
