import { useEffect } from 'react';

import type { Topic } from '../../actions/changes';
import { storeFocusProgress } from '../../actions/focus';
import { useServices } from '../../state/services';
import { useOnChange } from '../useOnChange';

const TOPICS: Topic[] = ['minute'];

/** Stores a running focus session's time each minute, and as the app is left. */
export function useFocusProgress(): void {
  const services = useServices();

  useOnChange(TOPICS, () => storeFocusProgress(services));
  useEffect(() => services.lifecycle.onBackground(() => storeFocusProgress(services)), [services]);
}
