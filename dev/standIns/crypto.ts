import { sha256 } from 'js-sha256';

import type { Crypto } from '../../src/device/crypto';

// Not crypto.subtle, which answers on another thread that a test's fake timers can't wait for.
export const webCrypto: Crypto = {
  newId: () => crypto.randomUUID(),
  newSalt: () => crypto.randomUUID(),
  sha256: async (text) => sha256(text),
};
