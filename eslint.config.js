const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Imports run down this list, never up. */
const LAYERS = [
  ['dev/**', 'test/**', 'bench/**', 'scripts/**'],
  ['src/*.tsx'],
  ['src/app/**'],
  ...['places', 'weather', 'air', 'rates', 'settings', 'location', 'layout', 'scene', 'ui'].map(
    (folder) => [`src/components/${folder}/**`],
  ),
  ['src/lib/hooks/**'],
  ['src/lib/queries/**'],
  ['src/lib/stores/**'],
  ['src/lib/storage/**'],
  ['src/lib/sources/**'],
  ['src/lib/i18n/**'],
  ['src/lib/{weather,air,rates,places}/**'],
  ['src/lib/search/**', 'src/lib/*.ts'],
  ['src/constants/**'],
];

const UPWARD_IMPORTS = LAYERS.slice(1).map((target, above) => ({
  target,
  from: LAYERS.slice(0, above + 1).flat(),
}));

const CHECKS = ['**/*.test.ts', 'test/**', 'bench/**'];

module.exports = defineConfig([
  globalIgnores(['dist', '**/.cache', '**/.expo', '**/expo-env.d.ts']),
  expo,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: CHECKS,
    plugins: { '@typescript-eslint': require('@typescript-eslint/eslint-plugin') },
    languageOptions: { parser: require('@typescript-eslint/parser') },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: CHECKS,
    rules: { 'import/no-restricted-paths': ['error', { zones: UPWARD_IMPORTS }] },
  },
  {
    files: ['src/lib/{weather,air,rates,places,search}/**', 'src/lib/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['react*', 'expo*'], message: 'Rules are pure functions.' }] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/constants/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from the theme.',
        },
        { selector: 'JSXText[value=/[a-zа-я]/i]', message: 'Words come from the translations.' },
      ],
    },
  },
]);
