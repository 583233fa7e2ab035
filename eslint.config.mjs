import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const toFeatures = (...names) => names.map((name) => `features/${name}`);

// Directories of apps/mobile/src. Each may import from the layers before its own.
const LAYERS = [
  ['theme', 'localization'],
  ['services'],
  ['components'],
  ['store'],
  toFeatures('auth', 'catalog', 'voice'),
  toFeatures('circles'),
  toFeatures('observations', 'notifications'),
  toFeatures('notes', 'photos', 'trends', 'exports'),
  toFeatures('concerns', 'medications'),
  toFeatures('review', 'records', 'chat', 'dashboard', 'members', 'person', 'settings'),
  ['navigation'],
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/e2e/**'];

function restrictImports(directory, layerIndex) {
  const patterns = [
    {
      group: LAYERS.slice(layerIndex).flatMap((layer) => layer.map((name) => `@/${name}`)),
      message: `${directory} may import only from earlier LAYERS, and from itself by relative path.`,
      // Screens take the types of their route parameters from the navigators.
      allowImportNames: ['ScreenProps', 'TabScreenProps', 'RootNavigation'],
    },
    { regex: '^@/features/[^/]+/', message: 'Import a feature through its index.ts.' },
    { regex: '(^|/)(dev|e2e)/', message: 'src/ must not import development code.' },
    { regex: '^@/services/.*native', message: 'Only entry points import native adapters.' },
  ];
  return {
    files: [`apps/mobile/src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['apps/server', 'apps/mobile/{android,ios,build}', '**/generated']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ['apps/mobile/dev/preview/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-nested-ternary': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  LAYERS.flatMap((layer, index) => layer.map((directory) => restrictImports(directory, index)))
);
