import type { ReactElement } from 'react';

import type { Weekday } from '../../core/time/days';
import { toggleWeekday, weekOrder } from '../../core/time/weeks';
import { weekdayName } from '../../core/wording/dates';
import { useLocale } from '../../state/stores';
import { Group } from '../UI/layout/Group';
import { CheckRow } from '../UI/layout/Row';

type Props = {
  chosen: Weekday[];
  /** Left out of the list, unless they are chosen. */
  hidden?: Weekday[];
  onChange: (chosen: Weekday[]) => void;
};

export function WeekdayChecklist({ chosen, hidden = [], onChange }: Props): ReactElement {
  const { firstWeekday } = useLocale();
  const shown = weekOrder(firstWeekday).filter(
    (weekday) => chosen.includes(weekday) || !hidden.includes(weekday),
  );
  return (
    <Group>
      {shown.map((weekday) => (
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
