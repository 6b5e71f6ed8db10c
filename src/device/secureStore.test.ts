import { setItemAsync } from 'expo-secure-store';

import { phoneSecureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device',
}));

test('values are kept on this device only', async () => {
  await phoneSecureStore.set('pin', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('pin', 'value', { keychainAccessible: 'this device' });
});
