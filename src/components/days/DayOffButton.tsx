import type { ReactElement } from 'react';

import type { CalendarDay } from '../../core/attendance/calendar';
import { whyNotWorked } from '../../core/attendance/dayRules';
import { useDaysOffActions } from '../../state/daysOff';
import { Button } from '../UI/buttons/Button';

type Props = { day: CalendarDay; onDone: () => void };

/** Marks one date as a day off, or takes that back. */
export function DayOffButton({ day, onDone }: Props): ReactElement | null {
  const { markDayOff } = useDaysOffActions();
  const isMarked = day.dayOff === 'single';
  // The mark would change nothing on a day that is logged, or is no working day anyway.
  if (!isMarked && (day.entry || whyNotWorked(day))) return null;

  return (
    <Button
      label={isMarked ? 'Not a day off' : 'Mark as day off'}
      icon="moon-outline"
      look="plain"
      small
      onPress={() => markDayOff(day.date, !isMarked) && onDone()}
    />
  );
}
