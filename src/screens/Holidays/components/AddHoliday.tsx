import { useState, type ReactElement } from 'react';

import { HolidayForm } from '../../../components/days/HolidayForm';
import { useHolidayName } from '../../../components/days/useHolidayName';
import { Button } from '../../../components/UI/buttons/Button';
import { PickerRow } from '../../../components/UI/forms/PickerRow';
import { Sheet } from '../../../components/UI/overlays/Sheet';
import { yearOf, type Day } from '../../../core/time/days';

export function AddHoliday({
  today,
  onAdded,
}: {
  today: Day;
  onAdded: (year: string) => void;
}): ReactElement {
  const [date, setDate] = useState<Day | null>(null);
  const name = useHolidayName();
  const handleClose = (): void => setDate(null);

  function finish(added: Day): void {
    handleClose();
    onAdded(yearOf(added));
  }

  return (
    <>
      <Button label="Add a holiday" icon="add" look="dashed" onPress={() => setDate(today)} />
      {date && (
        <Sheet title="Add a holiday" onClose={() => name.requestClose() && handleClose()}>
          <PickerRow mode="date" label="Date" value={date} onChange={setDate} />
          <HolidayForm
            saveLook="filled"
            date={date}
            name={name}
            onSaved={() => finish(date)}
            onDiscarded={handleClose}
          />
        </Sheet>
      )}
    </>
  );
}
