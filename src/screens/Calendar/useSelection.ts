import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Day } from '../../core/time/days';

/** The selected days, or null when not selecting. Leaving the tab or Android's back ends it. */
export function useSelection(): [Day[] | null, (dates: Day[] | null) => void] {
  const [selection, select] = useState<Day[] | null>(null);
  const isSelecting = selection !== null;

  useFocusEffect(useCallback(() => () => select(null), []));

  useEffect(() => {
    if (!isSelecting || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      select(null);
      return true;
    });
    return () => subscription.remove();
  }, [isSelecting]);

  return [selection, select];
}
