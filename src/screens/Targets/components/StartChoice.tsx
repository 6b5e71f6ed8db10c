import type { ReactElement } from 'react';

import { PickerRow } from '../../../components/UI/forms/PickerRow';
import { SelectRow } from '../../../components/UI/forms/SelectRow';
import { isSameSchedule } from '../../../core/targets/changes';
import { startingMonths } from '../../../core/targets/scheduleDraft';
import type { TargetSchedule } from '../../../core/targets/types';
import type { Day } from '../../../core/time/days';
import { weekOrder, weekStart } from '../../../core/time/weeks';
import { monthName, weekdayName } from '../../../core/wording/dates';
import { useLocale } from '../../../state/stores';

type Props = { schedule: TargetSchedule; today: Day; onChange: (startsOn: Day) => void };

/** When periods start: on a weekday, on a date if they run for several weeks, or in a month. */
export function StartChoice({ schedule, today, onChange }: Props): ReactElement {
  const { firstWeekday } = useLocale();
  const { from, unit, length, rolling } = schedule;

  if (unit === 'week' && length > 1 && !rolling)
    return <PickerRow mode="date" label="A period starts on" value={from} onChange={onChange} />;

  const label = unit === 'week' ? 'Weeks start on' : 'Starts in';
  const options =
    unit === 'week'
      ? weekOrder(firstWeekday).map((weekday) => ({
          label: weekdayName(weekday),
          value: weekStart(today, weekday),
        }))
      : startingMonths(length, today).map((months) => ({
          label: months.map((month) => monthName(month, 'abbreviated')).join(', '),
          value: `${months[0]}-01`,
        }));
  const chosen = options.find(({ value }) =>
    isSameSchedule(schedule, { ...schedule, from: value }),
  );

  return (
    <SelectRow
      icon="today"
      label={label}
      options={options}
      value={chosen?.value}
      onChange={onChange}
    />
  );
}
