import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

export type Crypto = {
  newId: () => string;
  newSalt: () => string;
  sha256: (text: string) => Promise<string>;
};

export const phoneCrypto: Crypto = {
  newId: randomUUID,
  // Not getRandomBytes, which can fall back to Math.random in development.
  newSalt: () => getRandomValues(new Uint8Array(16)).join('.'),
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
