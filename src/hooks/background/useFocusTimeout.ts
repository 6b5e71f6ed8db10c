import { useEffect, useRef } from 'react';

import type { Topic } from '../../actions/changes';
import { finishFocusIfDue } from '../../actions/focus';
import { useSave } from '../../state/mutation';
import { useOnChange } from '../useOnChange';
import { useOnForeground } from '../useOnForeground';

const TOPICS: Topic[] = ['focus'];

/** Marks the running focus session as done when its time is up, whichever screen is open. */
export function useFocusTimeout(): void {
  const save = useSave();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function check(): void {
    clearTimeout(timer.current);
    save((services) => {
      const leftMs = finishFocusIfDue(services);
      if (leftMs !== null) timer.current = setTimeout(check, leftMs);
    });
  }

  // Timers stand still in the background.
  useOnForeground(check);
  useOnChange(TOPICS, check);
  useEffect(() => () => clearTimeout(timer.current), []);
}
