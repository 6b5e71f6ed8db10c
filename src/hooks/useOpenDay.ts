import { useCallback, useState } from 'react';

import type { CalendarDay } from '../core/calendar';
import { useDayEdits } from '../state/dayEdits';

type OpenDay = { day: CalendarDay | null; open: (day: CalendarDay) => void; close: () => void };

/** Which of the days has its sheet open. A weekend opens none and shows a message. */
export function useOpenDay(days: CalendarDay[]): OpenDay {
  const { explainWeekend } = useDayEdits();
  const [opened, setOpened] = useState<CalendarDay | null>(null);

  const open = useCallback(
    (day: CalendarDay) => (day.kind === 'weekend' ? explainWeekend() : setOpened(day)),
    [explainWeekend],
  );
  // The sheet stays, with what was typed in it, even if midnight takes its day off the screen.
  const day = days.find(({ date }) => date === opened?.date) ?? opened;
  return { day, open, close: () => setOpened(null) };
}
