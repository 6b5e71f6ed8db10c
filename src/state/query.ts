import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, useSyncExternalStore } from 'react';

import { useServices } from './services';
import type { Topic } from '../actions/changes';
import type { Services } from '../actions/services';

export type Query<Data = unknown> = {
  /** Null until a read succeeds. A failed read keeps the last data. */
  data: Data | null;
  readFailed: boolean;
  reload: () => void;
};

type Result<Data> = { key: string | null; data: Data | null; readFailed: boolean };

/**
 * Follows the topics' version while the screen is in view. A hidden screen keeps the version that
 * it was hidden with, because navigation renders hidden screens too.
 */
function useVersion(topics: Topic[]): number {
  const { changes } = useServices();
  const isFocused = useIsFocused();

  const { subscribe, getSnapshot } = useMemo(() => {
    const lastSeen = changes.version(topics);
    return {
      subscribe: (onChange: () => void) =>
        isFocused ? changes.subscribe(topics, onChange) : () => {},
      getSnapshot: () => (isFocused ? changes.version(topics) : lastSeen),
    };
  }, [changes, topics, isFocused]);
  return useSyncExternalStore(subscribe, getSnapshot);
}

/**
 * Makes a hook that reads the database while it renders. It reads again when its arguments or its
 * topics change, and listens for those changes only while its screen is in view.
 */
export function createQueryHook<Args extends unknown[], Data>(
  topics: Topic[],
  read: (services: Services, ...args: Args) => Data,
): (...args: Args) => Query<Data> {
  const watched: Topic[] = [...topics, 'today'];

  /** The reader gives its last result again until the key changes. */
  function createReader(services: Services): (key: string, args: Args) => Result<Data> {
    let last: Result<Data> = { key: null, data: null, readFailed: false };

    return (key, args) => {
      if (key === last.key) return last;
      try {
        last = { key, data: read(services, ...args), readFailed: false };
      } catch (error) {
        services.logError(error);
        last = { key, data: last.data, readFailed: true };
      }
      return last;
    };
  }

  return function useQuery(...args) {
    const services = useServices();
    const version = useVersion(watched);
    const [retries, setRetries] = useState(0);
    const [readFor] = useState(() => createReader(services));

    const { data, readFailed } = readFor(JSON.stringify([version, retries, args]), args);
    return { data, readFailed, reload: () => setRetries(retries + 1) };
  };
}
