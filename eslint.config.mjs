import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**'];

function restrictProperties(names, message) {
  return names.map((property) => ({ property, message }));
}

const HERMES_RESTRICTIONS = [
  ...restrictProperties(
    ['toSorted', 'RelativeTimeFormat', 'ListFormat', 'formatRange', 'toRelative', 'toHuman'],
    'Hermes lacks this API, or the Intl API that it calls.',
  ),
  ...restrictProperties(['formatToParts'], 'Hermes on iOS returns wrong parts.'),
  ...restrictProperties(
    ['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'],
    'Use the cached formatter of src/i18n.',
  ),
  ...restrictProperties(
    ['getFullYear', 'getMonth', 'getDate', 'getDay', 'getHours', 'getMinutes', 'getTimezoneOffset'],
    'Hermes keeps a stale system time zone. Use src/domain/time with an explicit zone.',
  ),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'ios', 'android', 'dev/ios', 'dev/android']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      // zod's documented way to abort a transform is to return z.NEVER.
      '@typescript-eslint/no-unsafe-never': 'off',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'widgets/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
    },
  },
  { files: TEST_FILES, extends: [tseslint.configs.disableTypeChecked] },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
);
