import type { ReactElement } from 'react';

import type { Weekday } from '../../core/time/days';
import { toggleWeekday, weekOrder } from '../../core/time/weeks';
import { weekdayName } from '../../core/wording/dates';
import { useLocale } from '../../state/stores';
import { Group } from '../UI/layout/Group';
import { CheckRow } from '../UI/layout/Row';

type Props = { chosen: Weekday[]; onChange: (chosen: Weekday[]) => void };

export function WeekdayChecklist({ chosen, onChange }: Props): ReactElement {
  const { firstWeekday } = useLocale();
  return (
    <Group>
      {weekOrder(firstWeekday).map((weekday) => (
        <CheckRow
          key={weekday}
          role="checkbox"
          label={weekdayName(weekday)}
          checked={chosen.includes(weekday)}
          onPress={() => onChange(toggleWeekday(chosen, weekday))}
        />
      ))}
    </Group>
  );
}
