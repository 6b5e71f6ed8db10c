import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { phoneScreenGuard } from './screenGuard';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));

test('capture is blocked on both platforms, and the switcher is blurred on iOS only', async () => {
  await phoneScreenGuard.enable();

  expect(preventScreenCaptureAsync).toHaveBeenCalled();
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
