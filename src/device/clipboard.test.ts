import { setStringAsync } from 'expo-clipboard';

import { phoneClipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('a secret is copied as expiring, local and sensitive', async () => {
  const expiresAt = new Date(30_000);

  await phoneClipboard.copySecret('code', expiresAt);

  expect(setStringAsync).toHaveBeenCalledWith('code', {
    ios: { expiresAt, localOnly: true },
    android: { isSensitive: true },
  });
});
