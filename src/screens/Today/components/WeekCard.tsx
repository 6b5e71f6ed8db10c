import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DaySheet } from '../../../components/days/DaySheet';
import { WeekdayHeadings } from '../../../components/days/WeekdayHeadings';
import { WeekRow } from '../../../components/days/WeekRow';
import { lazyComponent } from '../../../components/lazyComponent';
import { Card } from '../../../components/UI/layout/Card';
import { toDates, type CalendarDay } from '../../../core/attendance/calendar';
import type { Day } from '../../../core/time/days';
import { rangeAround } from '../../../core/time/ranges';
import { useOpenDay } from '../../../hooks/useOpenDay';
import { useDatesWithNotes } from '../../../state/linkedNotes';

const LazyDaySheet = lazyComponent<ComponentProps<typeof DaySheet>>(
  () => require('../../../components/days/DaySheet').DaySheet,
);

export function WeekCard({ week, today }: { week: CalendarDay[]; today: Day }): ReactElement {
  const { data: datesWithNotes } = useDatesWithNotes(rangeAround(toDates(week)));
  const { open, sheet } = useOpenDay(week, datesWithNotes);
  return (
    <Card style={styles.card}>
      <WeekdayHeadings />
      <WeekRow days={week} today={today} datesWithNotes={datesWithNotes} onPress={open} />
      {sheet && <LazyDaySheet {...sheet} today={today} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, padding: 10, paddingTop: 8 } });
