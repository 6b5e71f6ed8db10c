import { useEffect, useEffectEvent } from 'react';

import { readClock } from '../core/time/clock';
import type { Day } from '../core/time/days';
import { useServices } from '../state/services';

/** Calls back when the app was left on one day and is opened again on another. */
export function useReturnOnNewDay(onReturn: () => void): void {
  const { clock, lifecycle } = useServices();
  const returned = useEffectEvent(onReturn);

  useEffect(() => {
    let leftOn: Day | null = null;
    const stops = [
      lifecycle.onBackground(() => {
        leftOn = readClock(clock).today;
      }),
      lifecycle.onForeground(() => {
        if (leftOn !== null && leftOn !== readClock(clock).today) returned();
        leftOn = null;
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [clock, lifecycle]);
}
