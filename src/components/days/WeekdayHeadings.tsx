import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Weekday } from '../../core/time/days';
import { weekOrder } from '../../core/time/weeks';
import { weekdayName } from '../../core/wording/dates';
import { useLocale } from '../../state/stores';
import { Touchable } from '../UI/buttons/Touchable';
import { Text } from '../UI/Text';

export const WeekdayHeadings = memo(function WeekdayHeadings({
  onSelect,
}: {
  onSelect?: (weekday: Weekday) => void;
}): ReactElement {
  const { firstWeekday } = useLocale();

  function heading(weekday: Weekday): ReactElement {
    const name = (
      <Text variant="caption" tone="muted" centered tight>
        {weekdayName(weekday, 'abbreviated')}
      </Text>
    );
    if (!onSelect)
      return (
        <View key={weekday} aria-hidden style={styles.heading}>
          {name}
        </View>
      );
    return (
      <Touchable
        key={weekday}
        aria-label={`Select ${weekdayName(weekday)}s`}
        onPress={() => onSelect(weekday)}
        style={styles.heading}
      >
        {name}
      </Touchable>
    );
  }

  return <View style={styles.row}>{weekOrder(firstWeekday).map(heading)}</View>;
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  heading: { flex: 1, paddingVertical: 4 },
});
