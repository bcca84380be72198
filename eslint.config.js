import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import { noCircles } from './dev/lint/noCircles.js';

const SHIPPED = ['src', 'server/src', 'engine/src', 'contract/src'];
const TOOLING = ['./dev', './test', './bench'];

/** What the server's features are built on. */
const SERVER_BASE = [
  'db',
  'files',
  'http',
  'imports',
  'jobs',
  'log',
  'mail',
  'migrations',
  'pages',
  'pdf',
  'workers',
];

const TAKES_TEXT = 'JSXElement[openingElement.name.name=/(Text|SectionLabel|Notation)$/]';
const BARE_TEXT = [
  'JSXText[value=/\\S|^ +$/]',
  'JSXExpressionContainer > :matches(Literal, TemplateLiteral)',
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results', 'playwright-report']),
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    // The type checker covers these, and each has to parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // These guard how Metro inlines settings, and Node code is not bundled by Metro.
    files: ['{server,test,bench}/**/*.ts', 'dev/*.ts'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...BARE_TEXT.map((text) => ({
          selector: `JSXElement:not(${TAKES_TEXT}) > ${text}`,
          message: 'Text outside <Text>, even a space, passes in a browser and fails on a phone.',
        })),
      ],
    },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', '{src,server,engine,contract}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...[
              { target: ['./index.ts', './src'], from: ['./server', ...TOOLING] },
              { target: './server', from: ['./src', ...TOOLING] },
              { target: './engine', from: ['./src', './server', ...TOOLING] },
              { target: './contract', from: ['./src', './server', './engine', ...TOOLING] },
            ].map((zone) => ({
              ...zone,
              message: 'Imports run one way: dev, test, bench → src or server → engine → contract.',
            })),
            {
              target: SERVER_BASE.map((folder) => `./server/src/${folder}`),
              from: `./server/src/!(${SERVER_BASE.join('|')})/**`,
              message: 'The server’s base imports no feature: have features.ts hand it in.',
            },
          ],
        },
      ],
    },
  },
  {
    files: SHIPPED.map((folder) => `${folder}/**/*.{ts,tsx}`),
    ignores: ['**/*.test.*'],
    plugins: { quoin: { rules: { 'no-circles': noCircles(import.meta.dirname, SHIPPED) } } },
    rules: { 'quoin/no-circles': 'error' },
  },
]);
