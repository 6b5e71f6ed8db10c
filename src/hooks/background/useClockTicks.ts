import { useEffect } from 'react';

import { readClock } from '../../core/time/clock';
import { useServices } from '../../state/services';

const MINUTE_MS = 60_000;

/** Announces each new minute, and `today` at midnight and on each return to the foreground. */
export function useClockTicks(): void {
  const { clock, changes, lifecycle } = useServices();

  useEffect(() => {
    let shownDay = readClock(clock).today;
    let timer: ReturnType<typeof setTimeout>;

    function refresh(): void {
      shownDay = readClock(clock).today;
      changes.announce('today');
    }

    // Looking on each minute catches midnight, and also a zone or clock that changes under us.
    function watch(): void {
      clearTimeout(timer);
      timer = setTimeout(watch, MINUTE_MS - (clock.now().getTime() % MINUTE_MS));
      if (readClock(clock).today !== shownDay) refresh();
      else changes.announce('minute');
    }

    watch();
    const stopListening = lifecycle.onForeground(() => {
      refresh();
      watch();
    });
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [clock, changes, lifecycle]);
}
