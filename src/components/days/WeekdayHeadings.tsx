import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { weekOrder } from '../../core/weeks';
import { weekdayName } from '../../core/wording/dates';
import { useLocale } from '../../state/locale';
import { Text } from '../UI/Text';

export function WeekdayHeadings(): ReactElement {
  const { firstWeekday } = useLocale();
  return (
    <View style={styles.row}>
      {weekOrder(firstWeekday).map((weekday) => (
        <Text key={weekday} variant="caption" tone="muted" centered tight style={styles.heading}>
          {weekdayName(weekday, 'abbreviated')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 4 },
  heading: { flex: 1 },
});
