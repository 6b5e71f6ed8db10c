const { transformIgnorePatterns } = require('../../jest.config').projects[0];

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/chromium'],
  // Android's web view is Chromium.
  preset: 'jest-expo/android',
  transformIgnorePatterns,
  testTimeout: 60_000,
};
