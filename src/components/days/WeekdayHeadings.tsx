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
      <Text
        key={weekday}
        aria-hidden
        variant="caption"
        tone="muted"
        centered
        tight
        style={!onSelect && styles.heading}
      >
        {weekdayName(weekday, 'abbreviated')}
      </Text>
    );
    if (!onSelect) return name;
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
