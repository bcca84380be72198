const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test/native'],
  testMatch: ['<rootDir>/test/native/**/*.native.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
