module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/chromium'],
  // Android's web view is Chromium.
  preset: 'jest-expo/android',
  testTimeout: 60_000,
};
