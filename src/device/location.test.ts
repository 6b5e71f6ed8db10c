import { isRunningInExpoGo } from 'expo';
import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { phoneLocator } from './location';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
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

test.each([
  ['a recent one that the phone has', 'balanced', { ageMs: 5000, accuracy: 40 }, 40],
  ['a new one if that is stale', 'balanced', { ageMs: 60_000, accuracy: 40 }, 100],
  ['a new one if that is coarse', 'balanced', { ageMs: 5000, accuracy: 900 }, 100],
  ['always new and fine for a pin', 'high', { ageMs: 5000, accuracy: 40 }, 10],
])('the position is %s', async (_case, wanted, known, accuracyM) => {
  const fixOf = (accuracy) => ({ coords: { latitude: 53, longitude: -2, accuracy }, timestamp: 7 });
  jest
    .mocked(getLastKnownPositionAsync)
    .mockImplementation(async ({ maxAge, requiredAccuracy }) =>
      known.ageMs <= maxAge && known.accuracy <= requiredAccuracy ? fixOf(known.accuracy) : null,
    );
  jest
    .mocked(getCurrentPositionAsync)
    .mockImplementation(async ({ accuracy }) => fixOf({ 3: 100, 4: 10 }[accuracy]));

  expect(await phoneLocator.position(wanted)).toEqual({ lat: 53, lon: -2, accuracyM, takenAt: 7 });
});
