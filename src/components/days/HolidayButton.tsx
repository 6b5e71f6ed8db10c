import { useState, type ReactElement } from 'react';

import { HolidayForm } from './HolidayForm';
import type { HolidayName } from './useHolidayName';
import type { CalendarDay } from '../../core/attendance/calendar';
import { useHolidayActions } from '../../state/holidays';
import { Button } from '../UI/buttons/Button';

type Props = { day: CalendarDay; name: HolidayName; onDone: () => void };

export function HolidayButton({ day: { date, holiday }, name, onDone }: Props): ReactElement {
  const { unmarkHoliday } = useHolidayActions();
  const [isNaming, setNaming] = useState(false);

  if (holiday)
    return (
      <Button
        label="Not a holiday"
        icon="flag-outline"
        look="plain"
        small
        onPress={() => unmarkHoliday(holiday) && onDone()}
      />
    );
  if (isNaming)
    return <HolidayForm date={date} name={name} onSaved={onDone} onDiscarded={onDone} />;
  return (
    <Button
      label="Mark as holiday"
      icon="flag-outline"
      look="plain"
      small
      onPress={() => setNaming(true)}
    />
  );
}
