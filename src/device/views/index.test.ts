import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { phoneViews } from '.';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

function mockTooEarly() {
  throw new Error('Loaded before it was drawn.');
}

jest.mock('react-native-maps', () => mockTooEarly());
jest.mock('react-native-pell-rich-editor', () => mockTooEarly());

test('handing the views in loads neither the map nor the editor', () => {
  expect(phoneViews).not.toThrow();
});

test('with no Maps key, only iOS has a map', () => {
  Constants.expoConfig.extra = { hasMapsKey: false };

  expect(phoneViews().OfficeMap !== null).toBe(Platform.OS === 'ios');
});

test('with a Maps key, both platforms have a map', () => {
  Constants.expoConfig.extra = { hasMapsKey: true };

  expect(phoneViews().OfficeMap).not.toBeNull();
});
