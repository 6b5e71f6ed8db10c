import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { phoneViews } from '.';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

test('with no Maps key, only iOS has a map', () => {
  Constants.expoConfig.extra = { hasMapsKey: false };

  expect(phoneViews().OfficeMap !== null).toBe(Platform.OS === 'ios');
});

test('with a Maps key, both platforms have a map', () => {
  Constants.expoConfig.extra = { hasMapsKey: true };

  expect(phoneViews().OfficeMap).not.toBeNull();
});
