import { createHash, randomFillSync, randomUUID } from 'node:crypto';

import { delay } from './delay';

export function fakeCrypto() {
  const crypto = {
    digestTakesMs: 0,
    modules: {
      'expo-crypto': {
        CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
        randomUUID: () => randomUUID(),
        getRandomValues: randomFillSync,
        async digestStringAsync(algorithm: string, text: string) {
          await delay(crypto.digestTakesMs);
          return createHash(algorithm).update(text).digest('hex');
        },
      },
    },
  };
  return crypto;
}
