const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test/native'],
  testMatch: ['<rootDir>/test/native/**/*.native.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 60_000,
  // By default one core is left idle, which on two would compile the platforms one after the other.
  maxWorkers: 2,
};
