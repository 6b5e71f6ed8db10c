/* global jest, beforeEach, afterEach, expect */
const { format } = require('node:util');

require('react-native-gesture-handler/jestSetup');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => {
  const mock = require('react-native-keyboard-controller/jest');
  // The library's own mock leaves this method out.
  mock.KeyboardAwareScrollView.prototype.assureFocusedInputVisible = () => {};
  return mock;
});
require('react-native-reanimated').setUpTests();
require('fast-check').configureGlobal({ seed: 20260916 });

// A warning is a fault: it fails the test that caused it.
let complaints;

beforeEach(() => {
  complaints = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));
  }
});

afterEach(() => {
  jest.restoreAllMocks();
  expect(complaints).toEqual([]);
});
