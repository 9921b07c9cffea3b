import js from '@eslint/js';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/testing/**'];

const banImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const simulator = {
  regex: '^#simulator/|/packages/simulator/',
  message: 'No production path may reach the simulator.',
};
const server = { regex: '^#server/|/apps/server/', message: 'Imports point from apps to core.' };
const nodeModules = { regex: '^node:', message: 'This code also runs on a phone or in a browser.' };
const hosts = {
  regex: '^(react|expo|kysely|pg$|better-sqlite3|fastify|@secops/(mobile|portal))|/apps/',
  message: 'Core is handed what it needs by the app that hosts it.',
};

const missingOnHermes = { message: 'Hermes does not have this.' };
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'Buffer', 'structuredClone'].map((name) => ({ name, ...missingOnHermes })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'AbortSignal', property: 'any' },
      { object: 'AbortSignal', property: 'timeout' },
    ].map((entry) => ({ ...entry, ...missingOnHermes })),
  ],
};

export default [
  { ignores: ['**/dist/', '**/.expo/', 'apps/mobile/{ios,android}/', 'e2e/output/'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: { 'import-x/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['packages/core/**', 'apps/{mobile,portal}/src/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['packages/core/**/*.js'],
    ignores: TESTS,
    languageOptions: { globals: globals['shared-node-browser'] },
    rules: { ...hermesRules, ...banImports(nodeModules, hosts, server, simulator) },
  },
  {
    files: ['apps/server/**/*.js'],
    ignores: [...TESTS, 'apps/server/sandbox/**'],
    rules: banImports(simulator),
  },
  {
    files: ['packages/simulator/**/*.js'],
    ignores: TESTS,
    rules: banImports(server, {
      regex: 'core/sources/',
      message: 'The simulator checks the adapters, so it shares no code with them.',
    }),
  },
  {
    files: ['apps/{mobile,portal}/**/*.{js,jsx}'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/{mobile,portal}/src/**/*.{js,jsx}'],
    ignores: TESTS,
    rules: banImports(nodeModules, server, simulator),
  },
  {
    files: ['apps/mobile/src/**/*.js'],
    ignores: [...TESTS, '**/*.web.js'],
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        process: 'readonly',
        require: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    rules: hermesRules,
  },
  {
    files: ['apps/portal/src/**/*.{js,jsx}', '**/*.web.js', '{e2e,bench}/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  { files: TESTS, languageOptions: { globals: globals.node } },
  {
    files: TESTS.map((pattern) => `apps/mobile/${pattern}`),
    languageOptions: { globals: globals.jest },
  },
];
