import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayCell } from './DayCell';
import type { CalendarDay } from '../../core/calendar';
import type { Day } from '../../core/days';

type Props = { days: (CalendarDay | null)[]; today: Day; onPress: (day: CalendarDay) => void };

export function WeekRow({ days, today, onPress }: Props): ReactElement {
  return (
    <View style={styles.week}>
      {days.map((day, column) =>
        day ? (
          <DayCell key={column} day={day} isToday={day.date === today} onPress={onPress} />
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
