const common = {
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache|\\.wireit|bench)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@(test|tools)/(.*)$': '<rootDir>/$1/$2' },
};
const ES_MODULES_ONLY =
  'kysely|p-limit|yocto-queue|opencc-js|@exodus|@noble|fast-check|pure-rand|@shopify/flash-list';

/** Plain TypeScript on Node: the core and the desktop's host. */
const unit = {
  ...common,
  displayName: 'unit',
  testEnvironment: '<rootDir>/test/support/environment.js',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['/test/(phone|release|cli)/'],
  transform: { '\\.m?[jt]s$': '@swc/jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES_ONLY})/)`],
};

const release = {
  ...unit,
  displayName: 'release',
  testMatch: ['<rootDir>/test/release/*.test.ts'],
  testPathIgnorePatterns: [],
};

/** The built command line, run as a user runs it. */
const cli = { ...release, displayName: 'cli', testMatch: ['<rootDir>/test/cli/*.test.ts'] };

/** The screens and the phone adapters, on fakes of the native modules. */
function phone(platform) {
  const [packages, ...others] = require(
    `jest-expo/${platform}/jest-preset`,
  ).transformIgnorePatterns;
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // A press resolves when its command ends, and a command may wait for a timer.
    fakeTimers: { advanceTimers: true, doNotFake: ['nextTick', 'queueMicrotask'] },
    resolver: '<rootDir>/test/phone/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
    testMatch: ['<rootDir>/test/phone/*.test.ts'],
    moduleNameMapper: {
      ...common.moduleNameMapper,
      '^lucide-react-native/icons/(.*)':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '/NativeMediaLibraryModule(\\.js)?$': '<rootDir>/test/fakes/phone/media-library.ts',
    },
    transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ES_MODULES_ONLY}|`), ...others],
  };
}

module.exports = {
  projects: [unit, phone('ios'), phone('android'), release, cli],
  testTimeout: 120_000,
};
