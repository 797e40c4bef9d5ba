import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/test/**']

const toolingImports = {
  regex: '^(\\.\\./)+(dev|test|bench)(/|$)|^@/test/|^@southerly/dev-app',
  message: 'Product code must not import from dev/, test/ or bench/.',
}
const appImports = {
  regex: '^(\\.\\./)+expo-app(/|$)|^@southerly/app',
  message: 'Only dev/, test/ and bench/ may import the phone app.',
}
const serverImports = {
  regex: '^(\\.\\./)+(src|scripts)(/|$)',
  message: 'Only dev/, test/, bench/ and scripts/ may import the server.',
}
const deviceImports = {
  regex: '^(@|\\.|(\\.\\./)*\\.\\.)/device(/|$)',
  message: 'Only the production entry (expo-app/index.tsx) may import device/.',
}
const platformImports = {
  regex: '^(node:|@/|react|expo|next)',
  message: 'core must stay free of I/O and UI frameworks.',
}
const expoPushImports = {
  regex: '^expo-notifications$',
  importNames: ['getExpoPushTokenAsync', 'setAutoServerRegistrationEnabledAsync'],
  message: "These functions contact Expo's hosted push service.",
}

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

export default defineConfig(
  globalIgnores([
    '**/.next',
    '**/.expo',
    '**/.cache',
    '**/dist',
    '**/*-env.d.ts',
    'expo-app/{ios,android}',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['{expo-app,dev/app}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['expo-app/**/*.js', 'expo-app/**/*.test.{ts,tsx}', 'expo-app/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  {
    files: ['test/browser/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictImports(['core/**'], [toolingImports, appImports, serverImports, platformImports]),
  restrictImports(['src/**', 'scripts/**'], [toolingImports, appImports]),
  restrictImports(['expo-app/**'], [toolingImports, serverImports, expoPushImports, deviceImports]),
  restrictImports(
    ['expo-app/index.tsx', 'expo-app/device/**'],
    [toolingImports, serverImports, expoPushImports],
  ),
)
