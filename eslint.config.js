const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['test/**'];

const NETWORK = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'WebTransport',
  'RTCPeerConnection',
];
const NO_NETWORK = 'Nothing leaves the device. Only the launcher client makes requests.';
const networkGlobals = NETWORK.map((name) => ({ name, message: NO_NETWORK }));

const stateColumns = ['TemplateElement[value.raw=', 'Literal[value=', 'Identifier[name='].map(
  (node) => ({
    selector: `${node}/\\b(index_state|reread|attempts|absence|absent_at)\\b/]`,
    message: "A screenshot's states belong to store/states.",
  }),
);
/** A service holds a `db` without importing Kysely, so the import rules cannot see this. */
const queryBuilding = {
  selector:
    'MemberExpression[property.name=/^(selectFrom|insertInto|replaceInto|updateTable|deleteFrom|transaction|execute)$/]',
  message: 'Queries belong to the store. Give this one a name there.',
};

module.exports = defineConfig([
  globalIgnores(['dist', '.cache', '.expo', 'android', 'ios', 'test-results', 'coverage']),
  expo,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    // The compiler checks imports, at a fraction of the cost.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    settings: { 'import/internal-regex': '^@(test|tools)?/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['src/**', 'modules/**'],
    ignores: [
      'src/hosts/node/**',
      'src/hosts/shared/admission.ts',
      'src/hosts/browser/adapters/share.ts',
    ],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...networkGlobals],
      'no-restricted-properties': [
        'error',
        { object: 'navigator', property: 'sendBeacon', message: NO_NETWORK },
        ...['globalThis', 'window', 'self', 'global'].flatMap((object) =>
          NETWORK.map((property) => ({ object, property, message: NO_NETWORK })),
        ),
      ],
    },
  },
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...networkGlobals,
        'window',
        'document',
        'process',
        'Buffer',
      ],
    },
  },
  {
    files: ['src/core/**'],
    ignores: ['src/core/store/{states/*,schema,migrations}.ts', 'src/core/rules/languages/**'],
    rules: {
      'no-restricted-syntax': ['error', ...stateColumns],
    },
  },
  {
    files: ['src/core/services/**'],
    rules: { 'no-restricted-syntax': ['error', ...stateColumns, queryBuilding] },
  },
  {
    files: ['src/features/**', 'src/ui/**'],
    ignores: ['src/ui/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Take strings from src/i18n.' },
      ],
    },
  },
  {
    files: ['src/features/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Button', 'Alert'],
          message: 'Use the primitives in src/ui.',
        },
      ],
    },
  },
]);
