import type { ReactElement } from 'react';

import type { CalendarDay } from '../../core/attendance/calendar';
import { useHolidayActions } from '../../state/holidays';
import { Button } from '../UI/buttons/Button';

type Props = { day: CalendarDay; onMark: () => void; onRemoved: () => void };

export function HolidayButton({
  day: { holiday, dayOff },
  onMark,
  onRemoved,
}: Props): ReactElement | null {
  const { unmarkHoliday } = useHolidayActions();
  // A date holds one mark at most.
  if (dayOff === 'single') return null;

  return (
    <Button
      label={holiday ? 'Not a holiday' : 'Mark as holiday'}
      icon="flag-outline"
      look="plain"
      small
      onPress={holiday ? () => unmarkHoliday(holiday) && onRemoved() : onMark}
    />
  );
}
