import type { FlagStore } from '../../src/kv/flags';

export type FlagsStandIn = FlagStore & { stored: Map<string, string> };

export function createFlags(): FlagsStandIn {
  const stored = new Map<string, string>();
  return {
    stored,
    getItem: async (key) => stored.get(key) ?? null,
    async multiRemove(keys) {
      for (const key of keys) stored.delete(key);
    },
    async setItem(key, value) {
      stored.set(key, value);
    },
  };
}
