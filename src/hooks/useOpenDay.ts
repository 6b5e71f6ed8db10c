import { useCallback, useState } from 'react';

import type { CalendarDay } from '../core/calendar';
import type { Day } from '../core/days';
import { useDayEdits } from '../state/dayEdits';

type OpenDay = {
  day: CalendarDay | undefined;
  open: (day: CalendarDay) => void;
  close: () => void;
};

/** Which of the days has its sheet open. A weekend opens none and shows a message. */
export function useOpenDay(days: CalendarDay[]): OpenDay {
  const { explainWeekend } = useDayEdits();
  const [date, setDate] = useState<Day | null>(null);

  const open = useCallback(
    (day: CalendarDay) => (day.kind === 'weekend' ? explainWeekend() : setDate(day.date)),
    [explainWeekend],
  );
  return { day: days.find((day) => day.date === date), open, close: () => setDate(null) };
}
