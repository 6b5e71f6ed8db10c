import type { SecureStore } from '../../src/device/secureStore';

const MAX_BYTES = 2048;

export type SecureStoreStandIn = SecureStore & { stored: Map<string, string> };

function checked(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure store key: ${key}`);
  return key;
}

export function createSecureStore(): SecureStoreStandIn {
  const stored = new Map<string, string>();
  return {
    stored,
    get: async (key) => stored.get(checked(key)) ?? null,
    async set(key, value) {
      if (new TextEncoder().encode(value).length > MAX_BYTES) throw new Error('Value too large.');
      stored.set(checked(key), value);
    },
    async remove(key) {
      stored.delete(checked(key));
    },
  };
}
