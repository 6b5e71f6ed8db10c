import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { WeekdayHeadings } from '../../../components/days/WeekdayHeadings';
import { WeekRow } from '../../../components/days/WeekRow';
import { Card } from '../../../components/UI/layout/Card';
import { Text } from '../../../components/UI/Text';
import type { CalendarDay } from '../../../core/attendance/calendar';
import type { DayStatus, Status } from '../../../core/attendance/types';
import { monthOf, type Day } from '../../../core/time/days';
import { monthRange, sliceDays } from '../../../core/time/ranges';
import { inWeeks } from '../../../core/time/weeks';
import { monthTitle } from '../../../core/wording/dates';
import { useLocale } from '../../../state/stores';

const NEXT_STATUS = { unlogged: 'office', office: 'wfh', wfh: 'leave', leave: null } as const;

type Props = {
  days: CalendarDay[];
  today: Day;
  statuses: DayStatus[];
  onChange: (date: Day, status: Status | null) => void;
};

/** Shows each unlogged day as it would be logged. A tap moves it on to the next status. */
export function PreviewMonths({ days, today, statuses, onChange }: Props): ReactElement[] {
  const { firstWeekday } = useLocale();
  const byDate = new Map(statuses.map(({ date, status }) => [date, status]));
  const statusOn = (date: Day): Status | 'unlogged' => byDate.get(date) ?? 'unlogged';
  const preview = (day: CalendarDay | null): CalendarDay | null =>
    day?.kind === 'unlogged' ? { ...day, kind: statusOn(day.date) } : null;
  const months = new Set(days.filter(preview).map(({ date }) => monthOf(date)));

  return [...months].map((month) => (
    <Card key={month} style={styles.card}>
      <Text variant="cardTitle" role="heading" centered>
        {monthTitle(month)}
      </Text>
      <WeekdayHeadings />
      {inWeeks(sliceDays(days, monthRange(month)), firstWeekday).map((week, row) => (
        <WeekRow
          key={row}
          days={week.map(preview)}
          today={today}
          datesWithNotes={null}
          onPress={({ date }) => onChange(date, NEXT_STATUS[statusOn(date)])}
        />
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({ card: { gap: 0, padding: 10 } });
