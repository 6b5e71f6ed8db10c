import { isRunningInExpoGo } from 'expo';
import {
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { phoneLocator } from './location';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
}));

test.each([
  [{ granted: false, status: 'undetermined' }, false, 'unasked'],
  [{ granted: false, status: 'denied' }, false, 'denied'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, true, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, true, 'approximate'],
  [{ granted: true, ios: { accuracy: 'full' } }, false, 'whileInUse'],
  [{ granted: true, ios: { accuracy: 'full' } }, true, 'granted'],
  [{ granted: true, android: { accuracy: 'fine' } }, true, 'granted'],
])('foreground %j with background %s is %s', async (foreground, granted, access) => {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue(foreground);
  jest.mocked(requestBackgroundPermissionsAsync).mockResolvedValue({ granted });

  await expect(phoneLocator.requestAccess()).resolves.toBe(access);
});

test('Expo Go is unsupported, whatever it would grant', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValueOnce(true);

  await expect(phoneLocator.requestAccess()).resolves.toBe('unsupported');
});
