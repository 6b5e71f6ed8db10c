const project = (os) => ({
  displayName: os,
  preset: `jest-expo/${os}`,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  // These need a browser, and have a config of their own.
  testPathIgnorePatterns: ['/node_modules/', '/test/chromium/'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|gifted-charts-core|entities|fast-check|pure-rand))',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // With a cold cache, a file's first test also compiles the screens that it opens.
  testTimeout: 90_000,
};
