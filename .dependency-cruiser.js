// Which code may import which. `npm run test:imports` holds these rules, and refuses cycles between folders too.

const API_AND_RULES = ['core/api', 'core/rules'];

/** For each folder of `src`, all that it may import from the rest of `src`. */
const MAY_IMPORT = {
  app: ['features', 'hosts/root-layout'],
  features: [...API_AND_RULES, 'ui', 'i18n'],
  ui: [],
  i18n: API_AND_RULES,
  'core/api': [],
  'core/rules': ['core/api'],
  'core/store': API_AND_RULES,
  'core/services': [...API_AND_RULES, 'core/store'],
  'hosts/shared': API_AND_RULES,
  'hosts/browser': [...API_AND_RULES, 'i18n', 'hosts/shared'],
  'hosts/phone': [...API_AND_RULES, 'core/services', 'i18n', 'hosts/shared'],
  'hosts/node': ['core', 'i18n', 'hosts/shared'],
};

const directions = Object.entries(MAY_IMPORT).map(([folder, others]) => ({
  name: `src/${folder} imports only ${['itself', ...others].join(', ')}`,
  from: { path: `^src/${folder}/` },
  to: { path: '^src/', pathNot: [folder, ...others].map((path) => `^src/${path}[/.]`) },
}));

const refusals = [
  { name: 'No cycle between files', from: {}, to: { circular: true } },
  // No other rule can see where such an import leads.
  { name: 'Every import resolves', from: {}, to: { couldNotResolve: true } },
  {
    name: 'The app imports no tests or tools',
    from: { path: '^src/' },
    to: { path: '^(test|tools|bench)/' },
  },
  { name: 'Tools import no tests', from: { path: '^tools/' }, to: { path: '^test/' } },
  {
    name: 'The core needs no Node',
    from: { path: '^src/core/' },
    to: { dependencyTypes: ['core'] },
  },
  {
    name: 'The core needs no React or Expo',
    from: { path: '^src/core/' },
    to: { path: 'node_modules/@?(react|expo)[-/]' },
  },
  {
    name: 'Only the store writes SQL',
    from: { pathNot: '^src/core/store/' },
    to: { path: ['node_modules/kysely/', '^src/core/store/bulk'] },
  },
];

module.exports = {
  forbidden: [...directions, ...refusals].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    // Imports of types count too.
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
