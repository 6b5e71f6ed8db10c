import { createContext, use } from 'react';

import type { NativeViews } from '../device/views/types';

export const NativeViewsContext = createContext<NativeViews | null>(null);

/** Draw them inside Suspense: on a phone, each is loaded on first use. */
export function useNativeViews(): NativeViews {
  const views = use(NativeViewsContext);
  if (!views) throw new Error('This component must be inside App.');
  return views;
}
