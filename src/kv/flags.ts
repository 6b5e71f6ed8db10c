import type { Day } from '../core/time/days';

/** The part of AsyncStorage that Lanyard uses. */
export type FlagStore = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
};

type Flags = {
  onboarded: boolean;
  lastTab: { name: string; day: Day };
  /** A copy. The database decides, because an iOS restore brings it back without the flags. */
  schemaVersion: number;
};

export async function readFlag<Key extends keyof Flags>(
  store: FlagStore,
  key: Key,
): Promise<Flags[Key] | null> {
  const stored = await store.getItem(key);
  return stored === null ? null : (JSON.parse(stored) as Flags[Key]);
}

export function writeFlag<Key extends keyof Flags>(
  store: FlagStore,
  key: Key,
  value: Flags[Key],
): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}

// By name, because AsyncStorage's own clear() rejects on iOS when nothing is stored.
export function clearFlags(store: FlagStore): Promise<void> {
  return store.multiRemove(['onboarded', 'lastTab', 'schemaVersion'] satisfies (keyof Flags)[]);
}
