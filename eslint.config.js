import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/__tests__/**', 'server/test/**', 'e2e/**', 'mobile/{test,testing}/**'];
const EXTENSIONS = ['.ts', '.tsx', '.js', '.mjs'];

/** A feature may import those on the lines above its own. */
const SERVER_ORDER = [
  ['platform'],
  ['activity'],
  ['auth'],
  ['companies'],
  ['partners'],
  ['catalog'],
  ['certificates'],
  ['offers'],
  ['orders'],
  ['negotiations', 'tenders', 'supplier-cards'],
];
const SERVER_WIRING = ['./server/src/app.ts', './server/src/demo', './server/src/cli'];

/** A folder of the app may import those on its own line and above. */
const APP_ORDER = [['styles', 'locales', 'utils'], ['stores', 'services'], ['hooks'], ['components'], ['app']];

const zone = (target, from, message) => ({ target, from, message });
const under = (parent, names) => names.map((name) => `./${parent}/${name}`);

const featureZones = SERVER_ORDER.flatMap((line, index) =>
  line.map((feature) => {
    const notEarlier = SERVER_ORDER.slice(index)
      .flat()
      .filter((other) => other !== feature);
    return zone(
      `./server/src/${feature}`,
      [...under('server/src', notEarlier), ...SERVER_WIRING],
      'A feature imports only earlier features. Use a listener for an effect that runs the other way.',
    );
  }),
);

const appZones = APP_ORDER.slice(0, -1).map((line, index) =>
  zone(
    under('mobile', line),
    under('mobile', APP_ORDER.slice(index + 1).flat()),
    'Imports run from routes to components, hooks, then stores and services.',
  ),
);

const ROUTES = './server/src/**/?(*.)routes.ts';
const BELOW_ROUTES = './server/src/!(platform|demo|cli)/**/!(?(*.)routes|index).ts';

const zones = [
  zone('./domain', ['./server', './mobile'], 'domain depends on neither side.'),
  zone('./server/src', './mobile', 'The server and the app share code through domain.'),
  zone('./mobile', './server', 'The server and the app share code through domain.'),
  zone(BELOW_ROUTES, ROUTES, 'Use cases and queries know nothing of routes.'),
  ...featureZones,
  ...appZones,
];

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'data', 'test-results', 'playwright-report', 'mobile/{android,ios}']),
  js.configs.recommended,
  { files: ['mobile/**/*.{js,ts,tsx}'], extends: [expo] },
  typescript.configs.strict,
  {
    plugins: importPlugin.flatConfigs.recommended.plugins,
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/extensions': EXTENSIONS,
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // tsc checks these, and far faster: they parse every library that a file imports.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['domain/src/**'],
    ignores: TESTS,
    rules: forbidImports(['node:*', 'react', 'react-native'], 'domain is pure, and runs on both sides.'),
  },
  {
    files: ['server/src/**'],
    ignores: ['server/src/platform/**', ...TESTS],
    rules: forbidImports(['pg', 'better-sqlite3', '@socket.io/postgres-adapter'], 'Only platform/ knows the engines.'),
  },
  {
    files: ['mobile/**'],
    // Metro loads assets, and CommonJS configuration files, through require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/{hooks,stores,services}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', { selector: 'JSXElement', message: 'JSX belongs in components.' }] },
  },
  { files: ['mobile/**/jest*.js'], languageOptions: { globals: globals.jest } },
  { files: ['mobile/locales/**'], rules: { 'max-lines': 'off' } },
  { files: TESTS, rules: { 'import/no-restricted-paths': 'off', '@typescript-eslint/no-non-null-assertion': 'off' } },
]);
