import { useState, type ReactElement } from 'react';

import { HolidayForm } from '../../../components/days/HolidayForm';
import { Button } from '../../../components/UI/Button';
import { PickerRow } from '../../../components/UI/PickerRow';
import { Sheet } from '../../../components/UI/Sheet';
import { yearOf, type Day } from '../../../core/days';

export function AddHoliday({
  today,
  onAdded,
}: {
  today: Day;
  onAdded: (year: string) => void;
}): ReactElement {
  const [date, setDate] = useState<Day | null>(null);

  function finish(added: Day): void {
    setDate(null);
    onAdded(yearOf(added));
  }

  return (
    <>
      <Button label="Add a holiday" icon="add" look="dashed" onPress={() => setDate(today)} />
      {date && (
        <Sheet title="Add a holiday" onClose={() => setDate(null)}>
          <PickerRow mode="date" label="Date" value={date} onChange={setDate} />
          <HolidayForm date={date} onDone={() => finish(date)} />
        </Sheet>
      )}
    </>
  );
}
