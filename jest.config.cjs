const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test/native'],
  testMatch: ['<rootDir>/test/native/**/*.native.test.{ts,tsx}'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/test/native/support/transformer.cjs', { platform }] },
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/native/support/globalSetup.mjs',
  // On a cold cache, whichever test or hook first draws the app also compiles every route.
  testTimeout: 180_000,
  // By default one core is left idle, which on two would compile the platforms one after the other.
  maxWorkers: 2,
};
