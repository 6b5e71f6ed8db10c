import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Legend } from './Legend';
import { Swipeable } from './Swipeable';
import { WeekCount } from './WeekCount';
import { DaySheet } from '../../../components/days/DaySheet';
import { WeekdayHeadings } from '../../../components/days/WeekdayHeadings';
import { WeekRow } from '../../../components/days/WeekRow';
import { Card } from '../../../components/UI/layout/Card';
import { Pager } from '../../../components/UI/layout/Pager';
import type { CalendarDay } from '../../../core/attendance/calendar';
import { datesUnderHeading, toggleDates } from '../../../core/attendance/selection';
import type { TargetWeek } from '../../../core/targets/weeks';
import { shiftMonth, type Day, type Month } from '../../../core/time/days';
import { monthRange } from '../../../core/time/ranges';
import { inWeeks } from '../../../core/time/weeks';
import { monthTitle } from '../../../core/wording/dates';
import { useOpenDay } from '../../../hooks/useOpenDay';
import { useDatesWithNotes } from '../../../state/linkedNotes';
import { useLocale } from '../../../state/stores';
import { useDragToSelect } from '../useDragToSelect';

type Props = {
  month: Month;
  days: CalendarDay[];
  targetWeeks: TargetWeek[];
  today: Day;
  selection: Day[] | null;
  onSelect: (dates: Day[]) => void;
  onShowMonth: (month: Month) => void;
};

export function MonthCard({
  month,
  days,
  targetWeeks,
  today,
  selection,
  onSelect,
  onShowMonth,
}: Props): ReactElement {
  const weeks = inWeeks(days, useLocale().firstWeekday);
  const { data: datesWithNotes } = useDatesWithNotes(monthRange(month));
  const { open, sheet } = useOpenDay(days, datesWithNotes);
  const drag = useDragToSelect(weeks, selection ?? [], onSelect);

  const handleStep = (direction: number): void => onShowMonth(shiftMonth(month, direction));
  const toggle = (dates: Day[]): void => onSelect(toggleDates(selection ?? [], dates));
  const handlePress = selection ? (day: CalendarDay) => toggle([day.date]) : open;

  return (
    <Card style={styles.card}>
      <Pager title={monthTitle(month)} unit="month" onStep={handleStep} />
      <WeekdayHeadings onSelect={(weekday) => toggle(datesUnderHeading(days, weekday, today))} />
      <Swipeable onStep={handleStep} rival={drag.gesture} onLayout={drag.onLayout}>
        {weeks.map((week, row) => (
          <Fragment key={row}>
            <WeekRow
              days={week}
              today={today}
              datesWithNotes={datesWithNotes}
              selection={selection}
              onPress={handlePress}
            />
            {targetWeeks.length > 0 && <WeekCount row={week} weeks={targetWeeks} />}
          </Fragment>
        ))}
      </Swipeable>
      <Legend days={days} />
      {sheet && <DaySheet {...sheet} today={today} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, padding: 10, paddingTop: 4 } });
