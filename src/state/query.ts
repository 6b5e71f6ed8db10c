import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { useServices } from './services';
import type { Topic } from '../actions/changes';
import type { Services } from '../actions/services';

export type Query<Data = unknown> = {
  /** Null until a read succeeds. A failed read keeps the last data. */
  data: Data | null;
  readFailed: boolean;
  reload: () => void;
};

type Result<Data> = { key: string; version: number; data: Data | null; readFailed: boolean };

/**
 * Makes a hook that reads the database while it renders. It reads again when its arguments or its
 * topics change, and listens for those changes only while its screen is in view.
 */
export function createQueryHook<Args extends unknown[], Data>(
  topics: Topic[],
  read: (services: Services, ...args: Args) => Data,
): (...args: Args) => Query<Data> {
  const watched: Topic[] = [...topics, 'today'];

  return function useQuery(...args) {
    const services = useServices();
    const { changes, logError } = services;
    const isFocused = useIsFocused();

    const subscribe = useCallback(
      (onChange: () => void) => (isFocused ? changes.subscribe(watched, onChange) : () => {}),
      [changes, isFocused],
    );
    const version = useSyncExternalStore(subscribe, () => changes.version(watched));
    const key = JSON.stringify(args);

    function load(lastData: Data | null): Result<Data> {
      try {
        return { key, version, data: read(services, ...args), readFailed: false };
      } catch (error) {
        logError(error);
        return { key, version, data: lastData, readFailed: true };
      }
    }

    const [stored, setStored] = useState(() => load(null));
    // Navigation renders hidden screens too. They keep what they have until they are shown.
    const isCurrent = stored.key === key && (stored.version === version || !isFocused);
    const result = isCurrent ? stored : load(stored.data);
    if (result !== stored) setStored(result);

    const { data, readFailed } = result;
    return { data, readFailed, reload: () => setStored(load(data)) };
  };
}
