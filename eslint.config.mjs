import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'tests/**'];

const DATE_FNS_INDEX = {
  name: 'date-fns',
  allowTypeImports: true,
  message: 'Import each function by subpath, which keeps the others out of the bundle.',
};

const ZOD_IN_APP = {
  group: ['zod', '@hongdee/contract/schemas/*'],
  allowTypeImports: true,
  message: 'Import only types from a schema, which keeps zod out of the bundle.',
};

/** Imports point one way: dev → mobile, server → contract. Tests may import fakes and fixtures from dev. */
function restrictImports(workspace, forbiddenWorkspaces, patterns = []) {
  const names = forbiddenWorkspaces.join('|');
  const direction = {
    regex: `^(@hongdee/|(\\.\\./)+)(${names}|tests)(/|$)|/testing/`,
    message: `${workspace} must not import test code or ${forbiddenWorkspaces.join(', ')}.`,
  };
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [DATE_FNS_INDEX], patterns: [direction, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/android', 'mobile/ios', 'coverage']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: '@hongdee/**', group: 'external' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc reports the same errors, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  restrictImports('contract', ['dev', 'mobile', 'server']),
  restrictImports('server', ['dev', 'mobile']),
  restrictImports('mobile', ['dev', 'server'], [ZOD_IN_APP]),
);
