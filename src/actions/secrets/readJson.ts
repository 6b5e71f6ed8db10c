import type { Services } from '../services';

export async function readJson<Value>(
  { secureStore }: Services,
  key: string,
): Promise<Value | null> {
  const stored = await secureStore.get(key);
  return stored === null ? null : JSON.parse(stored);
}
