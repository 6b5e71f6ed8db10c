import { useState, type ReactElement } from 'react';

import { Group } from '../../../components/UI/layout/Group';
import { CheckRow, LinkRow } from '../../../components/UI/layout/Row';
import { Sheet } from '../../../components/UI/overlays/Sheet';
import { yearsHolding } from '../../../core/report/period';
import { monthOf, type Day, type Month } from '../../../core/time/days';
import { lastMonthOf, type Period } from '../../../core/time/periods';
import { monthName } from '../../../core/wording/dates';

type Props = {
  /** A day that the chosen year will hold. */
  day: Day;
  chosen: Month | null;
  onChange: (year: Period) => void;
};

/** Picks a tax or company year, such as July to June. */
export function YearStartRow({ day, chosen, onChange }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);

  function handleChoose(year: Period): void {
    setOpen(false);
    onChange(year);
  }

  return (
    <>
      <LinkRow
        icon="calendar-number"
        label="A year from"
        value={chosen ? monthName(chosen) : 'Any month'}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="A year from" onClose={() => setOpen(false)}>
          <Group>
            {yearsHolding(monthOf(day)).map((year) => (
              <CheckRow
                key={year.first}
                role="radio"
                label={`${monthName(year.first)} to ${monthName(lastMonthOf(year))}`}
                checked={year.first === chosen}
                onPress={() => handleChoose(year)}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
