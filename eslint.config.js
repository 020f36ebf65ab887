import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', '**/testing/**'];

const devImports = {
  regex: '(^|/)dev/|^@klarzeit/dev',
  message: 'Production code must not import from dev/.',
};

const lucideIndexImports = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from its own module: the index adds 2 MB of bytecode.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

/** Forbids the directories in `layers` to import values from those in `forbiddenLayers`. */
function restrictPhoneLayers(layers, forbiddenLayers) {
  return restrictImports(
    layers.map(layer => `mobile/src/${layer}/**`),
    [
      devImports,
      lucideIndexImports,
      {
        regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`,
        allowTypeImports: true,
        message: 'Imports run screen → hook → service → repository, API client or Device.',
      },
    ],
  );
}

const phoneUiLayers = ['screens', 'components', 'navigation'];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.data/',
    '**/*.gen.ts',
    '**/test-results/',
    '**/playwright-report/',
    'mobile/{android,ios,drizzle}/',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{mobile,console}/src/**', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(
    ['{common,console,mobile}/src/**', 'mobile/index.js'],
    [devImports, lucideIndexImports],
  ),
  restrictPhoneLayers(phoneUiLayers, ['services', 'db', 'api', 'device/native']),
  restrictPhoneLayers(['hooks'], [...phoneUiLayers, 'db', 'api', 'device/native']),
  restrictPhoneLayers(['services'], [...phoneUiLayers, 'hooks', 'device/native']),
  restrictPhoneLayers(['db', 'api', 'device'], [...phoneUiLayers, 'hooks', 'services', 'store']),
  restrictPhoneLayers(
    ['domain'],
    [...phoneUiLayers, 'hooks', 'services', 'store', 'db', 'api', 'device'],
  ),
);
