import Constants from 'expo-constants';
import { lazy } from 'react';
import { Platform } from 'react-native';

import type { NativeViews } from './types';

/** Each view's library is loaded when the view is first drawn. */
export function phoneViews(): NativeViews {
  // Android crashes when a map mounts with no Google key.
  const hasMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapsKey === true;
  return {
    OfficeMap: hasMap ? lazy(() => import('./OfficeMap')) : null,
    Picker: lazy(() => import('./Picker')),
    Editor: lazy(() => import('./Editor')),
  };
}
