const ESM_ONLY_PACKAGES = ['cookie', 'wikibase-sdk', 'stemmer', 'uuid', 'content-disposition'];
const UNTRANSPILED_APP_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@d11',
  '@dr.pogodin',
  '@sentry',
  'react-error-boundary',
  'uuid',
];

const transformOnly = packages => [`node_modules/(?!(.*/node_modules/)?(${packages.join('|')})/)`];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', {targets: {node: 'current'}}], '@babel/preset-typescript'],
      },
    ],
  },
  transformIgnorePatterns: transformOnly(ESM_ONLY_PACKAGES),
  setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
};

module.exports = {
  testTimeout: 60_000,
  // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {...nodeProject, displayName: 'unit', testMatch: ['<rootDir>/test/unit/**/*.test.ts']},
    {
      ...nodeProject,
      displayName: 'api',
      testMatch: ['<rootDir>/test/api/**/*.test.ts'],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
      transformIgnorePatterns: transformOnly(UNTRANSPILED_APP_PACKAGES),
      setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
    },
  ],
};
