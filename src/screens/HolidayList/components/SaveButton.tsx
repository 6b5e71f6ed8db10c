import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/UI/Button';
import { Dialog } from '../../../components/UI/Dialog';
import { dayIn, monthOf, yearOf, type Day } from '../../../core/days';
import type { HolidaysView } from '../../../state/holidays';

type Props = { view: HolidaysView; onSave: (from: Day) => void };

/** Asks before it changes a month that may have been reported already. */
export function SaveButton({ view: { today, hasEarlierEntries }, onSave }: Props): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const newYear = `${yearOf(today)}-01-01`;
  const monthStart = dayIn(monthOf(today), 1);

  function save(from: Day): void {
    setAsking(false);
    onSave(from);
  }

  return (
    <>
      <Button
        label="Save holidays"
        onPress={() =>
          hasEarlierEntries && monthStart > newYear ? setAsking(true) : save(newYear)
        }
      />
      {isAsking && (
        <Dialog
          question="Change earlier months too?"
          consequence="From this month on, your old reports stay as they are. All of this year counts its earlier months again."
          confirm={{ label: 'From this month on', onPress: () => save(monthStart) }}
          alternative={{ label: 'All of this year', onPress: () => save(newYear) }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
