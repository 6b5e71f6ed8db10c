import { useCallback, useState } from 'react';

import type { CalendarDay } from '../core/attendance/calendar';
import { WEEKEND_MESSAGE } from '../core/attendance/dayRules';
import type { Day } from '../core/time/days';
import { useSnackbarStore } from '../state/stores';

type Open = (day: CalendarDay) => void;

type OpenDay = {
  open: Open;
  /** The day sheet's props, or null while it is closed. */
  sheet: {
    day: CalendarDay;
    /** The first of the days after it that was missed. */
    next: CalendarDay | null;
    onOpen: Open;
    onClose: () => void;
  } | null;
};

/** Which of the days has its sheet open. A weekend with no note to show only gets a message. */
export function useOpenDay(days: CalendarDay[], datesWithNotes: Day[] | null): OpenDay {
  const show = useSnackbarStore((state) => state.show);
  const [opened, setOpened] = useState<CalendarDay | null>(null);

  const open = useCallback(
    (day: CalendarDay) => {
      if (day.kind === 'weekend' && !datesWithNotes?.includes(day.date))
        show({ message: WEEKEND_MESSAGE, tone: 'problem' });
      else setOpened(day);
    },
    [show, datesWithNotes],
  );
  // The sheet stays, with what was typed in it, even if midnight takes its day off the screen.
  const day = days.find(({ date }) => date === opened?.date) ?? opened;
  if (!day) return { open, sheet: null };

  const next = days.find(({ date, kind }) => date > day.date && kind === 'unlogged') ?? null;
  return { open, sheet: { day, next, onOpen: open, onClose: () => setOpened(null) } };
}
