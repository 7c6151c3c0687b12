const ES_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  '@shopify/flash-list',
  'uuid',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')}))`, '/node_modules/@react-native/babel-preset/'],
});

// The first test of a run also waits for Babel.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, maxWorkers: '100%' };
