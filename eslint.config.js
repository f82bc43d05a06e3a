const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Metro does not tree-shake, so these package roots would add megabytes to the bundle.
const barrelImports = ['phosphor-react-native', 'date-fns', '@expo-google-fonts/inter'].map(
  (name) => ({ name, allowTypeImports: true, message: 'Import from a subpath.' }),
);
const toolingImports = {
  regex: '(^@/|\\.\\./)(dev|tests)/',
  message: 'Only dev/ and tests/ may import dev/ or tests/.',
};
const adapterImports = {
  regex: '(^@/src/|\\.\\./)services/',
  message: 'Read device services from useServices().',
};
const screenImports = { regex: '^@/app/', message: 'src/ must not import screens.' };
const uiImports = {
  regex: '(^@/src/|\\.\\./)(components|hooks|contexts)/',
  message: 'This layer must not import UI code.',
};
const platformImports = {
  regex: '^(react|expo|@react-|@expo|@tanstack|@kingstinct)',
  message: 'This layer is pure TypeScript: no React and no native module.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { paths: barrelImports, patterns }] },
});

module.exports = defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', 'ios', 'android', 'output'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // Node tooling reads its environment at run time; the rule concerns bundled code.
  { files: ['*.config.ts', 'dev/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  // These rules parse every imported package. The type checker reports the same errors.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  restrictImports(['index.ts'], [toolingImports]),
  restrictImports(['app/**'], [toolingImports, adapterImports]),
  restrictImports(['src/**'], [toolingImports, adapterImports, screenImports]),
  restrictImports(['src/services/**'], [toolingImports, screenImports]),
  restrictImports(
    ['src/features/**', 'src/utils/**', 'constants/theme.ts'],
    [toolingImports, adapterImports, screenImports, uiImports, platformImports],
  ),
  {
    files: ['index.ts', 'app/**', 'src/**'],
    rules: {
      // A log line could carry a health value off the device.
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    },
  },
]);
