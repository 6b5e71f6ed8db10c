const MAX_BYTES = 2048;

function checked(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

export function fakeSecureStore() {
  const items = new Map<string, string>();
  const secureStore = {
    /** Deleting the item that holds this value fails. */
    undeletable: null as string | null,
    values: () => [...items.values()],
    modules: {
      'expo-secure-store': {
        WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
        getItemAsync: async (key: string) => items.get(checked(key)) ?? null,
        async setItemAsync(key: string, value: string) {
          if (Buffer.byteLength(value) > MAX_BYTES) throw new Error('The value is too large.');
          items.set(checked(key), value);
        },
        async deleteItemAsync(key: string) {
          if (items.get(checked(key)) === secureStore.undeletable) throw new Error('Keystore busy');
          items.delete(key);
        },
      },
    },
  };
  return secureStore;
}
