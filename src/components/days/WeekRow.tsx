import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayCell } from './DayCell';
import type { CalendarDay } from '../../core/attendance/calendar';
import type { Day } from '../../core/time/days';

type Props = {
  days: (CalendarDay | null)[];
  today: Day;
  datesWithNotes: Day[] | null;
  selection?: Day[] | null;
  onPress: (day: CalendarDay) => void;
};

export function WeekRow({ days, today, datesWithNotes, selection, onPress }: Props): ReactElement {
  return (
    <View style={styles.week}>
      {days.map((day, column) =>
        day ? (
          <DayCell
            key={column}
            day={day}
            isToday={day.date === today}
            isSelected={selection?.includes(day.date)}
            hasLinkedNote={datesWithNotes?.includes(day.date) ?? false}
            onPress={onPress}
          />
        ) : (
          <View key={column} style={styles.gap} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  gap: { flex: 1 },
});
