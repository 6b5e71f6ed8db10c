import { useEffect, useEffectEvent } from 'react';

import type { Topic } from '../actions/changes';
import { useServices } from '../state/services';

/** Calls back after each change to one of the topics. Pass the same array on every render. */
export function useOnChange(topics: Topic[], callback: () => unknown): void {
  const { changes } = useServices();
  const handleChange = useEffectEvent(callback);
  useEffect(() => changes.subscribe(topics, () => handleChange()), [changes, topics]);
}
