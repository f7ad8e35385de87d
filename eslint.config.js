import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.ts'];
const NODE_IMPORTS = { group: ['node:*'], message: 'Node modules do not exist in the app.' };
const UI_IMPORTS = {
  regex: '^(react|expo|@expo|@react-native)',
  message: 'This directory is plain TypeScript; pass the dependency in as a parameter.',
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptConfigs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      // tsc checks these, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-properties': [
        'error',
        { object: 'vi', property: 'mock', message: 'Pass a fake in as a parameter.' },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**', 'server/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src/components', from: './src/app' },
            { target: './src/hooks', from: ['./src/app', './src/components'] },
            {
              target: ['./src/lib', './src/design'],
              from: ['./src/app', './src/components', './src/hooks'],
            },
            { target: ['./index.tsx', './src'], from: './server' },
            {
              target: ['./index.tsx', './src', './server'],
              from: ['./dev', './test', './bench', './scripts'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NODE_IMPORTS] }] },
  },
  {
    files: ['src/lib/{page,dictionary,phonics,reports,store,api}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NODE_IMPORTS, UI_IMPORTS] }] },
  },
);
