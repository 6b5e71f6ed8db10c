import { useDeferredValue } from 'react';

/** False while a component first renders, and true once React has had time to draw it. */
export function useIsAfterFirstFrame(): boolean {
  return useDeferredValue(true, false);
}
