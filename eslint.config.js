const { existsSync, readdirSync } = require('node:fs');
const eslint = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const featureNames = existsSync('src/features') ? readdirSync('src/features') : [];

function forbidImport(regex, message) {
  return { regex, message };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const noDev = forbidImport(
  '^\\..*/(dev|tests)/',
  'Production code must not import dev/ or tests/.',
);
const noServer = forbidImport(
  '^\\..*/functions/src/',
  'src/ shares only contracts/ with functions/.',
);
const noApp = forbidImport('^\\..*/src/', 'functions/ shares only contracts/ with src/.');
const noNative = forbidImport('^\\..*/native/', 'Get native adapters from useServices().');
const noFeatures = forbidImport('^\\..*/features/', 'Shared code must not import a feature.');
const appPatterns = [noDev, noServer, noNative];

function restrictFeatureImports(featureName) {
  const otherNames = featureNames.filter(name => name !== featureName).join('|');
  const noOtherFeature = forbidImport(
    `^(\\.\\./)+(features/)?(${otherNames})/`,
    'A feature must not import another feature. Navigate to it, or move the code to core/.',
  );
  return restrictImports([`src/features/${featureName}/**`], [...appPatterns, noOtherFeature]);
}

module.exports = defineConfig(
  globalIgnores(['android', 'ios', 'build', '**/dist', '.cache', 'test-results']),
  eslint.configs.recommended,
  typescript.configs.strict,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['{src,dev/phone,dev/preview}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['src/**'], appPatterns),
  restrictImports(['index.js', 'src/app/createProductionServices.ts'], [noDev, noServer]),
  restrictImports(['src/{core,stores}/**'], [...appPatterns, noFeatures]),
  restrictImports(
    ['src/ui/**'],
    [
      ...appPatterns,
      noFeatures,
      forbidImport('^\\..*/(core|stores)/|^firebase|^@tanstack', 'ui/ imports no data code.'),
    ],
  ),
  featureNames.map(restrictFeatureImports),
  restrictImports(['functions/src/**'], [noDev, noApp]),
  restrictImports(
    ['contracts/**'],
    [forbidImport('^(?!zod$|\\./)', 'contracts/ imports only zod.')],
  ),
);
