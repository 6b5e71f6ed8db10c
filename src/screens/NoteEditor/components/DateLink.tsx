import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/UI/buttons/Button';
import { PickerRow } from '../../../components/UI/forms/PickerRow';
import { Sheet } from '../../../components/UI/overlays/Sheet';
import { readClock } from '../../../core/time/clock';
import type { Day } from '../../../core/time/days';
import { dayAndMonth } from '../../../core/wording/dates';
import { useServices } from '../../../state/services';
import { useLocale } from '../../../state/stores';

export function DateLink({
  date,
  onChange,
}: {
  date: Day | null;
  onChange: (date: Day | null) => void;
}): ReactElement {
  const { clock } = useServices();
  const locale = useLocale();
  const [draft, setDraft] = useState<Day | null>(null);

  function link(next: Day | null): void {
    onChange(next);
    setDraft(null);
  }

  return (
    <>
      <Button
        label={date ? dayAndMonth(date, locale, 'abbreviated') : 'Date'}
        icon="link"
        look="dashed"
        small
        onPress={() => setDraft(date ?? readClock(clock).today)}
      />
      {draft && (
        <Sheet
          title="Link to a date"
          subtitle="The note shows on that day in the Calendar."
          onClose={() => setDraft(null)}
        >
          <PickerRow mode="date" label="Date" value={draft} onChange={setDraft} />
          <Button label="Link" onPress={() => link(draft)} />
          {date && (
            <Button label="Remove link" look="plain" hue="danger" onPress={() => link(null)} />
          )}
        </Sheet>
      )}
    </>
  );
}
