import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useHardwareBack } from '../../components/UI/layout/useHardwareBack';
import type { Day } from '../../core/time/days';

/** The selected days, or null when not selecting. Leaving the tab or Android's back ends it. */
export function useSelection(): [Day[] | null, (dates: Day[] | null) => void] {
  const [selection, select] = useState<Day[] | null>(null);
  const stopSelecting = useCallback(() => select(null), []);

  useFocusEffect(useCallback(() => stopSelecting, [stopSelecting]));
  useHardwareBack(selection ? stopSelecting : undefined);

  return [selection, select];
}
