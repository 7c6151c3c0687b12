import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'e2e/**', '*/test/**', 'packages/*/test/**'];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/ios/', 'mobile/android/', 'test-results/', 'playwright-report/']),
  { files: ['mobile/**'], extends: [expo] },
  { ignores: ['mobile/**'], extends: [typescript.configs.recommended], languageOptions: { globals: globals.node } },
  { files: ['mobile/*.js', 'mobile/test/**', 'mobile/**/*.config.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    // tsc and dependency-cruiser check imports already, and far faster.
    files: ['mobile/**'],
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/explicit-module-boundary-types': 'error', eqeqeq: 'error' },
  },
]);
