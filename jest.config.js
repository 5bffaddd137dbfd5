/** Plain TypeScript on Node: the core, the launcher, the tools and the web adapters' logic. */
const unit = {
  displayName: 'unit',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,launcher,tools,test}/**/*.test.ts'],
  testPathIgnorePatterns: ['\\.phone\\.test\\.ts$'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.m?[jt]s$': '@swc/jest' },
  // These packages ship ES modules only.
  transformIgnorePatterns: [
    '/node_modules/(?!(kysely|opencc-js|@exodus|@noble|fast-check|pure-rand|chokidar|readdirp)/)',
  ],
};

module.exports = { projects: [unit], testTimeout: 120_000 };
