import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';

import { EveryOtherWeek } from './EveryOtherWeek';
import { PatternList } from './PatternList';
import { WeekdayChecklist } from '../../../components/days/WeekdayChecklist';
import { Button } from '../../../components/UI/buttons/Button';
import { DiscardGuard } from '../../../components/UI/forms/DiscardGuard';
import { FieldError } from '../../../components/UI/forms/FieldError';
import { PickerRow } from '../../../components/UI/forms/PickerRow';
import { Group } from '../../../components/UI/layout/Group';
import { Screen } from '../../../components/UI/layout/Screen';
import { Text } from '../../../components/UI/Text';
import { whyNotDaysOff } from '../../../core/attendance/dayRules';
import { patternOn } from '../../../core/attendance/daysOff';
import type { DaysOffPattern } from '../../../core/attendance/types';
import { monthStart, weekdayOf, type Weekday } from '../../../core/time/days';
import { useDaysOffActions, type DaysOffData } from '../../../state/daysOff';

export function DaysOffForm({ data }: { data: DaysOffData }): ReactElement {
  const { today, patterns, weekendDays } = data;
  const { savePattern } = useDaysOffActions();
  const [edits, setEdits] = useState<Partial<DaysOffPattern>>({});
  const [isDone, setDone] = useState(false);
  const edit = (change: Partial<DaysOffPattern>): void => setEdits({ ...edits, ...change });

  // A first pattern most likely held all month, and this month's target should know it.
  const from = patterns.length === 0 ? monthStart(today) : today;
  const draft = { ...patternOn(patterns, from), ...edits };
  const hasChanges = !isEqual(draft, patternOn(patterns, draft.from));
  const error = whyNotDaysOff(draft, weekendDays);

  // A day that is off every week can't also be the one that is off every other week.
  function handleWeekdays(weekdays: Weekday[]): void {
    const { everyOtherWeek } = draft;
    const isCovered = everyOtherWeek !== null && weekdays.includes(weekdayOf(everyOtherWeek));
    edit({ weekdays, everyOtherWeek: isCovered ? null : everyOtherWeek });
  }

  const footer = (
    <>
      <FieldError message={error} />
      <Button
        label="Save days off"
        disabled={error !== null}
        onPress={() => setDone(!hasChanges || savePattern(draft))}
      />
    </>
  );
  return (
    <Screen title="Days off" footer={footer}>
      <Text tone="muted">
        If you work part-time, your days off don’t count as working days. To swap one, log the day
        you worked, and mark the other as a day off in the Calendar.
      </Text>
      <WeekdayChecklist chosen={draft.weekdays} hidden={weekendDays} onChange={handleWeekdays} />
      <EveryOtherWeek
        pattern={draft}
        weekendDays={weekendDays}
        onChange={(everyOtherWeek) => edit({ everyOtherWeek })}
      />
      <Group>
        <PickerRow
          mode="date"
          label="From"
          value={draft.from}
          onChange={(date) => edit({ from: date })}
        />
      </Group>
      <PatternList patterns={patterns} />
      <DiscardGuard hasChanges={hasChanges} isDone={isDone} />
    </Screen>
  );
}
