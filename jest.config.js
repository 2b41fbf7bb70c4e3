const reactNativePreset = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@dr.pogodin',
  '@notifee',
  'firebase',
  '@firebase',
  'nanoid',
  'react-error-boundary',
  'ky',
];

// Global lookups are slow in Jest's sandbox, so the most used ones are passed to each module.
const sandboxInjectedGlobals = [
  'Array',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Set',
  'String',
  'Symbol',
];

/** Server code, dev tooling and security rules. */
const nodeProject = {
  displayName: 'node',
  sandboxInjectedGlobals,
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{contracts,functions/src,dev,tests/rules,tests/functions}/**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/(build|.cache)/'],
  transform: {
    '\\.(js|ts)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!ky/)'],
};

/** The phone's component tree, rendered with the React Native test renderer. */
const appProject = {
  displayName: 'app',
  sandboxInjectedGlobals,
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/{src,tests/acceptance,tests/screens}/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(build|.cache)/'],
  resolver: '<rootDir>/tests/support/resolver.js',
  transform: { ...reactNativePreset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupAppTests.js'],
};

module.exports = { projects: [nodeProject, appProject], testTimeout: 180_000, maxWorkers: 2 };
