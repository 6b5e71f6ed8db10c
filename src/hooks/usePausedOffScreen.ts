import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import type { ReadState } from '../state/base/liveView';

/** Keeps a hidden screen's store from adding to the cost of a tap elsewhere. */
export function usePausedOffScreen({ setPaused }: ReadState): void {
  const isFocused = useIsFocused();

  // A layout effect, so that the screen is never drawn with old figures.
  useLayoutEffect(() => {
    setPaused(!isFocused);
    return () => setPaused(true);
  }, [isFocused, setPaused]);
}
