import type { ReactElement } from 'react';

import { LongGroup } from './LongGroup';
import { Group } from '../../../components/UI/layout/Group';
import { CheckRow, SwitchRow } from '../../../components/UI/layout/Row';
import type { CalendarDay } from '../../../core/attendance/calendar';
import { entryKindFor } from '../../../core/attendance/details';
import { toggleItem } from '../../../core/input/toggle';
import type { ReportChoices } from '../../../core/report/choices';
import type { Day } from '../../../core/time/days';
import { fullDate } from '../../../core/wording/dates';
import { useLocale } from '../../../state/stores';

type Props = {
  days: CalendarDay[];
  choices: ReportChoices;
  onChange: (choices: ReportChoices) => void;
};

/** Offers the period's kinds of leave and its notes, if it has any. */
export function PrivateDetails({ days, choices, onChange }: Props): ReactElement {
  const locale = useLocale();
  const { noteDates, showsLeaveKinds } = choices;
  const hasLeaveKinds = days.some(({ entry }) => entry && entryKindFor(entry, 'leave'));
  const notes = days.flatMap(({ date, entry }) => (entry?.note ? { date, note: entry.note } : []));
  const hasAllNotes = noteDates.length === notes.length;

  function handleToggle(date: Day): void {
    onChange({ ...choices, noteDates: toggleItem(noteDates, date) });
  }

  function handleToggleAll(): void {
    onChange({ ...choices, noteDates: hasAllNotes ? [] : notes.map(({ date }) => date) });
  }

  return (
    <>
      {hasLeaveKinds && (
        <Group>
          <SwitchRow
            label="Include kinds of leave"
            hint="Off, each one reads “Leave”."
            value={showsLeaveKinds}
            onChange={(isOn) => onChange({ ...choices, showsLeaveKinds: isOn })}
          />
        </Group>
      )}
      <LongGroup
        caption="Tick the notes to include"
        items={notes}
        plural="notes"
        pageSize={6}
        firstRow={
          notes.length > 2 && (
            <CheckRow
              role="checkbox"
              label={`All ${notes.length} notes`}
              checked={hasAllNotes}
              onPress={handleToggleAll}
            />
          )
        }
        renderItem={({ date, note }) => (
          <CheckRow
            key={date}
            role="checkbox"
            label={note}
            hint={fullDate(date, locale, 'abbreviated')}
            checked={noteDates.includes(date)}
            onPress={() => handleToggle(date)}
          />
        )}
      />
    </>
  );
}
